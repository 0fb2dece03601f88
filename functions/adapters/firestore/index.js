import { createCertificateAdapter } from './certificates.js';
import { createChannelAdapter } from './channels.js';
import { createCheckJobAdapter } from './checkJobs.js';
import { createEventAdapter } from './events.js';
import { createInstallationAdapter } from './installations.js';
import { createPurchaseAdapter } from './purchases.js';
import { createRateLimitAdapter } from './rateLimits.js';

export function createFirestoreAdapters(firestore) {
  return {
    certificates: createCertificateAdapter(firestore),
    channels: createChannelAdapter(firestore),
    checkJobs: createCheckJobAdapter(firestore),
    events: createEventAdapter(firestore),
    installations: createInstallationAdapter(firestore),
    purchases: createPurchaseAdapter(firestore),
    rateLimits: createRateLimitAdapter(firestore),
  };
}
