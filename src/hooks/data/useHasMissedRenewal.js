import { findMissedRenewalIds } from '@certleaf/domain';

import { useCertificateViews } from './useCertificateViews.js';

/** Returns whether another host has renewed the leaf that certificateId still serves. */
export function useHasMissedRenewal(certificateId) {
  return findMissedRenewalIds(useCertificateViews()).has(certificateId);
}
