import { useNavigation } from '@react-navigation/native';

import { pickTextFile } from '../application/fleet/pickTextFile.js';
import { restoreBackup } from '../application/fleet/restoreBackup.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useServices } from './useServices.js';

/** restoreBackup asks for a file, restores it and opens ImportSummary. */
export function useRestoreBackup() {
  const services = useServices();
  const navigation = useNavigation();
  const { runAction, isRunning } = useAsyncAction(async () => {
    const text = await pickTextFile(services);
    if (text !== null) {
      const rows = await restoreBackup(services, text);
      navigation.navigate('ImportSummary', {
        result: { rows },
        isRestore: true,
      });
    }
  });

  return { restoreBackup: runAction, isRestoring: isRunning };
}
