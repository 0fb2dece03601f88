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

/**
 * The Add and Edit screens. form is the value of useCertificateForm. needsCheck
 * is whether saving checks the endpoint, which is impossible offline. warning
 * is shown above the button.
 */
export function CertificateFormLayout({
  form,
  submitLabel,
  needsCheck = true,
  offlineMessage,
  warning,
  autoFocus = false,
}) {
  const { isOnline } = useSyncStatus();
  const { isSaving } = form;

  return (
    <Screen
      footer={
        <>
          {warning ? (
            <AppText variant="caption" tone="muted" style={styles.warning}>
              {warning}
            </AppText>
          ) : null}
          <Button
            label={isSaving && needsCheck ? 'Checking…' : submitLabel}
            isLoading={isSaving}
            disabled={needsCheck && !isOnline}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <SyncBanner message={offlineMessage} />
      <EndpointCard
        form={form}
        isPreviewShown={needsCheck}
        autoFocus={autoFocus}
      />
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
  warning: { textAlign: 'center' },
});
