import {
  createRecord,
  getEntitlements,
  INSTALLATION_DEFAULTS,
} from '@certleaf/domain';

export function createInstallation(id, nowMs, purchases = []) {
  return createRecord(INSTALLATION_DEFAULTS, {
    id,
    createdAt: nowMs,
    lastSyncedAt: nowMs,
    ...getEntitlements(purchases),
  });
}

/**
 * Returns the stored record, or else a new one that the caller has to save.
 * Purchases outlive a deleted record, so they count for the new one.
 */
export async function getOrBuildInstallation(transaction, id, nowMs) {
  return (
    (await transaction.getInstallation()) ??
    createInstallation(id, nowMs, await transaction.listPurchases())
  );
}
