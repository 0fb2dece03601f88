import {
  createRecord,
  getEntitlements,
  INSTALLATION_DEFAULTS,
} from '@certleaf/domain';

/**
 * Returns a new record, which the caller has to save. Purchases outlive a
 * deleted record, so they count for the new one.
 */
export async function buildInstallation(transaction, id, nowMs) {
  return createRecord(INSTALLATION_DEFAULTS, {
    id,
    createdAt: nowMs,
    lastSyncedAt: nowMs,
    ...getEntitlements(await transaction.listPurchases()),
  });
}

export async function getOrBuildInstallation(transaction, id, nowMs) {
  return (
    (await transaction.getInstallation()) ??
    buildInstallation(transaction, id, nowMs)
  );
}
