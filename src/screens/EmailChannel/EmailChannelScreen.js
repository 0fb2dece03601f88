import { useLayoutEffect } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { TextField } from '../../components/TextField.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { ChannelStatusCard } from '../Channels/ChannelStatusCard.js';
import { RemoveChannelCard } from '../Channels/RemoveChannelCard.js';
import { useChannel } from '../Channels/useChannel.js';
import { useEmailForm } from './useEmailForm.js';

export function EmailChannelScreen({ navigation, route }) {
  const { isOnline } = useSyncStatus();
  const channel = useChannel(route.params?.channelId);
  const isNew = channel === null;
  const form = useEmailForm(channel, openVerification);
  const { allowExit, dialogProps } = useDiscardGuard(form.hasChanges);

  useLayoutEffect(() => {
    navigation.setOptions({ title: isNew ? 'Add email' : 'Email' });
  }, [navigation, isNew]);

  function openVerification({ id }) {
    if (navigation.isFocused()) {
      allowExit();
      navigation.replace('VerifyEmail', { channelId: id });
    }
  }

  function closeScreen() {
    if (navigation.isFocused()) {
      allowExit();
      navigation.goBack();
    }
  }

  const saveButton = (
    <Button
      label="Send code"
      isLoading={form.isSubmitting}
      disabled={!isOnline}
      onPress={form.saveAddress}
    />
  );

  return (
    <Screen footer={(isNew || form.hasChanges) && saveButton}>
      <OfflineBanner message="Connect to save changes." />
      {channel && <ChannelStatusCard channel={channel} />}
      <Card>
        <TextField
          label="Email address"
          placeholder="ops@example.com"
          hint={
            isNew
              ? 'We’ll send a 6-digit code to verify it. The address is used only for your alerts.'
              : 'A new address gets no alerts until it is verified.'
          }
          error={form.error}
          value={form.text}
          autoFocus={isNew}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="send"
          onChangeText={form.setText}
          onSubmitEditing={form.saveAddress}
        />
      </Card>
      {channel && (
        <RemoveChannelCard channel={channel} onRemoved={closeScreen} />
      )}
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
