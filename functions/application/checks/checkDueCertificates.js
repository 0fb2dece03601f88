import { needsSecondAttempt, selectHeldFailures } from '@certleaf/domain';
import pMap from 'p-map';

import {
  commitProbeResult,
  holdFailure,
  restartHold,
  runFirstAttempt,
  runSecondAttempt,
} from './checkSteps.js';

const MAX_CONCURRENT_CHECK_COUNT = 300;

/**
 * Checks the results of loadDueCertificates for a job that began at jobStartedAt.
 * Returns each with its outcome:
 * - checked, or skipped when it was paused, deleted or checked meanwhile.
 * - deferred, when the job had no time left for it.
 * - held, when selectHeldFailures holds its failure back.
 * - unavailable, when Firestore or the checker was.
 * - error, after a logged exception.
 */
export async function checkDueCertificates(
  adapters,
  dueCertificates,
  jobStartedAt,
) {
  const checks = dueCertificates.map(dueCertificate => ({
    ...dueCertificate,
    jobStartedAt,
    outcome: null,
    probeResult: null,
  }));

  const isConfirmed =
    (await passesSelfTest(adapters, checks)) &&
    (await runAttempts(adapters, checks, runFirstAttempt)) &&
    (await runAttempts(adapters, listSecondAttempts(checks), runSecondAttempt));
  if (isConfirmed) {
    await commitFailures(adapters, checks);
  } else {
    await runEach(adapters, listUnconfirmed(checks), restartHold);
  }
  return checks;
}

function listUnconfirmed(checks) {
  return checks.filter(({ outcome }) => outcome === null);
}

function listSecondAttempts(checks) {
  return listUnconfirmed(checks).filter(({ certificate, probeResult }) =>
    needsSecondAttempt(certificate, probeResult),
  );
}

/** Tests the checker, unless each of checks has its outcome. */
async function passesSelfTest(adapters, checks) {
  try {
    if (listUnconfirmed(checks).length > 0) {
      await adapters.prober.assertAvailable();
    }
    return true;
  } catch (error) {
    adapters.logger.error('Self-test failed', { error: error.message });
    return false;
  }
}

/** Returns whether the checker passes its self-test after the attempts. */
async function runAttempts(adapters, checks, runAttempt) {
  await runEach(adapters, checks, runAttempt);
  return passesSelfTest(adapters, checks);
}

/** Sets the outcome of each of checks to that of runStep. Never rejects. */
function runEach(adapters, checks, runStep) {
  return pMap(
    checks,
    async check => {
      check.outcome = await runStep(adapters, check).catch(error =>
        handleError(adapters, check, error),
      );
    },
    { concurrency: MAX_CONCURRENT_CHECK_COUNT },
  );
}

function handleError(adapters, check, error) {
  if (error.code === 'cancelled') {
    return 'deferred';
  }
  if (error.code === 'unavailable') {
    return 'unavailable';
  }
  // The certificate stays due, so the next run tries it again.
  adapters.logger.error('Check failed', {
    certificatePath: check.path,
    error: error.stack,
  });
  return 'error';
}

function commitFailures(adapters, checks) {
  const nowMs = adapters.clock.getNowMs();
  const failures = listUnconfirmed(checks);
  const probedChecks = checks.filter(({ outcome }) => outcome !== 'deferred');
  const heldFailures = new Set(
    selectHeldFailures(failures, probedChecks.length, nowMs),
  );
  return runEach(adapters, failures, (_adapters, check) =>
    heldFailures.has(check)
      ? holdFailure(adapters, check, nowMs)
      : commitProbeResult(adapters, check, check.probeResult),
  );
}
