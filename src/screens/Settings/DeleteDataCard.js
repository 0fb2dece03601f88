import { useState } from 'react';

import { deleteCloudData } from '../../application/deleteCloudData.js';
import { ListCard } from '../../components/ui/Card.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';

const DIALOG_MESSAGE = [
  'Monitoring stops. Your certificates, alerts, settings, email addresses, webhooks and recovery code are removed for good. Your purchases are kept.',
  'If this setup appeared on your new phone by itself, just uninstall Certleaf here. Deleting empties both phones.',
].join('\n\n');

export function DeleteDataCard() {
  const services = useServices();
  const { isOnline } = useSyncStatus();
  const { showMessage } = useSnackbar();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { runAction: deleteData, isRunning } = useAsyncAction(async () => {
    await deleteCloudData(services).finally(() => setIsDialogVisible(false));
    showMessage('Your cloud data was deleted.');
  });

  return (
    <>
      <ListCard>
        <ListRow
          icon="trash-can-outline"
          title="Delete cloud data"
          titleTone="danger"
          subtitle={isOnline ? null : 'Needs a connection'}
          disabled={!isOnline}
          onPress={() => setIsDialogVisible(true)}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Delete your cloud data?"
        message={DIALOG_MESSAGE}
        confirmLabel="Delete all"
        isLoading={isRunning}
        onConfirm={deleteData}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
