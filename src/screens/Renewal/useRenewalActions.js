import { getCheckResultMessage } from '../../domain/certificates/certificateText.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';

function getResultMessage(certificate) {
  const { status, renewalWatch } = certificate;
  if (renewalWatch.state === 'idle' || ['error', 'invalid'].includes(status)) {
    return getCheckResultMessage(certificate);
  }
  return renewalWatch.state === 'confirmed'
    ? 'Renewal confirmed'
    : 'The old certificate is still served. Certleaf keeps watching.';
}

/** Returns the actions behind "I renewed" and Recheck. Each checks the host at once. */
export function useRenewalActions(certificateId) {
  const { markRenewed, recheckRenewal } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const showResult = ({ certificate }) =>
    showMessage(getResultMessage(certificate));

  return {
    markAction: useAsyncAction(() =>
      markRenewed(certificateId).then(showResult),
    ),
    recheckAction: useAsyncAction(() =>
      recheckRenewal(certificateId).then(showResult),
    ),
  };
}
