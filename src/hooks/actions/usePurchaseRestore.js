import { restorePurchases } from '../../application/purchases/restorePurchases.js';
import { getRestoredMessage } from '../../domain/purchases/purchaseText.js';
import { useSnackbar } from '../ui/useSnackbar.js';
import { useServices } from '../useServices.js';
import { useAsyncAction } from './useAsyncAction.js';

export function usePurchaseRestore() {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const { runAction, isRunning } = useAsyncAction(async () =>
    showMessage(getRestoredMessage(await restorePurchases(services))),
  );

  return { startRestore: runAction, isRestoring: isRunning };
}
