import {
  getCheckErrorMessage,
  getCheckResultMessage,
} from '../../domain/certificates/certificateText.js';
import { formatShortEndpoint } from '../../domain/format.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';

function getResultMessage(certificate) {
  const { status, renewalWatch } = certificate;
  if (renewalWatch.state === 'idle' || ['error', 'invalid'].includes(status)) {
    return getCheckResultMessage(certificate);
  }
  const endpoint = formatShortEndpoint(certificate);
  return renewalWatch.state === 'confirmed'
    ? `Renewal of ${endpoint} confirmed`
    : `${endpoint} still serves the old certificate. Certleaf keeps watching.`;
}

/** Returns the actions behind "I renewed" and Recheck. Each checks the host at once. */
export function useRenewalActions(certificateView) {
  const { markRenewed, recheckRenewal } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const showResult = ({ certificate }) =>
    showMessage(getResultMessage(certificate));
  const describeError = error => getCheckErrorMessage(certificateView, error);

  return {
    markAction: useAsyncAction(
      () => markRenewed(certificateView.id).then(showResult),
      describeError,
    ),
    recheckAction: useAsyncAction(
      () => recheckRenewal(certificateView.id).then(showResult),
      describeError,
    ),
  };
}
