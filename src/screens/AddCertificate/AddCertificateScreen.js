import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { Icon } from '../../components/ui/Icon.js';
import { Screen } from '../../components/ui/Screen.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { EndpointCard } from './EndpointCard.js';
import { OrganizeCard } from './OrganizeCard.js';
import { useAddCertificate } from './useAddCertificate.js';

export function AddCertificateScreen() {
  const { isOnline } = useSyncStatus();
  const form = useAddCertificate();
  const { isSaving, submitForm } = form;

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
      <EndpointCard form={form} />
      <OrganizeCard form={form} />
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
  note: { flexDirection: 'row', gap: 8, paddingHorizontal: 4 },
  noteText: { flex: 1 },
});
