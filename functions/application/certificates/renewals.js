import { isPrimarySnapshot, startRenewalWatch } from '@certleaf/domain';

import { commitEvaluation } from '../checks/checkCertificate.js';
import { checkNow } from '../checks/checkNow.js';
import { loadCertificate } from './readCertificates.js';

export async function listSnapshots(
  adapters,
  installationId,
  { certificateId },
) {
  await loadCertificate(adapters, installationId, certificateId);
  const snapshots = await adapters.certificates.listSnapshots(
    installationId,
    certificateId,
  );
  return { snapshots: snapshots.filter(isPrimarySnapshot) };
}

/** Starts the watch, then checks, because the new leaf is usually served by now. */
export async function markRenewed(adapters, installationId, { certificateId }) {
  await commitEvaluation(
    adapters,
    await loadCertificate(adapters, installationId, certificateId),
    ({ certificate }) =>
      startRenewalWatch({ certificate, nowMs: adapters.clock.getNowMs() }),
  );
  return checkNow(adapters, installationId, { certificateId });
}
