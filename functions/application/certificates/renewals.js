import {
  cancelWatch,
  isPrimarySnapshot,
  startRenewalWatch,
} from '@certleaf/domain';

import { checkNow } from '../checks/checkNow.js';
import { commitEvaluation } from '../checks/commitEvaluation.js';
import { createCertificateNotFoundError } from '../requestErrors.js';
import {
  buildCertificateResponse,
  loadCertificate,
} from './readCertificates.js';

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

/** Commits changeWatch(certificate, settings, nowMs), and returns a check response. */
async function commitWatchChange(
  adapters,
  installationId,
  certificateId,
  changeWatch,
) {
  const changedCertificate = await commitEvaluation(
    adapters,
    await loadCertificate(adapters, installationId, certificateId),
    ({ certificate, installation }) =>
      changeWatch(
        certificate,
        installation.settings,
        adapters.clock.getNowMs(),
      ),
  );
  if (!changedCertificate) {
    throw createCertificateNotFoundError(certificateId);
  }
  return buildCertificateResponse(adapters, installationId, changedCertificate);
}

/** Checks before it starts the watch, because the new leaf is usually served by now. */
export async function markRenewed(
  adapters,
  installationId,
  { certificateId, isAnotherRenewal },
) {
  await checkNow(adapters, installationId, { certificateId });
  return commitWatchChange(
    adapters,
    installationId,
    certificateId,
    (certificate, settings, nowMs) =>
      startRenewalWatch({ certificate, settings, isAnotherRenewal, nowMs }),
  );
}

export function cancelRenewalWatch(
  adapters,
  installationId,
  { certificateId },
) {
  return commitWatchChange(
    adapters,
    installationId,
    certificateId,
    (certificate, settings, nowMs) => ({
      certificate: cancelWatch(certificate, settings, nowMs),
      events: [],
    }),
  );
}
