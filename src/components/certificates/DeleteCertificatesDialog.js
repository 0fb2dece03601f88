import { formatCount, formatEndpoint, formatShortList } from '@certleaf/domain';

import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';

/** The message names the endpoints, since a selection can include hidden rows. */
function getDialogText(certificateViews) {
  if (certificateViews.length === 1) {
    return {
      title: 'Delete this certificate?',
      message: `Certleaf stops checking ${formatEndpoint(certificateViews[0])} and removes its alerts and history.`,
    };
  }
  return {
    title: `Delete ${certificateViews.length} certificates?`,
    message: `Certleaf stops checking ${formatShortList(certificateViews.map(formatEndpoint))}, and removes their alerts and history.`,
  };
}

export function DeleteCertificatesDialog({
  isVisible,
  certificateViews,
  onDeleted,
  onDismiss,
}) {
  const { deleteCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();

  function handleConfirm() {
    onDismiss();
    onDeleted();
    deleteCertificates(certificateViews.map(({ id }) => id));
    showMessage(
      `Deleted ${formatCount(certificateViews.length, 'certificate')}`,
    );
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      {...getDialogText(certificateViews)}
      confirmLabel="Delete"
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
