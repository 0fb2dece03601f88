import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateChannel } from '../../application/channels/channelRequests.js';
import { getChannelErrorMessage } from '../../domain/channels/channelErrors.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme.js';
import { ListCard } from '../ui/Card.js';
import { SwitchRow } from '../ui/SwitchRow.js';
import { ChannelRow } from './ChannelRow.js';

/** A saved channel with its on/off switch, which saves at once. */
export function ChannelStatusCard({ channel, form }) {
  const services = useServices();
  const { isOnline } = useSyncStatus();
  const [requestedValue, setRequestedValue] = useState(channel.enabled);
  const { runAction, isRunning } = useAsyncAction(enabled => {
    setRequestedValue(enabled);
    return updateChannel(services, {
      channelId: channel.id,
      enabled,
    });
  }, getChannelErrorMessage);

  return (
    <ListCard>
      <ChannelRow channel={channel} form={form} />
      <View style={styles.switch}>
        <SwitchRow
          label="Send alerts here"
          value={isRunning ? requestedValue : channel.enabled}
          disabled={isRunning || !isOnline}
          onValueChange={runAction}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: SPACING.card, paddingVertical: 4 },
});
