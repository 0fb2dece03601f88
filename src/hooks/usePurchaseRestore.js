import { useState } from 'react';
import { restorePurchases } from '../application/purchases/restorePurchases.js';
import { getErrorMessage } from '../domain/errorMessages.js';
import { getRestoredMessage } from '../domain/purchaseText.js';
import { useServices } from './useServices.js';
import { useSnackbar } from './useSnackbar.js';

export function usePurchaseRestore() {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const [isRestoring, setIsRestoring] = useState(false);

  async function startRestore() {
    setIsRestoring(true);
    showMessage(
      await restorePurchases(services).then(
        getRestoredMessage,
        getErrorMessage,
      ),
    );
    setIsRestoring(false);
  }

  return { isRestoring, startRestore };
}
