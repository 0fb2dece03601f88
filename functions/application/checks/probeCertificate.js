import {
  createCheckerError,
  hasAnyFailure,
  hasLostKeyType,
  LIMITS,
  mergeAttempts,
} from '@certleaf/domain';
import pTimeout from 'p-timeout';

// Only a wait for the prober's traffic limits exceeds this. The app waits 22 s.
const ON_DEMAND_TIMEOUT_MS = 2 * LIMITS.checkTimeoutMs;

/** Returns the result of probeEndpoint with its startedAt and trigger. */
export async function probeCertificate(adapters, certificate, options) {
  const startedAt = adapters.clock.getNowMs();
  const probeResult = await adapters.prober.probeEndpoint(
    certificate,
    startedAt,
    options,
  );
  return { ...probeResult, startedAt, trigger: options.trigger };
}

/**
 * Returns the ProbeResult for a user who waits; options are {trigger, settings}.
 * Rejects with checkerUnavailable when the checker can have caused a failure.
 */
export function probeOnDemand(adapters, certificate, options) {
  let hasTimedOut = false;
  const isCancelled = () => hasTimedOut;
  return pTimeout(
    probeWithSelfTests(adapters, certificate, { ...options, isCancelled }),
    {
      milliseconds: ON_DEMAND_TIMEOUT_MS,
      fallback() {
        hasTimedOut = true;
        throw createCheckerError('it is at its connection limit');
      },
    },
  );
}

async function probeWithSelfTests(adapters, certificate, options) {
  // A test after the probe alone would miss a fault that ends with its timeout.
  let [probeResult] = await Promise.all([
    probeCertificate(adapters, certificate, options),
    adapters.prober.assertAvailable(),
  ]);
  if (hasLostKeyType(certificate, probeResult)) {
    const secondResult = await probeCertificate(adapters, certificate, {
      ...options,
      isSecondAttempt: true,
    });
    probeResult = mergeAttempts(probeResult, secondResult);
  }
  if (hasAnyFailure(probeResult)) {
    await adapters.prober.assertAvailable();
  }
  return probeResult;
}
