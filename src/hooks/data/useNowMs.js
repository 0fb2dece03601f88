import { useRecoilValue } from 'recoil';

import { nowMsAtom } from '../../state/atoms.js';

/** Returns the current time for rendering. It lags the clock by up to a minute. */
export function useNowMs() {
  return useRecoilValue(nowMsAtom);
}
