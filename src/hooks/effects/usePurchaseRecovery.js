import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';

import { recoverPurchases } from '../../application/purchases/recoverPurchases.js';
import { getGrantedMessage } from '../../domain/purchases/purchaseText.js';
import { isOnlineAtom } from '../../state/atoms.js';
import { useIsForeground } from '../ui/useIsForeground.js';
import { useSnackbar } from '../ui/useSnackbar.js';
import { useServices } from '../useServices.js';

/**
 * Delivers interrupted and approved purchases at start, on foreground, on
 * reconnect and on a store update. Mount it once.
 */
export function usePurchaseRecovery() {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const isForeground = useIsForeground();
  const isOnline = useRecoilValue(isOnlineAtom);

  useEffect(() => {
    async function runRecovery() {
      const productIds = await recoverPurchases(services);
      if (productIds.length > 0) {
        showMessage(getGrantedMessage(productIds));
      }
    }

    if (isForeground && isOnline) {
      runRecovery();
      return services.billing.onUpdate(runRecovery);
    }
  }, [services, showMessage, isForeground, isOnline]);
}
