import { isExpiryDayAlertEnabled } from '@certleaf/domain';

import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { getEditableDays } from './reminderSchedule.js';

export function useReminderOverride(certificateView) {
  const { id, reminderDays, expiryDayAlert } = certificateView;
  const { settings } = useSettings();
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const isCustom = reminderDays !== null || expiryDayAlert !== null;
  const reminders = {
    reminderDays: getEditableDays(certificateView, settings),
    expiryDayAlert: isExpiryDayAlertEnabled(certificateView, settings),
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
