import { createCertificateAdapter } from './certificates.js';
import { createChannelAdapter } from './channels.js';
import { createDueCertificateAdapter } from './dueCertificates.js';
import { createEventAdapter } from './events.js';
import { createInstallationAdapter } from './installations.js';
import { createJobAdapter } from './jobs.js';
import { createPurchaseAdapter } from './purchases.js';
import { createRateLimitAdapter } from './rateLimits.js';
import { createTransferAdapter } from './transfers.js';

export function createFirestoreAdapters(firestore) {
  return {
    certificates: createCertificateAdapter(firestore),
    channels: createChannelAdapter(firestore),
    dueCertificates: createDueCertificateAdapter(firestore),
    events: createEventAdapter(firestore),
    installations: createInstallationAdapter(firestore),
    jobs: createJobAdapter(firestore),
    purchases: createPurchaseAdapter(firestore),
    rateLimits: createRateLimitAdapter(firestore),
    transfers: createTransferAdapter(firestore),
  };
}
