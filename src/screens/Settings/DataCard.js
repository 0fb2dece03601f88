import { shareBackup } from '../../application/fleet/exportFiles.js';
import { ListCard } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useExportCsv } from '../../hooks/useExportCsv.js';
import { useRestoreBackup } from '../../hooks/useRestoreBackup.js';
import { useServices } from '../../hooks/useServices.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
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
