import { DEFAULT_SETTINGS, getEntitlements } from '@certleaf/domain';

const SCHEMA_VERSION = 1;

export function createInstallation(id, nowMs, purchases = []) {
  return {
    id,
    pushToken: null,
    createdAt: nowMs,
    ...getEntitlements(purchases),
    certificateCount: 0,
    settings: DEFAULT_SETTINGS,
    schemaVersion: SCHEMA_VERSION,
  };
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

export function toPublicInstallation(installation) {
  const { settings, schemaVersion, ...publicFields } = installation;
  return publicFields;
}
