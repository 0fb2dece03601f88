import { syncData } from '../sync/syncData.js';

export const OFFER_ANSWERED_KEY = 'recovery/isOfferAnswered';

/** Resolves the new code. It must not be stored or passed to navigation. */
export async function createRecoveryCode(services) {
  try {
    return (await services.api.callFunction('createRecoveryCode')).recoveryCode;
  } finally {
    syncData(services);
  }
}

export function dismissRecoveryCodeOffer({ localStore }) {
  return localStore.setCachedValue(OFFER_ANSWERED_KEY, true);
}
