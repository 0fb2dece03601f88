import { getEntitlements } from '@certleaf/domain';

import {
  createInstallation,
  toPublicInstallation,
} from './installationRecord.js';

/** Returns an unsaved record. Purchases outlive a deleted one, so they count. */
export async function buildNewInstallation(adapters, installationId) {
  const purchases = await adapters.purchases.listPurchases(installationId);
  return {
    ...createInstallation(installationId, adapters.clock.getNowMs()),
    ...getEntitlements(purchases),
  };
}

/** Creates the record if it is absent, and returns it as the API does. */
export function ensureInstallation(adapters, installationId) {
  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      let installation = await transaction.getInstallation();
      if (!installation) {
        installation = await buildNewInstallation(adapters, installationId);
        transaction.setInstallation(installation);
      }
      return toPublicInstallation(installation);
    },
  );
}
