import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '@certleaf/domain';

import { getMessageContent } from '../../../../functions/application/channels/messageContent.js';
import { createFakeLeaf } from '../../support/probeResults.js';
import { createMonitor } from '../monitoring/support/monitor.js';

const VALID = createFakeLeaf({ daysLeft: 200 });
const EXPIRING = createFakeLeaf({ daysLeft: 5 });
const SELF_SIGNED = createFakeLeaf({ daysLeft: 90, findings: ['selfSigned'] });

/** Returns the event types of a message that is sent after all checks of monitor. */
function listSentTypes({ events, certificate, settings }) {
  const content = getMessageContent(
    { tags: [], sentItems: [] },
    { events, certificates: [certificate] },
    settings,
  );
  return content.events.map(({ type }) => type);
}

test('a message omits a reminder whose leaf has been replaced', () => {
  const monitor = createMonitor();
  monitor.checkHost(EXPIRING);

  monitor.runChecks(1, VALID);

  assert.deepEqual(listSentTypes(monitor), []);
});

test('a message omits a finding that has been accepted', () => {
  const monitor = createMonitor();
  monitor.checkHost(SELF_SIGNED);

  monitor.editCertificate({ acceptedFindings: ['selfSigned'] });

  assert.deepEqual(listSentTypes(monitor), []);
});

test('a message omits an alert whose endpoint has been edited', () => {
  const monitor = createMonitor();
  monitor.checkHost(SELF_SIGNED);

  monitor.certificate.endpointChangedAt = monitor.nowMs + MINUTE_MS;

  assert.deepEqual(listSentTypes(monitor), []);
});

test('a message keeps a fault that has ended, with its end', () => {
  const monitor = createMonitor();
  monitor.checkHost(SELF_SIGNED);

  monitor.runChecks(1, VALID);

  assert.deepEqual(listSentTypes(monitor), ['invalid', 'recovered']);
});
