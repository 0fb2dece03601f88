import { shareBackup } from '../../application/export/exportFiles.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useExportCsv } from '../../hooks/actions/useExportCsv.js';
import { usePickBackup } from '../../hooks/actions/usePickBackup.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { RestorePurchasesRow } from './RestorePurchasesRow.js';

export function DataCard() {
  const services = useServices();
  const { isOnline } = useSyncStatus();
  const { exportCsv, isExporting } = useExportCsv();
  const { usedSlotCount } = useEntitlements();
  const { showMessage } = useSnackbar();
  const backupAction = useAsyncAction(() =>
    usedSlotCount > 0
      ? shareBackup(services)
      : showMessage('Nothing to back up yet. Add a domain first.'),
  );
  const { openBackup, isOpeningBackup } = usePickBackup();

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
        isLoading={backupAction.isRunning}
        onPress={backupAction.runAction}
      />
      <ListRow
        icon="backup-restore"
        title="Restore a backup"
        subtitle={isOnline ? null : 'Needs a connection'}
        hasChevron
        isLoading={isOpeningBackup}
        disabled={!isOnline}
        onPress={openBackup}
      />
      <RestorePurchasesRow />
    </ListCard>
  );
}
