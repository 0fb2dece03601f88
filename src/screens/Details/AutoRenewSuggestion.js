import {
  formatCount,
  getOverdueThreshold,
  shouldSuggestAutoRenew,
} from '@certleaf/domain';

import { Banner } from '../../components/ui/Banner.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';

function shouldShowSuggestion(certificateView) {
  const { status, paused, reminderDays } = certificateView;
  const isWorking = !paused && (status === 'ok' || status === 'expiring');
  // A certificate's own reminder days are never capped.
  return (
    isWorking &&
    reminderDays === null &&
    shouldSuggestAutoRenew(certificateView)
  );
}

export function AutoRenewSuggestion({ certificateView }) {
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const setAutoRenewEnabled = autoRenewEnabled =>
    updateCertificates([certificateView.id], { autoRenewEnabled });

  function acceptSuggestion() {
    setAutoRenewEnabled(true);
    showMessage('Marked as renewing automatically', {
      label: 'Undo',
      onPress: () => setAutoRenewEnabled(false),
    });
  }

  if (!shouldShowSuggestion(certificateView)) {
    return null;
  }
  const threshold = formatCount(getOverdueThreshold(certificateView), 'day');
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
