import { useRecoilValue } from 'recoil';

import { entitlementsSelector } from '../../state/selectors.js';

export function useEntitlements() {
  return useRecoilValue(entitlementsSelector);
}
