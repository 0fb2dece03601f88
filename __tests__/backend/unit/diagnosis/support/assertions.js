import assert from 'node:assert/strict';

import { createCertificate, describeProblems } from '@certleaf/domain';

import { evaluateDefaultCheck } from '../../../support/checkResults.js';
import { HOST } from './chains.js';

/** Returns the record and events of a new certificate after probeResult. */
export function evaluateFirstCheck(probeResult) {
  const nowMs = Date.now();
  return evaluateDefaultCheck(
    createCertificate({ id: 'id', host: HOST, port: 443 }, nowMs),
    probeResult,
    nowMs,
  );
}

/** Returns the hint that the user reads for the problem code of probeResult. */
export function getHint(probeResult, code) {
  const { certificate } = evaluateFirstCheck(probeResult);
  return describeProblems(certificate).find(problem => problem.code === code)
    .hint;
}

/** Asserts the status, failureReason and findings that probeResult leads to. */
export function assertVerdict(probeResult, expected) {
  const { status, failureReason, findings } =
    evaluateFirstCheck(probeResult).certificate;
  assert.deepEqual(
    { status, failureReason, findings },
    { failureReason: 'none', findings: [], ...expected },
  );
}

export function assertOk(probeResult, findings = []) {
  assertVerdict(probeResult, { status: 'ok', findings });
}

export function assertUntrusted(probeResult, findings) {
  assertVerdict(probeResult, {
    status: 'invalid',
    failureReason: 'untrusted',
    findings,
  });
}

/** Asserts revocationStatus, and that only 'revoked' changes the status. */
export function assertRevocationStatus(probeResult, expected) {
  const { certificate } = evaluateFirstCheck(probeResult);
  assert.equal(certificate.revocationStatus, expected);
  if (expected === 'revoked') {
    assertUntrusted(probeResult, ['revoked']);
  } else {
    assertOk(probeResult);
  }
}

export function assertFailure(probeResult, failureReason, findings = []) {
  assertVerdict(probeResult, { status: 'error', failureReason, findings });
}

export function assertPath(probeResult, expectedCertificates) {
  assert.deepEqual(
    probeResult.servedLeaf.chain.map(item => item.sha256),
    expectedCertificates.map(certificate => certificate.sha256),
  );
}
