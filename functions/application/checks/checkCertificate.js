import { evaluateCheck, RequestError } from '@certleaf/domain';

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
 * Returns failureReason 'dns' only while the checker's own resolver works.
 * options are the {trigger, settings} of probeEndpoint.
 */
export async function probeCertificate(adapters, certificate, options) {
  const probeResult = await adapters.prober.probeEndpoint(
    certificate,
    adapters.clock.getNowMs(),
    options,
  );
  if (probeResult.failureReason === 'dns') {
    await assertCheckerAvailable(adapters);
  }
  return probeResult;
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
 * Commits evaluate(certificate), which returns {certificate, snapshots, events},
 * or null to write nothing. After a concurrent write, the record is read and
 * evaluated again. Returns the committed certificate, or null if it was deleted
 * or evaluate returned null.
 */
export async function commitEvaluation(adapters, loadedCertificate, evaluate) {
  const { installation } = loadedCertificate;
  let document = loadedCertificate;
  while (document) {
    const checkResult = evaluate(document.certificate);
    if (!checkResult) {
      return null;
    }
    const committedCertificate = await adapters.certificates.commitCheckResult(
      installation,
      checkResult,
      document.updateTime,
    );
    if (committedCertificate) {
      return committedCertificate;
    }
    document = await adapters.certificates.getCertificateDocument(
      installation.id,
      document.certificate.id,
    );
  }
  return null;
}

/**
 * Probes a certificate of loadCertificate and commits the result. Returns the
 * committed certificate, or null if it was deleted or shouldCommit rejects its
 * latest record.
 */
export async function checkCertificate(
  adapters,
  loadedCertificate,
  shouldCommit,
  trigger = 'schedule',
) {
  const { certificate, installation } = loadedCertificate;
  const probeResult = await probeCertificate(adapters, certificate, {
    trigger,
    settings: installation.settings,
  });
  return commitEvaluation(adapters, loadedCertificate, latestCertificate =>
    shouldCommit(latestCertificate)
      ? evaluateProbeResult(
          adapters,
          installation,
          latestCertificate,
          probeResult,
        )
      : null,
  );
}
