import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createFakeLeaf,
  NO_ROUTE,
  toIpv6Leaf,
} from '../../support/probeResults.js';
import { createMonitor, createProMonitor } from './support/monitor.js';

const DUE_LEAF = createFakeLeaf({ daysLeft: 25 });
const VALID_LEAF = createFakeLeaf({ daysLeft: 200 });
const INCOMPLETE_LEAF = { ...VALID_LEAF, findings: ['incompleteChain'] };

/** Ways in which the second address, which served toSecondLeaf(leaf), gives no answer. */
const NO_ANSWER_CASES = {
  'is unreachable': { toSecondLeaf: leaf => leaf, leaves: [VALID_LEAF, null] },
  'has no IPv6 route': {
    toSecondLeaf: toIpv6Leaf,
    leaves: [VALID_LEAF, NO_ROUTE],
  },
  'is missing after a failed AAAA query': {
    toSecondLeaf: toIpv6Leaf,
    leaves: [VALID_LEAF],
    hasIpv6LookupFailed: true,
  },
};

for (const [
  situation,
  { toSecondLeaf, leaves, ...probeFields },
] of Object.entries(NO_ANSWER_CASES)) {
  test(`an incident stays open while its address ${situation}`, () => {
    const monitor = createMonitor();
    monitor.checkHost(VALID_LEAF, toSecondLeaf(INCOMPLETE_LEAF));

    monitor.recordProbe(leaves, { ...probeFields, trigger: 'checkNow' });
    monitor.runChecks(1, VALID_LEAF, toSecondLeaf(INCOMPLETE_LEAF));

    assert.deepEqual(monitor.getEventTypes(), ['invalid']);
  });

  test(`no renewal is confirmed while an address with the old leaf ${situation}`, () => {
    const monitor = createProMonitor(DUE_LEAF, toSecondLeaf(DUE_LEAF));

    monitor.recordProbe(leaves, probeFields);

    assert.equal(monitor.getWatchState(), 'watching');
  });
}

for (const [situation, leaves] of Object.entries({
  'answers with a valid leaf': [VALID_LEAF, VALID_LEAF],
  'is removed from DNS': [VALID_LEAF],
})) {
  test(`an incident closes when its unreachable address ${situation}`, () => {
    const monitor = createMonitor();
    monitor.checkHost(VALID_LEAF, INCOMPLETE_LEAF);
    monitor.runChecks(1, VALID_LEAF, null);

    monitor.runChecks(1, ...leaves);

    assert.deepEqual(monitor.getEventTypes(), ['invalid', 'recovered']);
  });

  test(`a renewal is confirmed when the unreachable address ${situation}`, () => {
    const monitor = createProMonitor(DUE_LEAF, DUE_LEAF);
    monitor.runChecks(1, VALID_LEAF, null);

    monitor.runChecks(1, ...leaves);

    assert.equal(monitor.getWatchState(), 'confirmed');
  });
}

test('an address that went down before the renewal still blocks it', () => {
  const monitor = createProMonitor(DUE_LEAF, DUE_LEAF);
  monitor.runChecks(1, DUE_LEAF, null);

  monitor.runChecks(1, VALID_LEAF, null);

  assert.equal(monitor.getWatchState(), 'watching');
});

test('an address that has never answered does not block a renewal', () => {
  const monitor = createProMonitor(DUE_LEAF, null);

  monitor.runChecks(1, VALID_LEAF, null);

  assert.equal(monitor.getWatchState(), 'confirmed');
});

test('an address that stays down does not block the next renewal', () => {
  const monitor = createProMonitor(DUE_LEAF, DUE_LEAF);
  monitor.runDays(175, VALID_LEAF, null);

  monitor.runChecks(1, createFakeLeaf({ daysLeft: 400 }), null);

  assert.equal(monitor.getWatchState(), 'confirmed');
});

test('a fault that returns beside an unreachable address that had it is alerted', () => {
  const monitor = createMonitor();
  monitor.checkHost(INCOMPLETE_LEAF, INCOMPLETE_LEAF);
  monitor.runDays(30, VALID_LEAF, null);

  monitor.runChecks(2, INCOMPLETE_LEAF, null);

  assert.deepEqual(monitor.getEventTypes(), ['invalid', 'invalid']);
});
