import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, readCertificate } from '@certleaf/domain';

import { createFakeLeaf } from '../../support/probeResults.js';
import { listReleasedDocuments } from '../../support/releasedDocuments.js';
import { createMonitor } from './support/monitor.js';

/** Returns a monitor of the version 1 record of host, and the leaf that it last saw. */
function openReleasedRecord(host, checkStateChanges) {
  const record = listReleasedDocuments('certificates').find(
    fields => fields.host === host,
  );
  const monitor = createMonitor();
  monitor.certificate = readCertificate({
    ...record,
    checkState: { ...record.checkState, ...checkStateChanges },
  });
  monitor.nowMs = record.lastCheckedAt;
  const { sha256, notAfter, faults } = record.checkState.servedLeaf;
  const leaf = {
    ...createFakeLeaf({ notAfter, lifetimeMs: 90 * DAY_MS, findings: faults }),
    sha256,
  };
  return { monitor, leaf };
}

for (const [name, expectedCodes] of Object.entries({
  healthy: [],
  paused: [],
  failing: ['checkFailing'],
  invalid: ['incompleteChain', 'hostnameMismatch'],
  'expired-self-signed': ['expired', 'selfSigned'],
  'invalid-then-failing': ['selfSigned', 'checkFailing'],
})) {
  test(`the flags of the ${name} record become the incidents [${expectedCodes}]`, () => {
    const { monitor } = openReleasedRecord(`${name}.example.org`);

    assert.deepEqual(
      monitor.certificate.openIncidents.map(({ code }) => code),
      expectedCodes,
    );
  });
}

test('a migrated record has no flag left', () => {
  const { monitor } = openReleasedRecord('invalid.example.org');

  assert.deepEqual(
    Object.keys(monitor.certificate.checkState).sort(),
    Object.keys(createMonitor().certificate.checkState).sort(),
  );
});

test('reading a migrated record changes nothing', () => {
  const { certificate } = openReleasedRecord('failing.example.org').monitor;

  assert.deepEqual(readCertificate(certificate), certificate);
});

test('a fault that was found during a pause is alerted after the resume', () => {
  const { monitor, leaf } = openReleasedRecord('paused.example.org');

  monitor.editCertificate({ paused: false });
  monitor.runChecks(1, leaf);

  assert.deepEqual(monitor.getEventTypes(), ['invalid']);
});

test('an expired leaf that version 1 left unalerted after a rollback is alerted', () => {
  const { monitor, leaf } = openReleasedRecord('expired.example.org', {
    isValidityAlertOpen: false,
  });

  monitor.runChecks(1, leaf);

  assert.deepEqual(monitor.getEventTypes(), ['expired']);
});

test('automatic renewal repeats no reminder of version 1', () => {
  const { monitor, leaf } = openReleasedRecord('expiring.example.org');

  monitor.updateSettings({ autoRenewEnabled: true });
  monitor.runDays(8, leaf);

  assert.deepEqual(monitor.getReminderThresholds(), [14]);
});
