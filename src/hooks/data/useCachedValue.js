import { useRecoilValue } from 'recoil';

import { cachedValuesAtom } from '../../state/atoms.js';

/** Returns localStore.getCachedValue(key) and follows its changes. */
export function useCachedValue(key) {
  return useRecoilValue(cachedValuesAtom)[key] ?? null;
}
