import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@certleaf/domain';

import { findClosedPort } from '../../../../dev/servers/loopbackServer.js';
import { setUpChannelBackend } from '../../support/channelBackend.js';
import {
  createRejectionOptions,
  startMailbox,
} from '../../support/channelServers.js';

/** Sends the backend's mail to a new server with smtpOptions. */
async function replaceMailbox(t, backend, smtpOptions) {
  const { mailConfig } = await startMailbox(t, smtpOptions);
  Object.assign(backend.mailConfig, mailConfig);
}

async function listStatuses(backend) {
  return (await backend.listDeliveries()).map(({ status }) => status);
}

test('only verified and enabled addresses get an alert', async t => {
  const backend = await setUpChannelBackend(t);
  await backend.addVerifiedEmail('verified@example.com');
  const channelId = await backend.addVerifiedEmail('disabled@example.com');
  await backend.callFunction('updateChannel', { channelId, enabled: false });
  await backend.addEmail('unverified@example.com');
  backend.mails.pop();

  await backend.dispatchEvents();

  assert.deepEqual(
    backend.mails.map(mail => mail.to.text),
    ['verified@example.com'],
  );
});

test('a mail is retried when the SMTP server is back', async t => {
  const { addVerifiedEmail, dispatchAfter, dispatchEvents, mailConfig, mails } =
    await setUpChannelBackend(t);
  await addVerifiedEmail();
  const { port } = mailConfig;
  mailConfig.port = await findClosedPort();
  await dispatchEvents();
  mailConfig.port = port;

  await dispatchAfter(MINUTE_MS);

  assert.equal(mails.length, 1);
});

test('a mail is retried after the SMTP login was rejected', async t => {
  const backend = await setUpChannelBackend(t);
  await backend.addVerifiedEmail();
  const { auth } = backend.mailConfig;
  backend.mailConfig.auth = { ...auth, pass: 'wrong' };
  await backend.dispatchEvents();
  backend.mailConfig.auth = auth;

  await backend.dispatchAfter(MINUTE_MS);

  assert.equal(backend.mails.length, 1);
  assert.deepEqual(await listStatuses(backend), ['sent', 'retrying']);
});

test('a rejected recipient is logged as failed without a retry', async t => {
  const backend = await setUpChannelBackend(t);
  await backend.addVerifiedEmail();
  await replaceMailbox(t, backend, createRejectionOptions(550));

  await backend.dispatchEvents();
  await backend.dispatchAfter(HOUR_MS);

  assert.deepEqual(await listStatuses(backend), ['failed']);
});

test('a burst of mail stays within the connection limit of the SMTP server', async t => {
  const backend = await setUpChannelBackend(t, {
    smtpOptions: { maxClients: 10 },
  });
  await backend.queueMails(12);

  await backend.dispatchAlerts();

  assert.equal(backend.mails.length, 12);
});

test('an SMTP server that throttles gets one attempt per connection', async t => {
  const backend = await setUpChannelBackend(t);
  await backend.queueMails(12);
  await replaceMailbox(t, backend, createRejectionOptions(421));

  await backend.dispatchAlerts();

  assert.deepEqual(await listStatuses(backend), Array(5).fill('retrying'));
});

test('a job that a slow SMTP server delays leaves the remaining mail for the next run', async t => {
  const backend = await setUpChannelBackend(t);
  await backend.queueMails(12);
  const { mock } = t.mock.method(
    backend.adapters.mailer,
    'sendMail',
    async () => {
      backend.clock.advance(MINUTE_MS / 4);
      return { failureCause: null };
    },
  );
  await backend.dispatchAlerts();
  const firstRunCount = mock.callCount();
  mock.restore();

  await backend.dispatchAlerts();

  assert.ok(firstRunCount < 12);
  assert.equal(firstRunCount + backend.mails.length, 12);
});
