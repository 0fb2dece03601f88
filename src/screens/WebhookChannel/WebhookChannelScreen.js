import { WEBHOOK_FORMATS } from '@certleaf/domain';

import { ChannelFormLayout } from '../../components/channels/ChannelFormLayout.js';
import { Banner } from '../../components/ui/Banner.js';
import { Card } from '../../components/ui/Card.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { TextField } from '../../components/ui/TextField.js';
import { useChannel } from '../../hooks/data/useChannel.js';
import { useFormExit } from '../../hooks/ui/useFormExit.js';
import { FormatField } from './FormatField.js';
import { SecretField } from './SecretField.js';
import { useWebhookForm } from './useWebhookForm.js';
import { isSecretDeletedByFormat } from './webhookForm.js';

export function WebhookChannelScreen({ route }) {
  const channel = useChannel(route.params?.channelId);
  const isNew = channel === null;
  const form = useWebhookForm(channel, () => formExit.leaveScreen());
  const formExit = useFormExit(form.hasChanges);
  const { values, errors } = form;
  const { name: formatName, supportsSecret } = WEBHOOK_FORMATS[values.format];

  return (
    <ChannelFormLayout
      title={isNew ? 'Add webhook' : 'Webhook'}
      saveLabel="Save webhook"
      namePlaceholder="#ops"
      channel={channel}
      form={form}
      formExit={formExit}
    >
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
      {supportsSecret && (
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
      {isSecretDeletedByFormat(values, channel) && (
        <Banner
          tone="warning"
          icon="key-remove"
          title="Saving deletes the signing secret"
          message={`${formatName} messages aren’t signed.`}
        />
      )}
      <ConfirmDialog
        title="Delete the signing secret?"
        message={`${formatName} messages aren’t signed. If you change the format back, you’ll have to enter the secret again.`}
        confirmLabel="Delete and save"
        {...form.secretDialogProps}
      />
    </ChannelFormLayout>
  );
}
