import { evaluateCheck } from '@certleaf/domain';

import { findCertificate } from '../certificates/readCertificates.js';

export function evaluateProbeResult(
  adapters,
  installation,
  certificate,
  probeResult,
) {
  return evaluateCheck({
    certificate,
    probeResult,
    settings: installation.settings,
    proOwned: installation.proOwned,
    nowMs: adapters.clock.getNowMs(),
  });
}

/**
 * Commits evaluate({certificate, installation}), which returns {certificate,
 * snapshots, events}, or null to write nothing. Both records are read and
 * evaluated again after a concurrent write, and before events are committed,
 * because the settings can have changed since loadedCertificate was read.
 * Returns the committed certificate, or null if it was deleted, its endpoint was
 * changed or evaluate returned null.
 */
export async function commitEvaluation(adapters, loadedCertificate, evaluate) {
  const { endpointChangedAt } = loadedCertificate.certificate;
  let records = loadedCertificate;
  while (
    records &&
    records.certificate.endpointChangedAt === endpointChangedAt
  ) {
    const { certificate, installation, updateTime } = records;
    const checkResult = evaluate(records);
    if (!checkResult) {
      return null;
    }
    const isReloaded = records !== loadedCertificate;
    if (isReloaded || checkResult.events.length === 0) {
      const committedCertificate =
        await adapters.certificates.commitCheckResult(
          installation,
          checkResult,
          updateTime,
        );
      if (committedCertificate) {
        return committedCertificate;
      }
    }
    records = await findCertificate(adapters, installation.id, certificate.id);
  }
  return null;
}
