import { formatEndpoint } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import { LabelField } from '../../components/certificates/LabelField.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { FieldMessage } from '../../components/ui/FieldMessage.js';
import { Icon } from '../../components/ui/Icon.js';
import { Screen } from '../../components/ui/Screen.js';
import { TextField } from '../../components/ui/TextField.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { PortField } from './PortField.js';
import { useAddCertificate } from './useAddCertificate.js';

export function AddCertificateScreen() {
  const { isOnline } = useSyncStatus();
  const form = useAddCertificate();
  const { endpoint, errors, isSaving, submitForm } = form;

  return (
    <Screen
      footer={
        <Button
          label={isSaving ? 'Checking…' : 'Check and add'}
          isLoading={isSaving}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <SyncBanner message="Connect to add a certificate." />
      <Card title="Endpoint">
        <TextField
          label="Domain or URL"
          placeholder="example.com"
          value={form.input}
          error={errors.input}
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          returnKeyType="go"
          editable={!isSaving}
          onChangeText={form.setInput}
          onSubmitEditing={submitForm}
        />
        {endpoint && !errors.input && (
          <FieldMessage isValid>
            Will watch{' '}
            <AppText variant="caption" style={styles.endpoint}>
              {formatEndpoint(endpoint)}
            </AppText>
          </FieldMessage>
        )}
        <PortField
          value={form.portText}
          error={errors.port}
          editable={!isSaving}
          onChangeText={form.setPortText}
        />
        <LabelField
          value={form.label}
          error={errors.label}
          editable={!isSaving}
          onChangeText={form.setLabel}
          onSubmitEditing={submitForm}
        />
      </Card>
      <View style={styles.note}>
        <Icon name="earth" size={18} />
        <AppText variant="caption" tone="muted" style={styles.noteText}>
          Checks run from the cloud, so the host must be publicly reachable. LAN
          and VPN hosts can’t be checked.
        </AppText>
      </View>
      <ConfirmDialog {...form.discardDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  endpoint: { fontWeight: '600' },
  note: { flexDirection: 'row', gap: 8, paddingHorizontal: 4 },
  noteText: { flex: 1 },
});
