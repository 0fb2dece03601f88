import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  findClosedPort,
  startLoopbackServer,
} from '../../../../dev/servers/loopbackServer.js';
import { createMailer } from '../../../../functions/adapters/channels/mailer.js';
import { buildAlertMail } from '../../../../functions/application/channels/mail/alertMail.js';
import {
  createEvent,
  createMessage,
  createSharedEvents,
} from '../../support/alertEvents.js';
import {
  createRejectionOptions,
  startMailbox,
} from '../../support/channelServers.js';

const UNSUBSCRIBE_URL =
  'https://functions.example.com/unsubscribeEmail?token=1';
const GMAIL_CLIP_BYTE_COUNT = 102_000;

function sendMail(mailConfig, timeoutMs = 30_000) {
  return createMailer(() => mailConfig, timeoutMs).sendMail({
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

  const failure = await sendMail({
    ...mailConfig,
    tls: { servername: mailConfig.tls.servername },
  });

  assert.equal(failure.failureCause, 'mailUnavailable');
  assert.deepEqual(mails, []);
});

for (const [hookName, responseCode, text, expectedCause] of [
  ['onRcptTo', 550, 'No such user', 'addressRejected'],
  [
    'onRcptTo',
    550,
    '5.1.1 User unknown in relay recipient table',
    'addressRejected',
  ],
  ['onRcptTo', 451, 'Greylisted', 'mailDeferred'],
  ['onRcptTo', 530, 'Authentication required', 'mailUnavailable'],
  ['onRcptTo', 550, 'relay not permitted', 'mailUnavailable'],
  ['onRcptTo', 550, '5.4.5 Daily quota exceeded', 'mailUnavailable'],
  ['onRcptTo', 553, '5.7.1 Not owned by user', 'mailUnavailable'],
  ['onConnect', 554, 'No service', 'mailUnavailable'],
  ['onAuth', 535, 'Invalid login', 'mailUnavailable'],
  ['onMailFrom', 550, 'Domain not verified', 'mailUnavailable'],
  ['onData', 554, 'Account suspended', 'mailUnavailable'],
]) {
  const expectedIsPermanent = expectedCause === 'addressRejected';

  test(`${hookName} "${responseCode} ${text}" is a ${expectedIsPermanent ? 'permanent' : 'temporary'} ${expectedCause}`, async t => {
    const { mailConfig } = await startMailbox(
      t,
      createRejectionOptions(responseCode, { hookName, text }),
    );

    const { failureCause, providerCode, isPermanent } =
      await sendMail(mailConfig);

    assert.deepEqual(
      [failureCause, providerCode, isPermanent],
      [expectedCause, responseCode, expectedIsPermanent],
    );
  });
}

for (const [hookName, responseCode, expectedIsThrottled] of [
  ['onConnect', 421, true],
  ['onRcptTo', 421, true],
  ['onData', 454, true],
  ['onRcptTo', 451, false],
]) {
  test(`${hookName} ${responseCode} has isThrottled ${expectedIsThrottled}`, async t => {
    const { mailConfig } = await startMailbox(
      t,
      createRejectionOptions(responseCode, { hookName }),
    );

    assert.equal((await sendMail(mailConfig)).isThrottled, expectedIsThrottled);
  });
}

test('a reply that never ends is a temporary failure', async t => {
  const { mailConfig } = await startMailbox(t);
  const { port, stop } = await startLoopbackServer(socket => {
    socket.write('220 smtp.example.com\r\n');
    const timer = setInterval(() => socket.write('250-HELP\r\n'), 10);
    socket.on('close', () => clearInterval(timer));
  });
  t.after(stop);

  const { failureCause, isPermanent } = await sendMail(
    { ...mailConfig, port },
    200,
  );

  assert.deepEqual([failureCause, isPermanent], ['mailUnavailable', false]);
});

test('an unreachable server is a temporary failure', async t => {
  const { mailConfig } = await startMailbox(t);

  const failure = await sendMail({
    ...mailConfig,
    port: await findClosedPort(),
  });

  assert.equal(failure.isPermanent, false);
});

test('the subject names a port other than 443', () => {
  const [event] = createEvents(1);

  const { subject } = buildAlertMail(
    createMessage([{ ...event, port: 8443 }]),
    UNSUBSCRIBE_URL,
  );

  assert.match(subject, /^Certleaf: host-0\.example\.com:8443: /);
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

test('certificates with one expiry share one heading and hint', () => {
  const { html } = buildAlertMail(
    createMessage(createEvents(40)),
    UNSUBSCRIBE_URL,
  );

  assert.equal(html.match(/Expires in 7 days, on Jan 16, 2027/g).length, 1);
  assert.equal(html.match(/What to do/g).length, 1);
});

test('the HTML for 628 certificates is not clipped by Gmail', () => {
  const { html } = buildAlertMail(
    createMessage(createEvents(628)),
    UNSUBSCRIBE_URL,
  );

  assert.ok(Buffer.byteLength(html) < GMAIL_CLIP_BYTE_COUNT);
});

test('the hosts of one certificate are one paragraph, with the hints that differ', () => {
  const events = createSharedEvents(3, { hint: 'Renew it.' });
  events[1] = { ...events[1], label: 'Shop', hint: 'Reload 203.0.113.7.' };

  const { text } = buildAlertMail(createMessage(events), UNSUBSCRIBE_URL);

  assert.deepEqual(text.split('\n\n')[1].split('\n'), [
    '*.example.com expires in 7 days, 3 hosts',
    '- host-0.example.com:443',
    '- host-1.example.com:443 (Shop): Reload 203.0.113.7.',
    '- host-2.example.com:443',
    'What to do: Renew it.',
  ]);
});
