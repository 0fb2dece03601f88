import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { isStoreReasonResolved } from './storeOffers.js';

/** Leaves the Store once a purchase, restore or approval resolves reason. */
export function useContinueAfterPurchase(reason, next) {
  const navigation = useNavigation();
  const entitlements = useEntitlements();
  const [initialSlotTotal] = useState(entitlements.slotTotal);
  const isResolved = isStoreReasonResolved(
    reason,
    initialSlotTotal,
    entitlements,
  );

  useEffect(() => {
    if (!isResolved || !navigation.isFocused()) {
      return;
    }
    if (next) {
      navigation.replace(next.name, next.params);
    } else {
      navigation.goBack();
    }
  }, [navigation, isResolved, next]);
}
