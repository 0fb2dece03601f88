import { useCallback } from 'react';

import { useCertificateActions } from './useCertificateActions.js';
import { useSnackbar } from './useSnackbar.js';

/** Returns a stable setPaused(certificates, paused) that confirms in the snackbar. */
export function useSetPaused() {
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();

  return useCallback(
    (certificates, paused) => {
      updateCertificates(
        certificates.map(({ id }) => id),
        { paused },
      );
      const message = paused ? 'Monitoring paused' : 'Monitoring resumed';
      showMessage(
        certificates.length === 1
          ? message
          : `${message} for ${certificates.length} certificates`,
      );
    },
    [updateCertificates, showMessage],
  );
}
