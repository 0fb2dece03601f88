import { useCallback } from 'react';
import { useRecoilValue } from 'recoil';

import { queueEdit } from '../../application/sync/queueEdit.js';
import { settingsAtom } from '../../state/atoms.js';
import { useServices } from '../useServices.js';

export function useSettings() {
  const services = useServices();
  const settings = useRecoilValue(settingsAtom);
  const updateSettings = useCallback(
    changes => queueEdit(services, 'updateSettings', changes),
    [services],
  );
  return { settings, updateSettings };
}
