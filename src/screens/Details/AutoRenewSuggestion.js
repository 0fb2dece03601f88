import {
  formatCount,
  getOverdueThreshold,
  shouldSuggestAutoRenew,
} from '@certleaf/domain';

import { Banner } from '../../components/Banner.js';
import { useCertificateActions } from '../../hooks/useCertificateActions.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';

function shouldShowSuggestion(certificate) {
  const { status, paused, reminderDays } = certificate;
  const isWorking = !paused && (status === 'ok' || status === 'expiring');
  // A certificate's own reminder days are never capped.
  return (
    isWorking && reminderDays === null && shouldSuggestAutoRenew(certificate)
  );
}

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

  if (!shouldShowSuggestion(certificate)) {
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
