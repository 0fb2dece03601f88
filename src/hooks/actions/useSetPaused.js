import { useCallback } from 'react';

import { useSnackbar } from '../ui/useSnackbar.js';
import { useServices } from '../useServices.js';
import { useCertificateActions } from './useCertificateActions.js';

function formatMessage(certificateCount, paused, isDelayed) {
  const scope =
    certificateCount === 1 ? '' : ` for ${certificateCount} certificates`;
  return isDelayed
    ? `Monitoring will ${paused ? 'pause' : 'resume'}${scope} at the next sync`
    : `Monitoring ${paused ? 'paused' : 'resumed'}${scope}`;
}

/** Returns a stable setPaused(certificateViews, paused) that confirms in the snackbar. */
export function useSetPaused() {
  const { updateCertificates } = useCertificateActions();
  const { localStore } = useServices();
  const { showMessage } = useSnackbar();

  return useCallback(
    (certificateViews, paused) => {
      updateCertificates(
        certificateViews.map(({ id }) => id),
        { paused },
      );
      const { isOnline, syncError, editError } = localStore.getConfirmedData();
      const isDelayed = !isOnline || syncError !== null || editError !== null;
      showMessage(formatMessage(certificateViews.length, paused, isDelayed));
    },
    [updateCertificates, localStore, showMessage],
  );
}
