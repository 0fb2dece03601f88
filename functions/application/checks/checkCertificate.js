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

/** Returns failureReason 'dns' only while the checker's own resolver works. */
export async function probeCertificate(adapters, certificate) {
  const probeResult = await adapters.prober.probeEndpoint(
    certificate,
    adapters.clock.getNowMs(),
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
 * Commits evaluate(certificate), which returns {certificate, snapshot, events},
 * or null to write nothing. After a concurrent write, the record is read and
 * evaluated again. Returns the committed certificate, or null if it was deleted
 * or evaluate returned null.
 */
export async function commitEvaluation(adapters, loadedCertificate, evaluate) {
  const { installation } = loadedCertificate;
  let current = loadedCertificate;
  while (current) {
    const result = evaluate(current.certificate);
    if (!result) {
      return null;
    }
    const committedCertificate = await adapters.certificates.commitCheckResult(
      installation,
      result,
      current.updateTime,
    );
    if (committedCertificate) {
      return committedCertificate;
    }
    current = await adapters.certificates.getCertificateDocument(
      installation.id,
      current.certificate.id,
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
  shouldCommit = () => true,
) {
  const { certificate, installation } = loadedCertificate;
  const probeResult = await probeCertificate(adapters, certificate);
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
