import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  findClosedPort,
  startLoopbackServer,
} from '../../../../dev/servers/loopbackServer.js';
import { createMailer } from '../../../../functions/adapters/channels/mailer.js';
import {
  createRejectionOptions,
  startMailbox,
} from '../../support/channelServers.js';

function sendMail(mailConfig, timeoutMs = 30_000) {
  return createMailer(() => mailConfig, timeoutMs).sendMail({
    id: 'message-1',
    address: 'ops@example.com',
    subject: 'Subject',
    text: 'Text',
  });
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
