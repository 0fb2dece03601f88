import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  describeProblems,
  formatOutdatedAddresses,
  isPrimarySnapshot,
} from '@certleaf/domain';

import { createFakeLeaf } from '../../support/probeResults.js';
import { runCheckSequence } from './support/monitor.js';

const OLD = createFakeLeaf({ daysLeft: 40 });
const NEW = createFakeLeaf({ daysLeft: 90 });
const OTHER = createFakeLeaf({ daysLeft: 60 });
const RSA = createFakeLeaf({ daysLeft: 70, keyAlgorithm: 'RSA' });
const SELF_SIGNED = createFakeLeaf({ daysLeft: 900, findings: ['selfSigned'] });

for (const [situation, checks] of Object.entries({
  'the other address was renewed': [
    [OLD, OLD],
    [OLD, NEW],
    [OLD, NEW],
  ],
  'the other address was renewed during an outage': [
    [OLD, OLD],
    [null, null],
    [OLD, NEW],
  ],
  'the renewed address was down for a check': [
    [OLD, OLD],
    [OLD, NEW],
    [OLD, null],
    [OLD, NEW],
  ],
  'it went back to the old leaf': [
    [OLD, OLD],
    [NEW, NEW],
    [OLD, NEW],
  ],
})) {
  test(`an address is outdated when ${situation}`, () => {
    assert.equal(
      formatOutdatedAddresses(runCheckSequence(checks).certificate),
      '203.0.113.10',
    );
  });
}

for (const [situation, checks] of Object.entries({
  'they differed from the start': [[OLD, NEW]],
  'one renewed a certificate of its own': [
    [OLD, OTHER],
    [OLD, NEW],
  ],
  'one changed to a self-signed leaf': [
    [OLD, OLD],
    [OLD, SELF_SIGNED],
  ],
  'one changed to another key type': [
    [OLD, OLD],
    [OLD, RSA],
  ],
  'one changed to a leaf that expires earlier': [
    [NEW, NEW],
    [NEW, OLD],
  ],
})) {
  test(`no address is outdated when ${situation}`, () => {
    assert.equal(
      formatOutdatedAddresses(runCheckSequence(checks).certificate),
      '',
    );
  });
}

for (const [newLeaf, checks, expected] of [
  ['a renewal', [[OLD], [NEW]], [OLD]],
  ['a renewal with another key type', [[OLD], [RSA]], [OLD]],
  ['a renewal beside an RSA leaf', [[[OLD, RSA]], [[NEW, RSA]]], [OLD]],
  [
    'a renewal beside another server',
    [
      [OLD, OTHER],
      [NEW, OTHER],
    ],
    [OLD],
  ],
  [
    'a new server that outlives the old one',
    [[OLD], [OLD, NEW], [[], NEW]],
    [OLD],
  ],
  ['an RSA leaf added with a renewal', [[OLD], [[OTHER, RSA]]], []],
  ['an RSA leaf that outlives its sibling', [[OLD], [[OLD, RSA]], [RSA]], []],
  ['an added RSA leaf', [[OLD], [[OLD, RSA]]], []],
  ['an added server', [[OLD], [OLD, OTHER]], []],
  ['a server added while the first is down', [[OLD], [null, OTHER]], []],
]) {
  test(`the snapshot of ${newLeaf} has ${expected.length} predecessors`, () => {
    assert.deepEqual(
      runCheckSequence(checks).snapshots.at(-1).replacedSha256s,
      expected.map(leaf => leaf.sha256),
    );
  });
}

test('a record without knownLeaves gives the predecessor of its next leaf', () => {
  const monitor = runCheckSequence([[OLD]]);
  monitor.certificate.checkState.knownLeaves = [];

  monitor.runChecks(1, NEW);

  assert.deepEqual(monitor.snapshots.at(-1).replacedSha256s, [OLD.sha256]);
});

test('two chains of one leaf have a snapshot each, and the worse is primary', () => {
  const brokenChain = { ...NEW, findings: ['incompleteChain'] };

  const { certificate, snapshots } = runCheckSequence([[NEW, brokenChain]]);

  assert.deepEqual(
    certificate.addresses.map(({ snapshotId }) =>
      isPrimarySnapshot(snapshots.find(({ id }) => id === snapshotId)),
    ),
    [false, true],
  );
});

test('16 addresses with their own leaves write each snapshot once', () => {
  const leaves = Array.from({ length: 16 }, (_, index) =>
    createFakeLeaf({ daysLeft: 50 + index }),
  );

  assert.equal(runCheckSequence([leaves, leaves]).snapshots.length, 16);
});

test('an expired leaf that another address has renewed only needs replacing', () => {
  const monitor = runCheckSequence([[OLD, OLD]]);

  monitor.runDays(42, OLD, NEW);

  assert.match(
    describeProblems(monitor.certificate)[0].hint,
    /install the new certificate .* only 203\.0\.113\.10/,
  );
});
