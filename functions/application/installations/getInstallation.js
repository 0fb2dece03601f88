import {
  getEntitlements,
  shouldRecordSync,
  toPublicInstallation,
} from '@certleaf/domain';

import { createInstallationNotFoundError } from '../requestErrors.js';
import { resumeInstallation } from './suspension.js';

/** Returns what a new record of installationId would own. */
async function loadEntitlements({ installations }, installationId) {
  return getEntitlements(
    await installations.runTransaction(
      installationId,
      transaction => transaction.listPurchases(),
      { readOnly: true },
    ),
  );
}

async function recordSync(adapters, installation) {
  const nowMs = adapters.clock.getNowMs();
  if (installation.isSuspended) {
    await resumeInstallation(adapters, installation.id, nowMs);
  } else if (shouldRecordSync(installation, nowMs)) {
    await adapters.installations.setLastSyncedAt(installation.id, nowMs);
  }
}

/** Every sync of the app starts with this call, so it counts as the sync. */
export async function getInstallation(adapters, installationId) {
  const installation =
    await adapters.installations.getInstallation(installationId);
  if (!installation) {
    throw createInstallationNotFoundError({
      entitlements: await loadEntitlements(adapters, installationId),
    });
  }
  await recordSync(adapters, installation);
  return {
    installation: toPublicInstallation(installation),
    settings: installation.settings,
  };
}
