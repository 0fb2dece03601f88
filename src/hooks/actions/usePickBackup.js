import { useNavigation } from '@react-navigation/native';

import { pickBackup } from '../../application/import/pickFiles.js';
import { useServices } from '../useServices.js';
import { useAsyncAction } from './useAsyncAction.js';

/** openBackup asks for a file and opens its preview on the Restore screen. */
export function usePickBackup() {
  const services = useServices();
  const navigation = useNavigation();
  const { runAction, isRunning } = useAsyncAction(async () => {
    const backup = await pickBackup(services);
    if (backup !== null) {
      navigation.navigate('Restore', { backup });
    }
  });

  return { openBackup: runAction, isOpeningBackup: isRunning };
}
