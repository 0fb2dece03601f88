export const MAX_INSTALLATIONS_PER_PURCHASE = 5;

/** Returns whether granting purchase to installationId takes it from another. */
export function requiresEviction({ installationIds }, installationId) {
  return (
    !installationIds.includes(installationId) &&
    installationIds.length >= MAX_INSTALLATIONS_PER_PURCHASE
  );
}

/**
 * Returns one of installationIds that has no record in installations, else an
 * empty one, else any. Among the latter two, the lowest lastSyncedAt is first.
 */
function selectEvictedId(installationIds, installations) {
  const deletedId = installationIds.find(
    id => !installations.some(installation => installation.id === id),
  );
  const [leastUsedInstallation] = [...installations].sort(
    (left, right) =>
      Math.sign(left.certificateCount) - Math.sign(right.certificateCount) ||
      (left.lastSyncedAt ?? 0) - (right.lastSyncedAt ?? 0),
  );
  return deletedId ?? leastUsedInstallation.id;
}

/** installations are the records of purchase.installationIds that exist. */
export function grantPurchase(purchase, installationId, installations) {
  const evictedId = requiresEviction(purchase, installationId)
    ? selectEvictedId(purchase.installationIds, installations)
    : null;
  const keptIds = purchase.installationIds.filter(id => id !== evictedId);

  return {
    ...purchase,
    installationIds: [...new Set([...keptIds, installationId])],
  };
}

/** Replaces sourceId with targetId in purchase.installationIds. */
export function transferPurchase(purchase, { sourceId, targetId }) {
  const installationIds = purchase.installationIds.map(id =>
    id === sourceId ? targetId : id,
  );
  return { ...purchase, installationIds: [...new Set(installationIds)] };
}
