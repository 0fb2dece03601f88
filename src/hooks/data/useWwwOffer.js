import { useEffect } from 'react';

import {
  getWwwCounterpart,
  isWatched,
  isWwwCounterpartNamed,
} from '../../domain/certificates/relatedEndpoints.js';
import { useServices } from '../useServices.js';
import { useCachedValue } from './useCachedValue.js';
import { useCertificateViews } from './useCertificateViews.js';

const CERTIFICATE_ID_KEY = 'certificates/wwwOfferId';

function getOffer(certificateViews, certificateId) {
  const certificateView = certificateViews.find(
    ({ id }) => id === certificateId,
  );
  if (!certificateView || certificateView.endpointChangedAt !== null) {
    return null;
  }
  const endpoint = getWwwCounterpart(certificateView);
  return isWatched(endpoint, certificateViews)
    ? null
    : { certificateView, endpoint };
}

/**
 * The offer to watch the www counterpart of a new certificate. offer is
 * {certificateView, endpoint}, or null once endpoint is watched or the certificate
 * is edited or deleted. updateOffer takes the response of addCertificate.
 */
export function useWwwOffer() {
  const { localStore } = useServices();
  const certificateId = useCachedValue(CERTIFICATE_ID_KEY);
  const offer = getOffer(useCertificateViews(), certificateId);
  const hasEnded = certificateId !== null && offer === null;

  // Otherwise, deleting the counterpart later would offer it again.
  useEffect(() => {
    if (hasEnded) {
      localStore.setCachedValue(CERTIFICATE_ID_KEY, null);
    }
  }, [localStore, hasEnded]);

  async function updateOffer({ certificate, snapshot }) {
    if (snapshot && isWwwCounterpartNamed(certificate, snapshot)) {
      await localStore.setCachedValue(CERTIFICATE_ID_KEY, certificate.id);
    }
  }

  return {
    offer,
    updateOffer,
    dismissOffer: () => localStore.setCachedValue(CERTIFICATE_ID_KEY, null),
  };
}
