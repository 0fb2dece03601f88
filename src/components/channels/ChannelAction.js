import { getChannelName } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { sendTestMessage } from '../../application/channels/channelRequests.js';
import { getChannelErrorMessage } from '../../domain/channels/channelErrors.js';
import { formatTestResult } from '../../domain/channels/deliveryLog.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../ui/Button.js';

/**
 * The button of an enabled channel: Verify, or once verified Send test. On the
 * channel's own screen, the test uses the unsaved values of form.
 */
export function ChannelAction({ channel, form }) {
  const navigation = useNavigation();
  const services = useServices();
  const { showMessage } = useSnackbar();
  const { isOnline } = useSyncStatus();
  const testAction = useAsyncAction(async () => {
    if (form && !form.validateTarget()) {
      return;
    }
    const delivery = await sendTestMessage(
      services,
      channel,
      form?.targetChanges,
    );
    showMessage(formatTestResult(delivery));
  }, getChannelErrorMessage);
  const name = getChannelName(channel);

  if (channel.kind === 'email' && !channel.verified) {
    return (
      <Button
        label="Verify"
        accessibilityLabel={`Verify ${name}`}
        isCompact
        disabled={!isOnline}
        onPress={() =>
          navigation.navigate('VerifyEmail', { channelId: channel.id })
        }
      />
    );
  }
  return (
    <Button
      label="Send test"
      accessibilityLabel={`Send test to ${name}`}
      variant="secondary"
      isCompact
      isLoading={testAction.isRunning}
      disabled={!isOnline}
      onPress={testAction.runAction}
    />
  );
}
