import { getEditableDays } from '../../domain/reminders.js';
import { useCertificateActions } from '../../hooks/useCertificateActions.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';

export function useReminderOverride(certificate) {
  const { id, reminderDays, expiryDayAlert } = certificate;
  const { settings } = useSettings();
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const isCustom = reminderDays !== null || expiryDayAlert !== null;
  const reminders = {
    reminderDays: getEditableDays(certificate, settings),
    expiryDayAlert: expiryDayAlert ?? settings.expiryDayAlert,
  };
  const saveChanges = changes => updateCertificates([id], changes);

  function selectCustom() {
    if (!isCustom) {
      saveChanges(reminders);
    }
  }

  function selectGlobal() {
    if (isCustom) {
      saveChanges({ reminderDays: null, expiryDayAlert: null });
      showMessage('Custom reminders removed', {
        label: 'Undo',
        onPress: () => saveChanges({ reminderDays, expiryDayAlert }),
      });
    }
  }

  return {
    settings,
    isCustom,
    reminders,
    saveChanges,
    selectCustom,
    selectGlobal,
  };
}
