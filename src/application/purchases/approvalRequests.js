// StoreKit lists no pending order, so the app stores when each one was placed.

export const APPROVAL_REQUESTS_KEY = 'purchases/requestedAtByProductId';

export function recordApprovalRequest({ clock, localStore }, productId) {
  return localStore.setCachedValue(APPROVAL_REQUESTS_KEY, {
    ...localStore.getCachedValue(APPROVAL_REQUESTS_KEY),
    [productId]: clock.getNowMs(),
  });
}

export function clearApprovalRequests({ localStore }) {
  return localStore.setCachedValue(APPROVAL_REQUESTS_KEY, null);
}
