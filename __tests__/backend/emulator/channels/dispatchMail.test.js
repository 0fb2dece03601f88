import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@certleaf/domain';

import { findClosedPort } from '../../../../dev/servers/loopbackServer.js';
import { queueMessages } from '../../../../functions/application/channels/queueMessages.js';
import { setUpChannelBackend } from '../../support/channelBackend.js';

/** Queues mailCount separate messages to one address. */
async function setUpQueuedMails(t, mailCount, smtpOptions) {
  const backend = await setUpChannelBackend(t, { smtpOptions });
  await backend.addVerifiedEmail();
  for (let index = 0; index < mailCount; index += 1) {
    await backend.storeEvents();
    await queueMessages(backend.adapters, backend.installationRef.id);
  }
  return backend;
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

test('a permanent SMTP failure is logged as failed without a retry', async t => {
  const backend = await setUpChannelBackend(t);
  await backend.addVerifiedEmail();
  backend.mailConfig.auth = { user: 'certleaf', pass: 'wrong' };

  await backend.dispatchEvents();
  await backend.dispatchAfter(HOUR_MS);

  const deliveries = await backend.listDeliveries();
  assert.deepEqual(
    deliveries.map(({ status }) => status),
    ['failed'],
  );
});

test('a burst of mail stays within the connection limit of the SMTP server', async t => {
  const { dispatchAlerts, mails } = await setUpQueuedMails(t, 12, {
    maxClients: 10,
  });

  await dispatchAlerts();

  assert.equal(mails.length, 12);
});

test('a run that a slow SMTP server delays leaves the remaining mail queued', async t => {
  const { adapters, clock, dispatchAlerts } = await setUpQueuedMails(t, 6);
  t.mock.method(adapters.mailer, 'sendMail', async () => {
    clock.advance(MINUTE_MS);
    return { failureCause: null };
  });

  await dispatchAlerts();

  const messages = await adapters.channels.listDueMessages(clock.getNowMs(), 6);
  assert.equal(messages.length, 1);
});
