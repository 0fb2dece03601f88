// The steps of checkDueCertificates. Each resolves to the outcome of its check,
// or to null when it leaves an unconfirmed failure in check.probeResult.
import {
  hasAnyFailure,
  LIMITS,
  mergeAttempts,
  needsSecondAttempt,
  SECOND_MS,
  updateCheckState,
} from '@certleaf/domain';

import { commitEvaluation, evaluateProbeResult } from './commitEvaluation.js';
import { isDue } from './loadDueCertificates.js';
import { probeCertificate } from './probeCertificate.js';

// A handshake can still wait a minute for the connection rate, and then time out.
const SECOND_ATTEMPT_LIMIT_MS = (LIMITS.jobTimeoutSeconds - 90) * SECOND_MS;
// Leaves time for second attempts, without which a job could record nothing.
const FIRST_ATTEMPT_LIMIT_MS = (LIMITS.jobTimeoutSeconds / 2) * SECOND_MS;

function probeInJob(adapters, check, { isSecondAttempt }) {
  const limitMs = isSecondAttempt
    ? SECOND_ATTEMPT_LIMIT_MS
    : FIRST_ATTEMPT_LIMIT_MS;
  return probeCertificate(adapters, check.certificate, {
    trigger: 'schedule',
    settings: check.installation.settings,
    isSecondAttempt,
    isCancelled: () => adapters.clock.getNowMs() - check.jobStartedAt > limitMs,
  });
}

export async function runFirstAttempt(adapters, check) {
  const probeResult = await probeInJob(adapters, check, {
    isSecondAttempt: false,
  });
  if (
    hasAnyFailure(probeResult) ||
    needsSecondAttempt(check.certificate, probeResult)
  ) {
    check.probeResult = probeResult;
    return null;
  }
  return commitProbeResult(adapters, check, probeResult);
}

export async function runSecondAttempt(adapters, check) {
  const secondResult = await probeInJob(adapters, check, {
    isSecondAttempt: true,
  });
  check.probeResult = mergeAttempts(check.probeResult, secondResult);
  return hasAnyFailure(check.probeResult)
    ? null
    : commitProbeResult(adapters, check, check.probeResult);
}

export async function holdFailure(adapters, check, nowMs) {
  if (check.certificate.checkState.failureHeldSince === null) {
    await commitFailureHeldSince(adapters, check, nowMs);
  }
  return 'held';
}

/** The time of a hold counts only while the self-test passes. */
export async function restartHold(adapters, check) {
  if (check.certificate.checkState.failureHeldSince !== null) {
    await commitFailureHeldSince(adapters, check, null);
  }
  return 'unavailable';
}

function commitFailureHeldSince(adapters, check, failureHeldSince) {
  return commitWhileDue(adapters, check, ({ certificate }) => ({
    certificate: updateCheckState(certificate, { failureHeldSince }),
    events: [],
  }));
}

export async function commitProbeResult(adapters, check, probeResult) {
  check.checkedCertificate = await commitWhileDue(
    adapters,
    check,
    ({ certificate, installation }) =>
      evaluateProbeResult(adapters, installation, certificate, probeResult),
  );
  return check.checkedCertificate ? 'checked' : 'skipped';
}

/** A certificate that was paused or checked meanwhile is no longer due. */
function commitWhileDue(adapters, check, evaluate) {
  return commitEvaluation(adapters, check, records =>
    isDue(records.certificate, check.jobStartedAt) ? evaluate(records) : null,
  );
}
