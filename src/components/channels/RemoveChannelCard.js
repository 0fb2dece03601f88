import { getChannelName } from '@certleaf/domain';
import { useState } from 'react';

import { deleteChannel } from '../../application/channels/channelRequests.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { ListCard } from '../ui/Card.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { ListRow } from '../ui/ListRow.js';

export function RemoveChannelCard({ channel, onRemoved }) {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const { isOnline } = useSyncStatus();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const name = getChannelName(channel);
  const title = `Remove this ${channel.kind === 'email' ? 'address' : 'webhook'}`;

  const { runAction, isRunning } = useAsyncAction(async () => {
    setIsDialogVisible(false);
    await deleteChannel(services, channel.id);
    showMessage(`Removed ${name}`);
    onRemoved();
  });

  return (
    <>
      <ListCard>
        <ListRow
          icon="trash-can-outline"
          title={title}
          titleTone="danger"
          accessibilityLabel={title}
          isLoading={isRunning}
          disabled={!isOnline}
          onPress={() => setIsDialogVisible(true)}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={`${title}?`}
        message={`${name} gets no more alerts. Past deliveries stay in the log.`}
        confirmLabel="Remove"
        onConfirm={runAction}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
