import { useRecoilValue } from 'recoil';

import { certificateViewSelector } from '../../state/selectors.js';

/** Returns one item of useCertificateViews, or null when there is none. */
export function useCertificateView(certificateId) {
  return useRecoilValue(certificateViewSelector(certificateId));
}
