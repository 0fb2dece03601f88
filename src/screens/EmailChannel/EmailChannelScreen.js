import { StackActions } from '@react-navigation/native';

import { ChannelFormLayout } from '../../components/channels/ChannelFormLayout.js';
import { Card } from '../../components/ui/Card.js';
import { TextField } from '../../components/ui/TextField.js';
import { useChannel } from '../../hooks/data/useChannel.js';
import { useFormExit } from '../../hooks/ui/useFormExit.js';
import { useEmailForm } from './useEmailForm.js';

export function EmailChannelScreen({ route }) {
  const channel = useChannel(route.params?.channelId);
  const isNew = channel === null;
  const form = useEmailForm(channel, {
    onCodeSent: openVerification,
    onSaved: () => formExit.leaveScreen(),
  });
  const formExit = useFormExit(form.hasChanges);

  function openVerification({ id }) {
    formExit.leaveScreen(
      StackActions.replace('VerifyEmail', { channelId: id }),
    );
  }

  return (
    <ChannelFormLayout
      title={isNew ? 'Add email' : 'Email'}
      saveLabel={isNew || form.hasAddressChanged ? 'Send code' : 'Save email'}
      namePlaceholder="On-call team"
      channel={channel}
      form={form}
      formExit={formExit}
    >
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
          onSubmitEditing={form.saveChanges}
        />
      </Card>
    </ChannelFormLayout>
  );
}
