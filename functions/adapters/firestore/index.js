import { createCertificateAdapter } from './certificates.js';
import { createCheckJobAdapter } from './checkJobs.js';
import { createEventAdapter } from './events.js';
import { createInstallationAdapter } from './installations.js';
import { createRateLimitAdapter } from './rateLimits.js';

export function createFirestoreAdapters(firestore) {
  return {
    certificates: createCertificateAdapter(firestore),
    checkJobs: createCheckJobAdapter(firestore),
    events: createEventAdapter(firestore),
    installations: createInstallationAdapter(firestore),
    rateLimits: createRateLimitAdapter(firestore),
  };
}
