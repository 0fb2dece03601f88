import { createChannelAdapters } from './channels/index.js';
import { createFirestoreAdapters } from './firestore/index.js';
import { createPurchaseAdapters } from './purchases/index.js';

/** Builds the adapters of the use cases from the parts that an entry chooses. */
export function createAdapters({
  firestore,
  clock,
  logger,
  network,
  prober,
  storeVerifier,
  getMailConfig,
}) {
  return {
    clock,
    logger,
    network,
    prober,
    ...createFirestoreAdapters(firestore),
    ...createPurchaseAdapters({ firestore, storeVerifier }),
    ...createChannelAdapters({ firestore, network, getMailConfig }),
  };
}
