import { shareBackup } from '../../application/export/exportFiles.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useExportCsv } from '../../hooks/actions/useExportCsv.js';
import { useRestoreBackup } from '../../hooks/actions/useRestoreBackup.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useServices } from '../../hooks/useServices.js';
import { RestorePurchasesRow } from './RestorePurchasesRow.js';

export function DataCard() {
  const services = useServices();
  const { isOnline } = useSyncStatus();
  const { exportCsv, isExporting } = useExportCsv();
  const backup = useAsyncAction(() => shareBackup(services));
  const { restoreBackup, isRestoring } = useRestoreBackup();

  return (
    <ListCard>
      <ListRow
        icon="file-delimited-outline"
        title="Export status as CSV"
        hasChevron
        isLoading={isExporting}
        onPress={exportCsv}
      />
      <ListRow
        icon="cloud-download-outline"
        title="Back up as JSON"
        hasChevron
        isLoading={backup.isRunning}
        onPress={backup.runAction}
      />
      <ListRow
        icon="backup-restore"
        title="Restore a backup"
        subtitle={isOnline ? null : 'Needs a connection'}
        hasChevron
        isLoading={isRestoring}
        disabled={!isOnline}
        onPress={restoreBackup}
      />
      <RestorePurchasesRow />
    </ListCard>
  );
}
