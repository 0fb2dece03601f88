import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeProblems, editableFieldsSchema } from '@certleaf/domain';

import { createFakeLeaf } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

const ACCEPTED_FIELDS = { acceptedFindings: ['selfSigned'] };

function createSelfSignedLeaf(daysLeft, ...otherFindings) {
  return createFakeLeaf({
    daysLeft,
    findings: ['selfSigned', ...otherFindings],
  });
}

/** Returns a monitor that has raised invalid for selfSigned and then accepted it. */
function acceptAfterAlert() {
  const monitor = createMonitor();
  monitor.checkHost(createSelfSignedLeaf(200));
  monitor.editCertificate(ACCEPTED_FIELDS);
  return monitor;
}

for (const code of [
  'selfSigned',
  'unknownRoot',
  'incompleteChain',
  'hostnameMismatch',
]) {
  test(`an accepted ${code} stays listed, and affects no status, risk or alert`, () => {
    const monitor = createMonitor({ acceptedFindings: [code] });

    monitor.checkHost(createFakeLeaf({ daysLeft: 200, findings: [code] }));

    const { findings, status, risk, failureReason } = monitor.certificate;
    assert.deepEqual(
      { findings, status, risk, failureReason },
      { findings: [code], status: 'ok', risk: 'low', failureReason: 'none' },
    );
    assert.deepEqual(monitor.events, []);
  });
}

for (const code of ['expired', 'revoked', 'timeout', 'privateAddress']) {
  test(`${code} cannot be accepted`, () => {
    const { success } = editableFieldsSchema.safeParse({
      acceptedFindings: [code],
    });

    assert.equal(success, false);
  });
}

test('accepting ends the incident without a check', () => {
  assert.deepEqual(acceptAfterAlert().certificate.openIncidents, []);
});

test('accepting raises no recovered', () => {
  const monitor = acceptAfterAlert();

  monitor.runDays(3, createSelfSignedLeaf(200));

  assert.deepEqual(monitor.getEventTypes(), ['invalid']);
});

test('undoing an acceptance before the next check repeats no alert', () => {
  const monitor = acceptAfterAlert();

  monitor.editCertificate({ acceptedFindings: [] });
  monitor.runChecks(1, createSelfSignedLeaf(200));

  assert.equal(monitor.certificate.status, 'invalid');
  assert.deepEqual(monitor.getEventTypes(), ['invalid']);
});

test('undoing an acceptance after a check alerts once more', () => {
  const monitor = acceptAfterAlert();
  monitor.runChecks(1, createSelfSignedLeaf(200));

  monitor.editCertificate({ acceptedFindings: [] });
  monitor.runChecks(3, createSelfSignedLeaf(200));

  assert.deepEqual(monitor.getEventTypes(), ['invalid', 'invalid']);
});

test('another finding alerts under its own name', () => {
  const monitor = createMonitor(ACCEPTED_FIELDS);

  monitor.checkHost(createSelfSignedLeaf(200, 'hostnameMismatch'));

  assert.deepEqual(
    monitor.events.map(({ summary, failureReason }) => [
      summary,
      failureReason,
    ]),
    [['Name doesn’t match', 'hostnameMismatch']],
  );
});

for (const [description, findingDetails, serial, expectedTypes] of [
  ['a guess for the same leaf', {}, '01', []],
  ['a guess for another leaf', {}, '02', ['invalid']],
  ['proven', { incompleteChain: { rootName: 'Root' } }, '01', ['invalid']],
]) {
  test(`unknownRoot raises [${expectedTypes}] when the accepted incompleteChain was ${description}`, () => {
    const monitor = createMonitor({ acceptedFindings: ['incompleteChain'] });
    monitor.recordProbe(
      [createFakeLeaf({ daysLeft: 200, findings: ['incompleteChain'] })],
      { findingDetails },
    );

    monitor.runChecks(
      2,
      createFakeLeaf({ daysLeft: 200, serial, findings: ['unknownRoot'] }),
    );

    assert.deepEqual(monitor.getEventTypes(), expectedTypes);
  });
}

test('describeProblems lists an accepted finding after advice', () => {
  const monitor = createMonitor(ACCEPTED_FIELDS);

  monitor.checkHost(createSelfSignedLeaf(200, 'legacyTls'));

  assert.deepEqual(
    describeProblems(monitor.certificate).map(({ code, severity }) => [
      code,
      severity,
    ]),
    [
      ['legacyTls', 'warning'],
      ['selfSigned', 'neutral'],
    ],
  );
});

test('the current snapshot is that of a fault which is not accepted', () => {
  const monitor = createMonitor(ACCEPTED_FIELDS);

  monitor.checkHost(
    createSelfSignedLeaf(100),
    createFakeLeaf({ daysLeft: 200, findings: ['incompleteChain'] }),
  );

  const { addresses, currentSnapshotId } = monitor.certificate;
  assert.equal(currentSnapshotId, addresses[1].snapshotId);
});

test('every reminder is still raised', () => {
  const monitor = createMonitor(ACCEPTED_FIELDS);

  monitor.runDays(35, createSelfSignedLeaf(35));

  assert.deepEqual(monitor.getReminderThresholds(), [30, 14, 7, 3, 1]);
});

test('an outage and its end are still reported', () => {
  const monitor = createMonitor(ACCEPTED_FIELDS);

  monitor.runChecks(4, null);
  monitor.runChecks(1, createSelfSignedLeaf(200));

  assert.deepEqual(monitor.getEventTypes(), ['checkFailing', 'recovered']);
  assert.equal(monitor.events.at(-1).summary, 'Reachable again');
});

test('a renewal is still confirmed', () => {
  const monitor = createMonitor({ ...ACCEPTED_FIELDS, proOwned: true });
  monitor.checkHost(createSelfSignedLeaf(20));

  monitor.runChecks(1, createSelfSignedLeaf(300));

  assert.deepEqual(monitor.getEventTypes(), ['expiryReminder', 'renewed']);
});

test('a renewal that keeps a finding is confirmed after its acceptance was undone', () => {
  const monitor = createMonitor({ ...ACCEPTED_FIELDS, proOwned: true });
  monitor.checkHost(createSelfSignedLeaf(20));
  monitor.editCertificate({ acceptedFindings: [] });

  monitor.runChecks(1, createSelfSignedLeaf(300));

  assert.equal(monitor.getWatchState(), 'confirmed');
});

test('an address that is expected to be unreachable blocks no renewal', () => {
  const monitor = createMonitor({
    acceptedFindings: ['addressUnreachable'],
    proOwned: true,
  });
  const oldLeaf = createFakeLeaf({ daysLeft: 20 });
  monitor.checkHost(oldLeaf, oldLeaf);

  monitor.runChecks(1, createFakeLeaf({ daysLeft: 300 }), null);

  assert.deepEqual(monitor.getEventTypes(), ['expiryReminder', 'renewed']);
});

test('a server that a renewal missed is still marked', () => {
  const monitor = createMonitor(ACCEPTED_FIELDS);
  const oldLeaf = createSelfSignedLeaf(20);
  monitor.checkHost(oldLeaf, oldLeaf);

  monitor.runChecks(1, oldLeaf, createSelfSignedLeaf(300));

  assert.equal(monitor.certificate.addresses[0].isOutdated, true);
});

test('the end of another incident does not call the certificate valid', () => {
  const monitor = createMonitor(ACCEPTED_FIELDS);
  monitor.checkHost(createSelfSignedLeaf(-3));

  monitor.runChecks(1, createSelfSignedLeaf(300));

  assert.equal(monitor.events.at(-1).summary, 'OK again');
});
