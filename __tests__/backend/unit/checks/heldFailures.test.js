import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  combineHandshakes,
  createFailedHandshake,
  createFailureResult,
  FAILURE_HOLD_MS,
  selectHeldFailures,
  updateCheckState,
} from '@certleaf/domain';

import { createServedResult, START_MS } from '../../support/probeResults.js';
import { createRecordAfter } from './support/records.js';

const NXDOMAIN = createFailureResult('dns');
const SERVFAIL = { ...NXDOMAIN, hasResolverFailed: true };
const IPV6_ONLY = {
  ...createFailureResult('connection', ['ipv6Only']),
  uncheckedAddresses: ['2001:db8::1'],
};
const newRecord = createRecordAfter(null);
const okRecord = createRecordAfter(createServedResult(80));
const silentRecord = createRecordAfter(createFailureResult('timeout'));
const ipv6Record = { ...okRecord, addresses: [{ address: '2001:db8::1' }] };

function repeatFailure(count, certificate, probeResult) {
  return Array(count).fill({ certificate, probeResult });
}

function buildTimeouts(count, certificate, addressCount = count) {
  return Array.from({ length: count }, (_, index) => ({
    certificate,
    probeResult: combineHandshakes([
      createFailedHandshake(`203.0.113.${index % addressCount}`, 'timeout'),
    ]),
  }));
}

for (const [description, failures, probedCount, expectedCount] of [
  ['20 timeouts', buildTimeouts(20, okRecord), 39, 20],
  ['20 timeouts', buildTimeouts(20, okRecord), 40, 0],
  ['19 timeouts', buildTimeouts(19, okRecord), 19, 0],
  ['300 timeouts on 3 addresses', buildTimeouts(300, okRecord, 3), 300, 0],
  ['20 repeated timeouts', buildTimeouts(20, silentRecord), 20, 0],
  [
    '20 known names with NXDOMAIN',
    repeatFailure(20, okRecord, NXDOMAIN),
    20,
    20,
  ],
  ['20 unknown new names', repeatFailure(20, newRecord, NXDOMAIN), 20, 0],
  [
    '20 new names with SERVFAIL',
    repeatFailure(20, newRecord, SERVFAIL),
    20,
    20,
  ],
  [
    '20 names with SERVFAIL and 5 timeouts',
    [...repeatFailure(20, okRecord, SERVFAIL), ...buildTimeouts(5, okRecord)],
    25,
    20,
  ],
  ['a lost IPv6 route', repeatFailure(1, ipv6Record, IPV6_ONLY), 1, 1],
  ['a new IPv6-only host', repeatFailure(1, newRecord, IPV6_ONLY), 1, 0],
]) {
  test(`a job of ${probedCount} with ${description} holds ${expectedCount} failures`, () => {
    assert.equal(
      selectHeldFailures(failures, probedCount, START_MS).length,
      expectedCount,
    );
  });
}

test('a hold ends after FAILURE_HOLD_MS', () => {
  const heldRecord = updateCheckState(okRecord, { failureHeldSince: START_MS });
  const failures = buildTimeouts(20, heldRecord);

  const heldCounts = [FAILURE_HOLD_MS - 1, FAILURE_HOLD_MS].map(
    elapsedMs => selectHeldFailures(failures, 20, START_MS + elapsedMs).length,
  );

  assert.deepEqual(heldCounts, [20, 0]);
});
