import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildAlertItems,
  formatItemHostCount,
  MISSED_RENEWAL_HINT,
  ROUTINE_RENEWAL_HINT,
} from '@certleaf/domain';

import { createFakeLeaf } from '../../support/probeResults.js';
import { createMonitor } from '../monitoring/support/monitor.js';

const OLD = createFakeLeaf({ daysLeft: 35 });
const NEW = createFakeLeaf({ daysLeft: 200 });

/** Returns a monitor that served OLD for oldDayCount days, then NEW for newDayCount. */
function runHost(id, oldDayCount, newDayCount) {
  const monitor = createMonitor({
    id,
    host: `${id}.example.org`,
    proOwned: true,
  });
  monitor.runDays(oldDayCount, OLD);
  monitor.runDays(newDayCount, NEW);
  return monitor;
}

function listItems(monitors) {
  return buildAlertItems({
    events: monitors.flatMap(({ events }) => events),
    certificates: monitors.map(({ certificate }) => certificate),
    settings: monitors[0].settings,
  });
}

test('a reminder counts a host that was renewed before any reminder', () => {
  const [item] = listItems([runHost('a', 1, 9), runHost('b', 10, 0)]);

  assert.equal(formatItemHostCount(item), '1 of 2 hosts left');
});

for (const [type, dayCount] of [
  ['renewed', 12],
  ['expiryReminder', 25],
  ['expired', 40],
]) {
  test(`${type} tells a missed host to install the renewed leaf`, () => {
    const [item] = listItems([runHost('a', 10, 2), runHost('b', dayCount, 0)]);

    assert.deepEqual([item.event.type, item.hint], [type, MISSED_RENEWAL_HINT]);
  });
}

test('a host that moved to a leaf of another name has renewed nothing for the others', () => {
  const movedMonitor = runHost('a', 1, 9);
  movedMonitor.certificate.leafName = 'a.example.org';

  const [item] = listItems([movedMonitor, runHost('b', 10, 0)]);

  assert.equal(item.hint, ROUTINE_RENEWAL_HINT);
});

test('a host that went back to the old leaf has no previousSha256', () => {
  const monitor = runHost('a', 1, 1);

  monitor.runDays(1, OLD);

  assert.equal(monitor.certificate.previousSha256, null);
});

test('a resolved reminder counts only the hosts that raised it', () => {
  const items = listItems([
    runHost('a', 10, 20),
    runHost('b', 25, 5),
    runHost('c', 25, 5),
  ]);

  const item = items.find(({ event }) => event.threshold === 14);
  assert.equal(formatItemHostCount(item), '2 hosts');
});

test('a renewal that reaches its hosts days apart is one item', () => {
  const items = listItems([runHost('a', 10, 20), runHost('b', 25, 5)]);

  assert.equal(items.filter(({ event }) => event.type === 'renewed').length, 1);
});

test('a reminder omits an endpoint that was edited to its leaf days later', () => {
  const remindedMonitor = runHost('a', 10, 0);
  const editedMonitor = runHost('b', 1, 0);
  editedMonitor.certificate.endpointChangedAt = remindedMonitor.nowMs;

  const [item] = listItems([remindedMonitor, editedMonitor]);

  assert.equal(item.hosts.length, 1);
});
