import { WEBHOOK_FORMATS } from '@certleaf/domain';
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
import { FormatField } from './FormatField.js';
import { SecretField } from './SecretField.js';
import { useWebhookForm } from './useWebhookForm.js';

export function WebhookChannelScreen({ navigation, route }) {
  const { isOnline } = useSyncStatus();
  const channel = useChannel(route.params?.channelId);
  const isNew = channel === null;
  const form = useWebhookForm(channel, closeScreen);
  const { values, errors } = form;
  const { allowExit, dialogProps } = useDiscardGuard(form.hasChanges);

  useLayoutEffect(() => {
    navigation.setOptions({ title: isNew ? 'Add webhook' : 'Webhook' });
  }, [navigation, isNew]);

  function closeScreen() {
    if (navigation.isFocused()) {
      allowExit();
      navigation.goBack();
    }
  }

  const saveButton = (
    <Button
      label="Save webhook"
      isLoading={form.isSubmitting}
      disabled={!isOnline}
      onPress={form.saveWebhook}
    />
  );

  return (
    <Screen footer={(isNew || form.hasChanges) && saveButton}>
      <OfflineBanner message="Connect to save changes." />
      {channel && <ChannelStatusCard channel={channel} />}
      <Card>
        <TextField
          label="Webhook URL"
          placeholder={channel?.url ?? 'https://'}
          hint={
            isNew
              ? 'It works like a password, so it is hidden once saved.'
              : 'Leave empty to keep the saved URL.'
          }
          error={errors.url}
          value={values.url}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="url"
          onChangeText={form.setUrl}
        />
      </Card>
      <Card>
        <FormatField
          value={values.format}
          error={errors.format}
          onChange={form.setFormat}
        />
      </Card>
      {WEBHOOK_FORMATS[values.format].supportsSecret && (
        <Card>
          <SecretField
            value={values.secret}
            format={values.format}
            hasSavedSecret={channel?.hasSecret ?? false}
            error={errors.secret}
            onChange={form.setSecret}
          />
        </Card>
      )}
      {channel && (
        <RemoveChannelCard channel={channel} onRemoved={closeScreen} />
      )}
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
