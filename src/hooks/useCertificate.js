import { useRecoilValue } from 'recoil';

import { certificateSelector } from '../state/selectors.js';

/** Returns one item of useCertificates, or null when there is none. */
export function useCertificate(certificateId) {
  return useRecoilValue(certificateSelector(certificateId));
}
