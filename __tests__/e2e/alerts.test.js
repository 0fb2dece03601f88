import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS, RUN_INTERVAL_MS } from '@certleaf/domain';

import {
  fillField,
  getButton,
  getCertificateRow,
  openTab,
  pressButton,
  submitDomain,
} from '../../dev/driver/userActions.js';
import {
  listReceivedMails,
  readVerificationCode,
} from '../../dev/servers/channelServers.js';
import { setStandInHost } from '../../dev/servers/index.js';
import {
  getOnlyCertificate,
  seedCertificates,
} from './support/certificates.js';
import { testApp } from './support/testApp.js';

const HOST = 'shop.example.com';
const ENDPOINT = `${HOST}:443`;

async function runChecksAfter(app, durationMs) {
  await app.advanceClock(durationMs);
  await app.runScheduledFunction('runChecks');
}

/** Opens the alerts center and returns each row's accessible name, top first. */
async function readUnreadAlerts(page) {
  await openTab(page, /^Alerts, \d+ unread/);
  const rows = getButton(page, /^Unread,/);
  await rows.first().waitFor();
  return rows.evaluateAll(elements => elements.map(row => row.ariaLabel));
}

/** Adds host, whose first check raises an alert, and runs the dispatcher. */
async function dispatchAlertFor(app, host) {
  await app.callFunction('addCertificate', { host });
  await app.advanceClock(MINUTE_MS);
  await app.runScheduledFunction('dispatchAlerts');
}

async function listMailSubjects(address) {
  return (await listReceivedMails(address)).map(mail => mail.subject);
}

testApp('acceptance 7: an override of 5 days gives one reminder', async app => {
  const { page } = app;
  setStandInHost(HOST, { daysLeft: 40, nowMs: Date.now() });
  await app.callFunction('updateSettings', { reminderDays: [30] });
  await seedCertificates(app, [HOST]);
  await getCertificateRow(page, ENDPOINT).click();
  await pressButton(page, 'Reminders');
  await page.getByLabel('Custom for this certificate').click();
  await pressButton(page, 'Reminder 30 days before expiry');
  await fillField(page, 'Days before expiry', '5');
  await pressButton(page, 'Save reminder');
  await getButton(page, 'Reminder 5 days before expiry').waitFor();
  await app.syncNow();
  await app.quit();

  // Checks at 30, 5, 5 and 4 days left.
  await runChecksAfter(app, 10 * DAY_MS);
  await runChecksAfter(app, 25 * DAY_MS);
  await runChecksAfter(app, RUN_INTERVAL_MS);
  await runChecksAfter(app, DAY_MS);
  await app.launch();

  const alerts = await readUnreadAlerts(page);
  assert.equal(alerts.length, 1);
  assert.match(alerts[0], /Expires in 5 days/);
});

testApp('acceptance 8: an outage alerts once and recovers once', async app => {
  setStandInHost(HOST, { failure: 'timeout' });
  await submitDomain(app.page, HOST);
  await getCertificateRow(app.page, ENDPOINT).waitFor();
  await runChecksAfter(app, RUN_INTERVAL_MS);
  await runChecksAfter(app, RUN_INTERVAL_MS);

  setStandInHost(HOST, { daysLeft: 80 });
  await runChecksAfter(app, RUN_INTERVAL_MS);
  await app.evaluateServices(({ pushGateway }) =>
    pushGateway.emitMessage({ type: 'poll' }),
  );

  const alerts = await readUnreadAlerts(app.page);
  assert.equal(alerts.length, 2);
  assert.match(alerts[0], /Reachable again/);
  assert.match(alerts[1], /timed out/i);
  const notificationCount = await app.evaluateServices(
    ({ notifications }) => notifications.state.displayed.length,
  );
  assert.equal(notificationCount, 2);
});

testApp('acceptance 9: a changed certificate confirms the watch', async app => {
  const { page } = app;
  await app.grantProduct('pro');
  setStandInHost(HOST, { daysLeft: 20, nowMs: Date.now() });
  await seedCertificates(app, [HOST]);
  await getCertificateRow(page, ENDPOINT).click();
  await pressButton(page, 'Renewal');
  await page.getByText('Watching', { exact: true }).waitFor();

  setStandInHost(HOST, { daysLeft: 89 });
  await pressButton(page, 'Recheck');

  await page.getByText('Confirmed', { exact: true }).waitFor();
  await page.getByText('Renewed with 20 days left').waitFor();
  await app.openRoute('Alerts');
  await getButton(page, /Renewed until/).waitFor();
  assert.equal((await getOnlyCertificate(app)).renewalWatch.state, 'confirmed');
});

testApp('acceptance 10: only a verified address gets email', async app => {
  const { page } = app;
  const address = `${randomUUID()}@example.com`;
  await app.grantProduct('pro');
  await app.syncNow();
  await openTab(page, 'Settings');
  await pressButton(page, /^Email and webhooks/);
  await pressButton(page, 'Add email');
  await fillField(page, 'Email address', address);
  await pressButton(page, 'Send code');
  await page.getByText('Enter the 6-digit code').waitFor();
  const code = await readVerificationCode(address);

  await dispatchAlertFor(app, 'self-signed.example.com');

  const { events } = await app.callFunction('listEvents');
  assert.equal(events.length, 1);
  assert.deepEqual(await listMailSubjects(address), [
    `${code} is your Certleaf code`,
  ]);

  await fillField(page, 'Verification code', code);
  await pressButton(page, `Send test to ${address}`);
  await getButton(page, /^Sent: .*, Test message/).waitFor();
  await dispatchAlertFor(app, 'expired.example.com');

  const subjects = await listMailSubjects(address);
  assert.equal(subjects.length, 3);
  assert.equal(subjects[1], 'Certleaf: test message');
  assert.match(subjects[2], /expired\.example\.com/);
});
