import { useRecoilValue } from 'recoil';

import { nowMsAtom } from '../state/atoms.js';

/** Returns the time to display by. It lags the clock by up to a minute. */
export function useNowMs() {
  return useRecoilValue(nowMsAtom);
}
