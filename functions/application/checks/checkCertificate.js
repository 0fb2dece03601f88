import { evaluateCheck, RequestError } from '@certleaf/domain';

import { findCertificate } from '../certificates/readCertificates.js';

export async function assertCheckerAvailable(adapters) {
  try {
    await adapters.prober.assertResolverWorks();
  } catch (error) {
    throw new RequestError(
      'unavailable',
      'checkerUnavailable',
      `The checker's own DNS resolver failed: ${error.message}`,
    );
  }
}

/**
 * Returns the ProbeResult with its startedAt and trigger. Its failureReason is
 * 'dns' only while the checker's own resolver works. options are the
 * {trigger, settings} of probeEndpoint.
 */
export async function probeCertificate(adapters, certificate, options) {
  const startedAt = adapters.clock.getNowMs();
  const probeResult = await adapters.prober.probeEndpoint(
    certificate,
    startedAt,
    options,
  );
  if (probeResult.failureReason === 'dns') {
    await assertCheckerAvailable(adapters);
  }
  return { ...probeResult, startedAt, trigger: options.trigger };
}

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
 * Returns the committed certificate, or null if it was deleted or evaluate
 * returned null.
 */
export async function commitEvaluation(adapters, loadedCertificate, evaluate) {
  let document = loadedCertificate;
  while (document) {
    const { certificate, installation, updateTime } = document;
    const checkResult = evaluate(document);
    if (!checkResult) {
      return null;
    }
    const isReloaded = document !== loadedCertificate;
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
    document = await findCertificate(adapters, installation.id, certificate.id);
  }
  return null;
}

/**
 * Probes a certificate of loadCertificate and commits the result. Returns the
 * committed certificate, or null if it was deleted, a later probe has been
 * committed, or shouldCommit rejects its latest record.
 */
export async function checkCertificate(
  adapters,
  loadedCertificate,
  shouldCommit,
  trigger = 'schedule',
) {
  const probeResult = await probeCertificate(
    adapters,
    loadedCertificate.certificate,
    { trigger, settings: loadedCertificate.installation.settings },
  );
  return commitEvaluation(
    adapters,
    loadedCertificate,
    ({ certificate, installation }) =>
      shouldCommit(certificate)
        ? evaluateProbeResult(adapters, installation, certificate, probeResult)
        : null,
  );
}
