import { useRecoilValue } from 'recoil';

import { installationAtom } from '../../state/atoms.js';

/** Returns the installation's record, or null while the backend has none. */
export function useInstallation() {
  return useRecoilValue(installationAtom);
}
