import { certificateRequestSchema, startRenewalWatch } from '@certleaf/domain';

import { loadCertificate } from '../certificates/readCertificates.js';
import { commitEvaluation } from '../checks/checkCertificate.js';
import { checkNow } from '../checks/checkNow.js';

async function listSnapshots(adapters, installationId, { certificateId }) {
  await loadCertificate(adapters, installationId, certificateId);
  return {
    snapshots: await adapters.certificates.listSnapshots(
      installationId,
      certificateId,
    ),
  };
}

/** Starts the watch, then checks, because the new leaf is usually served by now. */
async function markRenewed(adapters, installationId, { certificateId }) {
  await commitEvaluation(
    adapters,
    await loadCertificate(adapters, installationId, certificateId),
    certificate =>
      startRenewalWatch({ certificate, nowMs: adapters.clock.getNowMs() }),
  );
  return checkNow(adapters, installationId, { certificateId });
}

export const renewalCallables = {
  listSnapshots: {
    schema: certificateRequestSchema,
    handler: listSnapshots,
    requiresPro: true,
  },
  markRenewed: {
    schema: certificateRequestSchema,
    handler: markRenewed,
    requiresPro: true,
    isRateLimited: true,
  },
  recheckRenewal: {
    schema: certificateRequestSchema,
    handler: checkNow,
    requiresPro: true,
    isRateLimited: true,
  },
};
