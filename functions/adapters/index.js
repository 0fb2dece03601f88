import { SECOND_MS } from '@certleaf/domain';

import { createMailer } from './channels/mailer.js';
import { createWebhookClient } from './channels/webhookClient.js';
import { createFirestoreAdapters } from './firestore/index.js';

const DELIVERY_TIMEOUT_MS = 15 * SECOND_MS;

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
    ...createFirestoreAdapters(firestore),
    clock,
    logger,
    prober,
    storeVerifier,
    mailer: createMailer(getMailConfig, DELIVERY_TIMEOUT_MS),
    webhookClient: createWebhookClient(network, DELIVERY_TIMEOUT_MS),
  };
}
