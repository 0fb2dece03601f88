import { buildLossNotification } from '../../domain/purchases/lostPurchases.js';

const LOSS_NOTIFICATION_KEY = 'purchases/lossNotification';

/**
 * Returns data.cachedValues with a notification for notifyLostPurchases, if
 * installation owns less than data.installation. Store them with installation.
 */
export function addLossNotification(data, installation) {
  const notification =
    data.installation && buildLossNotification(data, installation);
  return notification
    ? { ...data.cachedValues, [LOSS_NOTIFICATION_KEY]: notification }
    : data.cachedValues;
}

export async function notifyLostPurchases(
  { localStore, notifications },
  isGranted,
) {
  const notification = localStore.getCachedValue(LOSS_NOTIFICATION_KEY);
  if (notification === null) {
    return;
  }
  if (isGranted) {
    await notifications.displayNotification(notification);
  }
  await localStore.setCachedValue(LOSS_NOTIFICATION_KEY, null);
}
