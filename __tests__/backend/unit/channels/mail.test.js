import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findClosedPort } from '../../../../dev/servers/loopbackServer.js';
import { createMailer } from '../../../../functions/adapters/channels/mailer.js';
import { buildAlertMail } from '../../../../functions/application/channels/mail/alertMail.js';
import { createEvent, createMessage } from '../../support/alertEvents.js';
import {
  createRejectionOptions,
  startMailbox,
} from '../../support/channelServers.js';

const UNSUBSCRIBE_URL =
  'https://functions.example.com/unsubscribeEmail?token=1';
const GMAIL_CLIP_BYTE_COUNT = 102_000;

function sendMail(mailConfig) {
  return createMailer(() => mailConfig, 30_000).sendMail({
    id: 'message-1',
    address: 'ops@example.com',
    subject: 'Subject',
    text: 'Text',
  });
}

function createEvents(eventCount) {
  return Array.from({ length: eventCount }, (_, index) =>
    createEvent({
      host: `host-${index}.example.com`,
      label: 'Production shop',
    }),
  );
}

test('the Message-ID follows the id of the message', async t => {
  const { mails, mailConfig } = await startMailbox(t);

  assert.deepEqual(await sendMail(mailConfig), { failureCause: null });
  assert.equal(mails[0].messageId, '<message-1@certleaf.example>');
});

test('nothing is sent to a server without STARTTLS', async t => {
  const { mails, mailConfig } = await startMailbox(t, {
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
  });

  assert.equal((await sendMail(mailConfig)).failureCause, 'mailUnavailable');
  assert.deepEqual(mails, []);
});

test('nothing is sent to a server with an untrusted certificate', async t => {
  const { mails, mailConfig } = await startMailbox(t);
  t.mock.method(console, 'warn', () => {});

  const result = await sendMail({
    ...mailConfig,
    tls: { servername: mailConfig.tls.servername },
  });

  assert.equal(result.failureCause, 'mailUnavailable');
  assert.deepEqual(mails, []);
});

for (const [responseCode, expectedCause, expectedIsPermanent] of [
  [550, 'addressRejected', true],
  [451, 'mailDeferred', false],
]) {
  test(`SMTP ${responseCode} for the recipient has the cause ${expectedCause}`, async t => {
    const { mailConfig } = await startMailbox(
      t,
      createRejectionOptions(responseCode),
    );

    const { failureCause, providerCode, isPermanent } =
      await sendMail(mailConfig);

    assert.equal(failureCause, expectedCause);
    assert.equal(providerCode, responseCode);
    assert.equal(isPermanent, expectedIsPermanent);
  });
}

test('an unreachable server is a temporary failure', async t => {
  const { mailConfig } = await startMailbox(t);

  const result = await sendMail({
    ...mailConfig,
    port: await findClosedPort(),
  });

  assert.equal(result.isPermanent, false);
});

test('the subject names the first event and counts the rest', () => {
  const { subject } = buildAlertMail(
    createMessage(createEvents(4)),
    UNSUBSCRIBE_URL,
  );

  assert.equal(
    subject,
    'Certleaf: host-0.example.com: Expires in 7 days (Production shop) (+3 more)',
  );
});

test('hosts that share a certificate share one heading and hint', () => {
  const { html } = buildAlertMail(
    createMessage(createEvents(40)),
    UNSUBSCRIBE_URL,
  );

  assert.equal(html.match(/Expires in 7 days, on Jan 16, 2027/g).length, 1);
  assert.equal(html.match(/What to do/g).length, 1);
});

test('the HTML for 628 hosts on one certificate is not clipped by Gmail', () => {
  const { html } = buildAlertMail(
    createMessage(createEvents(628)),
    UNSUBSCRIBE_URL,
  );

  assert.ok(Buffer.byteLength(html) < GMAIL_CLIP_BYTE_COUNT);
});
