import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';

/** Returns acceptFinding(code) and its inverse, restoreFinding(code). */
export function useAcceptedFindings({ id, acceptedFindings }) {
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const saveFindings = codes =>
    updateCertificates([id], { acceptedFindings: codes });

  return {
    acceptFinding(code) {
      saveFindings([...acceptedFindings, code]);
      showMessage('Marked as expected', {
        label: 'Undo',
        onPress: () => saveFindings(acceptedFindings),
      });
    },
    restoreFinding(code) {
      saveFindings(acceptedFindings.filter(finding => finding !== code));
      showMessage('It counts as a problem again');
    },
  };
}
