import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@certleaf/domain';
import { compare } from 'bcryptjs';

import { findClosedPort } from '../../../../dev/servers/loopbackServer.js';
import { ADDRESS, setUpChannelBackend } from '../../support/channelBackend.js';
import { createRejectionOptions } from '../../support/channelServers.js';

async function setUpUnverifiedEmail(t) {
  const backend = await setUpChannelBackend(t);
  const channelId = await backend.addEmail();
  const code = backend.getLastCode();

  return {
    ...backend,
    channelId,
    code,
    wrongCode: code === '000000' ? '000001' : '000000',
    verifyCode: enteredCode =>
      backend.callFunction('verifyEmail', { channelId, code: enteredCode }),
    sendCode: () => backend.callFunction('sendVerificationCode', { channelId }),
  };
}

test('the mailed code verifies the address', async t => {
  const { code, verifyCode } = await setUpUnverifiedEmail(t);

  assert.equal((await verifyCode(code)).channel.verified, true);
});

test('a repeated verifyEmail answers as before', async t => {
  const { code, verifyCode } = await setUpUnverifiedEmail(t);
  const response = await verifyCode(code);

  assert.deepEqual(await verifyCode(code), response);
});

test('the code is stored as a bcrypt hash', async t => {
  const { channelId, code, installationRef } = await setUpUnverifiedEmail(t);

  const document = await installationRef
    .collection('channels')
    .doc(channelId)
    .get();

  assert.ok(await compare(code, document.get('verifyCodeHash')));
  assert.ok(!Object.values(document.data()).includes(code));
});

test('after five wrong codes, even the right code is rejected', async t => {
  const { code, verifyCode, wrongCode } = await setUpUnverifiedEmail(t);

  for (const remainingAttemptCount of [4, 3, 2, 1, 0]) {
    await assert.rejects(verifyCode(wrongCode), {
      details: { reason: 'wrongCode', remainingAttemptCount },
    });
  }

  await assert.rejects(verifyCode(code), { reason: 'attemptLimit' });
});

test('of concurrent guesses, only one gets the last attempt', async t => {
  const { verifyCode, wrongCode } = await setUpUnverifiedEmail(t);
  const guessCode = () => verifyCode(wrongCode).catch(error => error.reason);
  for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) {
    await guessCode();
  }

  const reasons = await Promise.all([guessCode(), guessCode(), guessCode()]);

  assert.deepEqual(reasons.toSorted(), [
    'attemptLimit',
    'attemptLimit',
    'wrongCode',
  ]);
});

test('a code expires after 15 minutes', async t => {
  const { clock, code, verifyCode } = await setUpUnverifiedEmail(t);

  clock.advance(15 * MINUTE_MS);

  await assert.rejects(verifyCode(code), { reason: 'codeExpired' });
});

test('a new code works after the previous one has expired', async t => {
  const { clock, getLastCode, sendCode, verifyCode } =
    await setUpUnverifiedEmail(t);
  clock.advance(15 * MINUTE_MS);

  await sendCode();

  assert.equal((await verifyCode(getLastCode())).channel.verified, true);
});

test('a new code within 60 seconds is rejected', async t => {
  const { clock, mails, sendCode } = await setUpUnverifiedEmail(t);

  clock.advance(MINUTE_MS - 1);

  await assert.rejects(sendCode(), { reason: 'codeTooSoon' });
  assert.equal(mails.length, 1);
});

test('concurrent requests for a new code send one', async t => {
  const { clock, mails, sendCode } = await setUpUnverifiedEmail(t);
  clock.advance(MINUTE_MS);

  await Promise.allSettled([sendCode(), sendCode(), sendCode()]);

  assert.equal(mails.length, 2);
});

test('removing and adding the address again does not skip the 60 seconds', async t => {
  const { addEmail, callFunction, channelId } = await setUpUnverifiedEmail(t);

  await callFunction('deleteChannel', { channelId });

  await assert.rejects(addEmail(), { reason: 'codeTooSoon' });
});

test('after ten codes in a day', async t => {
  const backend = await setUpUnverifiedEmail(t);
  for (let codeCount = 1; codeCount < 10; codeCount += 1) {
    backend.clock.advance(MINUTE_MS);
    await backend.sendCode();
  }
  backend.clock.advance(MINUTE_MS);
  const expectedError = { reason: 'codeLimit' };

  await t.test('the installation gets none for another address', async () => {
    await assert.rejects(backend.addEmail('other@example.com'), expectedError);
  });

  await t.test('the mailbox gets none from another installation', async () => {
    const { buyProduct, callFunction } = backend.createClient();
    await buyProduct('pro');

    for (const address of [ADDRESS, 'ops+tag@example.com']) {
      await assert.rejects(
        callFunction('addEmail', { address }),
        expectedError,
      );
    }
  });

  await t.test('deleting the cloud data does not reset the limit', async () => {
    await backend.callFunction('deleteCloudData');
    await backend.buyProduct('pro');

    await assert.rejects(backend.addEmail('other@example.com'), expectedError);
  });

  await t.test('a code is sent again a day later', async () => {
    backend.clock.advance(DAY_MS);

    await backend.addEmail('other@example.com');

    assert.equal(backend.mails.length, 11);
  });
});

test('an address that the mail server rejects is not saved', async t => {
  const { addEmail, listChannels } = await setUpChannelBackend(t, {
    smtpOptions: createRejectionOptions(550),
  });

  await assert.rejects(addEmail(), {
    details: { reason: 'codeNotSent', failureCause: 'addressRejected' },
  });
  assert.deepEqual(await listChannels(), []);
});

test('a code that could not be sent counts against no limit', async t => {
  const { addEmail, mailConfig, mails } = await setUpChannelBackend(t);
  const { port } = mailConfig;
  mailConfig.port = await findClosedPort();
  await assert.rejects(addEmail(), { reason: 'codeNotSent' });
  mailConfig.port = port;

  await addEmail();

  assert.equal(mails.length, 1);
});

test('a changed address has to be verified again', async t => {
  const { addVerifiedEmail, callFunction, mails } =
    await setUpChannelBackend(t);
  const channelId = await addVerifiedEmail();

  const { channel } = await callFunction('changeEmailAddress', {
    channelId,
    address: 'new@example.com',
  });

  assert.equal(channel.verified, false);
  assert.equal(mails[0].to.text, 'new@example.com');
});
