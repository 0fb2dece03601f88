import { useRecoilValue } from 'recoil';

import { certificateViewsSelector } from '../../state/selectors.js';

/** Returns the certificates with their current daysLeft, status and risk. */
export function useCertificateViews() {
  return useRecoilValue(certificateViewsSelector);
}
