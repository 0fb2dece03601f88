import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startHttpServer } from '../../../../dev/servers/loopbackServer.js';
import { setUpChannelBackend } from '../../support/channelBackend.js';

const ONE_CLICK_REQUEST = {
  method: 'POST',
  body: new URLSearchParams('List-Unsubscribe=One-Click'),
};

/** Sends an alert mail, and serves the function behind its List-Unsubscribe. */
async function receiveAlertMail(t) {
  const backend = await setUpChannelBackend(t);
  const channelId = await backend.addVerifiedEmail();
  await backend.dispatchEvents();
  const mail = backend.mails.pop();
  const { url: origin, stop } = await startHttpServer(
    backend.functions.unsubscribeEmail,
  );
  t.after(stop);
  const { search } = new URL(mail.headers.get('list').unsubscribe.url);
  return {
    ...backend,
    channelId,
    mail,
    origin,
    url: `${origin}/${search}`,
    isEnabled: async () => (await backend.listChannels())[0].enabled,
  };
}

test('an alert mail offers one-click unsubscribe', async t => {
  const { mail } = await receiveAlertMail(t);

  assert.ok(
    mail.headerLines.some(
      ({ line }) =>
        line === 'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ),
  );
});

test('a GET asks for confirmation and changes nothing', async t => {
  const { isEnabled, url } = await receiveAlertMail(t);

  const response = await fetch(url);

  assert.match(await response.text(), /<form method="post">/);
  assert.equal(await isEnabled(), true);
});

test('after a POST, the address gets no more alerts', async t => {
  const { dispatchEvents, isEnabled, mails, url } = await receiveAlertMail(t);

  await fetch(url, ONE_CLICK_REQUEST);
  await dispatchEvents();

  assert.equal(await isEnabled(), false);
  assert.deepEqual(mails, []);
});

for (const [description, search] of [
  ['a missing', ''],
  ['a malformed', '?token=1'],
  ['an unknown', `?token=${'0'.repeat(64)}`],
]) {
  test(`${description} token changes nothing`, async t => {
    const { isEnabled, origin } = await receiveAlertMail(t);

    const response = await fetch(`${origin}/${search}`, ONE_CLICK_REQUEST);

    assert.equal(response.status, 404);
    assert.equal(await isEnabled(), true);
  });
}

test('the token of a replaced address does not disable the new one', async t => {
  const { callFunction, channelId, isEnabled, url } = await receiveAlertMail(t);
  await callFunction('changeEmailAddress', {
    channelId,
    address: 'new@example.com',
  });

  await fetch(url, ONE_CLICK_REQUEST);

  assert.equal(await isEnabled(), true);
});

/** Returns the url of an earlier mail, and a new phone for its installation. */
async function setUpNewPhone(t) {
  const backend = await receiveAlertMail(t);
  const request = await backend.callFunction('createRecoveryCode');
  const { callFunction } = backend.createClient();
  return {
    ...backend,
    runTransfer: () => callFunction('transferInstallation', request),
    isEnabled: async () =>
      (await callFunction('listChannels')).channels[0].enabled,
  };
}

test('the link in a mail from before a transfer unsubscribes', async t => {
  const { url, runTransfer, isEnabled } = await setUpNewPhone(t);
  await runTransfer();

  await fetch(url, ONE_CLICK_REQUEST);

  assert.equal(await isEnabled(), false);
});

test('a link unsubscribes when a transfer follows the lookup of its token', async t => {
  const { adapters, url, runTransfer, isEnabled } = await setUpNewPhone(t);
  t.mock.method(
    adapters.channels,
    'findChannelByUnsubscribeToken',
    token =>
      adapters.channels
        .findChannelByUnsubscribeToken(token)
        .finally(runTransfer),
    { times: 1 },
  );

  await fetch(url, ONE_CLICK_REQUEST);

  assert.equal(await isEnabled(), false);
});
