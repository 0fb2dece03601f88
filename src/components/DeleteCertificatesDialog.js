import { formatCount, formatEndpoint } from '@certleaf/domain';

import { useCertificateActions } from '../hooks/useCertificateActions.js';
import { useSnackbar } from '../hooks/useSnackbar.js';
import { ConfirmDialog } from './ConfirmDialog.js';

function getDialogText(certificates) {
  if (certificates.length === 1) {
    return {
      title: 'Delete this certificate?',
      message: `Certleaf stops checking ${formatEndpoint(certificates[0])} and removes its alerts and history.`,
    };
  }
  return {
    title: `Delete ${certificates.length} certificates?`,
    message:
      'Certleaf stops checking them and removes their alerts and history.',
  };
}

export function DeleteCertificatesDialog({
  isVisible,
  certificates,
  onDeleted,
  onDismiss,
}) {
  const { deleteCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();

  function handleConfirm() {
    onDismiss();
    onDeleted();
    deleteCertificates(certificates.map(({ id }) => id));
    showMessage(`Deleted ${formatCount(certificates.length, 'certificate')}`);
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      {...getDialogText(certificates)}
      confirmLabel="Delete"
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
