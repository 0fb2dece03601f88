import { useNavigation } from '@react-navigation/native';

import { pickTextFile } from '../../application/import/pickTextFile.js';
import { restoreBackup } from '../../application/import/restoreBackup.js';
import { useServices } from '../useServices.js';
import { useAsyncAction } from './useAsyncAction.js';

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
