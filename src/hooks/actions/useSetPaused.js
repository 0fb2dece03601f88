import { useCallback } from 'react';

import { useSnackbar } from '../ui/useSnackbar.js';
import { useCertificateActions } from './useCertificateActions.js';

/** Returns a stable setPaused(certificates, paused) that confirms in the snackbar. */
export function useSetPaused() {
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();

  return useCallback(
    (certificateViews, paused) => {
      updateCertificates(
        certificateViews.map(({ id }) => id),
        { paused },
      );
      const message = paused ? 'Monitoring paused' : 'Monitoring resumed';
      showMessage(
        certificateViews.length === 1
          ? message
          : `${message} for ${certificateViews.length} certificates`,
      );
    },
    [updateCertificates, showMessage],
  );
}
