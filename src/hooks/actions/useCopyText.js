import { useSnackbar } from '../ui/useSnackbar.js';
import { useServices } from '../useServices.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Returns copyText(name, text); the confirmation names what was copied. */
export function useCopyText() {
  const { clipboard, haptics } = useServices();
  const { showMessage } = useSnackbar();

  return useAsyncAction(async (name, text) => {
    await clipboard.copyText(text);
    haptics.playSelection();
    showMessage(`${name} copied`);
  }).runAction;
}
