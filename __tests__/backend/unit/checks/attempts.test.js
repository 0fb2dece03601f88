import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createFailureResult,
  isKnownSlow,
  mergeAttempts,
  needsSecondAttempt,
} from '@certleaf/domain';

import {
  createFakeLeaf,
  createProbeResult,
  START_MS,
} from '../../support/probeResults.js';
import { createRecordAfter } from './support/records.js';

const leaf = createFakeLeaf({ daysLeft: 80 });
const expiredRsaLeaf = createFakeLeaf({ daysLeft: -3, keyAlgorithm: 'RSA' });
const RESULT_BY_NAME = {
  'no check': null,
  'a success': createProbeResult([leaf, leaf], START_MS),
  'a timeout': createProbeResult([null, null], START_MS),
  'a DNS failure': createFailureResult('dns'),
  'a silent first address': createProbeResult([null, leaf], START_MS),
  'a silent second address': createProbeResult([leaf, null], START_MS),
  'two key types': createProbeResult([[leaf, expiredRsaLeaf], leaf], START_MS),
  'a reset second handshake': {
    ...createProbeResult([leaf, leaf], START_MS),
    isKeyTypeUnanswered: true,
  },
};

for (const [previousName, description, expected] of [
  ['no check', 'a success', false],
  ['no check', 'a timeout', true],
  ['no check', 'a reset second handshake', true],
  ['a success', 'a timeout', true],
  ['a success', 'a silent first address', true],
  ['a success', 'a reset second handshake', false],
  ['a timeout', 'a timeout', false],
  ['a timeout', 'a DNS failure', true],
  ['a silent first address', 'a silent first address', false],
  ['a silent first address', 'a silent second address', true],
  ['two key types', 'two key types', false],
  ['two key types', 'a success', true],
]) {
  test(`needsSecondAttempt is ${expected} for ${description} after ${previousName}`, () => {
    const certificate = createRecordAfter(RESULT_BY_NAME[previousName]);

    assert.equal(
      needsSecondAttempt(certificate, RESULT_BY_NAME[description]),
      expected,
    );
  });
}

test('a key type that is missing after an outage needs a second attempt', () => {
  const certificate = createRecordAfter(
    RESULT_BY_NAME['two key types'],
    RESULT_BY_NAME['a DNS failure'],
  );

  assert.ok(
    needsSecondAttempt(certificate, RESULT_BY_NAME['a reset second handshake']),
  );
});

for (const [firstName, secondName, expectedName] of [
  ['a timeout', 'a success', 'a success'],
  ['a DNS failure', 'a timeout', 'a timeout'],
  ['a silent first address', 'a timeout', 'a silent first address'],
  ['a silent first address', 'a silent second address', 'a success'],
  ['a success', 'two key types', 'two key types'],
  ['two key types', 'a success', 'two key types'],
]) {
  test(`${firstName} and then ${secondName} merge into ${expectedName}`, () => {
    assert.deepEqual(
      mergeAttempts(RESULT_BY_NAME[firstName], RESULT_BY_NAME[secondName]),
      RESULT_BY_NAME[expectedName],
    );
  });
}

test('mergeAttempts keeps the fault of an address that the second DNS answer lacks', () => {
  const firstResult = createProbeResult([null, expiredRsaLeaf], START_MS);
  const secondResult = createProbeResult([leaf], START_MS);

  const { findings } = mergeAttempts(firstResult, secondResult);

  assert.ok(findings.includes('expired'));
});

for (const [description, expected] of [
  ['a timeout', true],
  ['a silent first address', true],
  ['a DNS failure', false],
]) {
  test(`isKnownSlow is ${expected} after ${description}`, () => {
    assert.equal(
      isKnownSlow(createRecordAfter(RESULT_BY_NAME[description])),
      expected,
    );
  });
}
