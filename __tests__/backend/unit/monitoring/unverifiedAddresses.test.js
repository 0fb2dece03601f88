import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createLeaf,
  NO_ROUTE,
  toIpv6Leaf,
} from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

const DUE = createLeaf({ daysLeft: 25 });
const VALID = createLeaf({ daysLeft: 200 });
const INCOMPLETE = { ...VALID, findings: ['incompleteChain'] };

/** Ways in which the second address, which served toSecondLeaf(leaf), gives no answer. */
const CASES = {
  'is unreachable': { toSecondLeaf: leaf => leaf, leaves: [VALID, null] },
  'has no IPv6 route': { toSecondLeaf: toIpv6Leaf, leaves: [VALID, NO_ROUTE] },
  'is missing after a failed AAAA query': {
    toSecondLeaf: toIpv6Leaf,
    leaves: [VALID],
    hasIpv6LookupFailed: true,
  },
};

for (const [
  situation,
  { toSecondLeaf, leaves, ...probeFields },
] of Object.entries(CASES)) {
  test(`an incident stays open while its address ${situation}`, () => {
    const monitor = createMonitor();
    monitor.checkHost(VALID, toSecondLeaf(INCOMPLETE));

    monitor.recordProbe(leaves, { ...probeFields, trigger: 'checkNow' });
    monitor.runChecks(1, VALID, toSecondLeaf(INCOMPLETE));

    assert.deepEqual(monitor.getEventTypes(), ['invalid']);
  });

  test(`no renewal is confirmed while an address with the old leaf ${situation}`, () => {
    const monitor = createMonitor({ proOwned: true });
    monitor.checkHost(DUE, toSecondLeaf(DUE));

    monitor.recordProbe(leaves, probeFields);

    assert.equal(monitor.getWatchState(), 'watching');
  });
}

for (const [situation, leaves] of Object.entries({
  'answers with a valid leaf': [VALID, VALID],
  'is removed from DNS': [VALID],
})) {
  test(`an incident closes when its unreachable address ${situation}`, () => {
    const monitor = createMonitor();
    monitor.checkHost(VALID, INCOMPLETE);
    monitor.runChecks(1, VALID, null);

    monitor.runChecks(1, ...leaves);

    assert.deepEqual(monitor.getEventTypes(), ['invalid', 'recovered']);
  });

  test(`a renewal is confirmed when the unreachable address ${situation}`, () => {
    const monitor = createMonitor({ proOwned: true });
    monitor.checkHost(DUE, DUE);
    monitor.runChecks(1, VALID, null);

    monitor.runChecks(1, ...leaves);

    assert.equal(monitor.getWatchState(), 'confirmed');
  });
}

test('an address that went down before the renewal still blocks it', () => {
  const monitor = createMonitor({ proOwned: true });
  monitor.checkHost(DUE, DUE);
  monitor.runChecks(1, DUE, null);

  monitor.runChecks(1, VALID, null);

  assert.equal(monitor.getWatchState(), 'watching');
});

test('an address that has never answered does not block a renewal', () => {
  const monitor = createMonitor({ proOwned: true });
  monitor.checkHost(DUE, null);

  monitor.runChecks(1, VALID, null);

  assert.equal(monitor.getWatchState(), 'confirmed');
});

test('an address that stays down does not block the next renewal', () => {
  const monitor = createMonitor({ proOwned: true });
  monitor.checkHost(DUE, DUE);
  monitor.runDays(175, VALID, null);

  monitor.runChecks(1, createLeaf({ daysLeft: 400 }), null);

  assert.equal(monitor.getWatchState(), 'confirmed');
});

test('a fault that returns beside an unreachable address that had it is alerted', () => {
  const monitor = createMonitor();
  monitor.checkHost(INCOMPLETE, INCOMPLETE);
  monitor.runDays(30, VALID, null);

  monitor.runChecks(2, INCOMPLETE, null);

  assert.deepEqual(monitor.getEventTypes(), ['invalid', 'invalid']);
});
