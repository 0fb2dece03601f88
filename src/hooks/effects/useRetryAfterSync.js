import { useEffect, useEffectEvent } from 'react';

import { subscribeToSuccessfulSyncs } from '../../application/sync/syncData.js';
import { useServices } from '../useServices.js';

/** While error is set, calls retryRequest whenever a sync reaches the backend. */
export function useRetryAfterSync(error, retryRequest) {
  const services = useServices();
  const onSynced = useEffectEvent(retryRequest);
  const hasFailed = error !== null;

  useEffect(() => {
    if (hasFailed) {
      return subscribeToSuccessfulSyncs(services, () => onSynced());
    }
  }, [services, hasFailed]);
}
