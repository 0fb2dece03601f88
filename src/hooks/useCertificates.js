import { useRecoilValue } from 'recoil';

import { currentCertificatesSelector } from '../state/selectors.js';

/** Returns the certificates with their current daysLeft, status and risk. */
export function useCertificates() {
  return useRecoilValue(currentCertificatesSelector);
}
