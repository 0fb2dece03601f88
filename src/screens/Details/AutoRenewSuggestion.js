import {
  formatCount,
  getOverdueThreshold,
  shouldSuggestAutoRenew,
} from '@certleaf/domain';

import { Banner } from '../../components/Banner.js';
import { useCertificateActions } from '../../hooks/useCertificateActions.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';

export function AutoRenewSuggestion({ certificate }) {
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const setAutoRenewEnabled = autoRenewEnabled =>
    updateCertificates([certificate.id], { autoRenewEnabled });

  function acceptSuggestion() {
    setAutoRenewEnabled(true);
    showMessage('Marked as renewing automatically', {
      label: 'Undo',
      onPress: () => setAutoRenewEnabled(false),
    });
  }

  // A certificate's own reminder days are never capped.
  if (!shouldSuggestAutoRenew(certificate) || certificate.reminderDays) {
    return null;
  }
  const threshold = formatCount(getOverdueThreshold(certificate), 'day');
  return (
    <Banner
      icon="autorenew"
      title="Does it renew automatically?"
      message={`Short-lived certificates usually do. Certleaf can stay quiet unless the renewal is overdue, at ${threshold} left.`}
      actionLabel="Yes, it renews automatically"
      onAction={acceptSuggestion}
    />
  );
}
