import { MINUTE_MS } from '@certleaf/domain';

import { createEvent } from './alertEvents.js';
import { RECEIVER_URL, startMailbox, startReceiver } from './channelServers.js';
import { createTestBackend } from './testBackend.js';

export const ADDRESS = 'ops@example.com';

/** Returns a test backend with a PRO installation, a mailbox and a receiver. */
export async function setUpChannelBackend(t, { smtpOptions, startMs } = {}) {
  const receiver = await startReceiver(t);
  const { mails, mailConfig } = await startMailbox(t, smtpOptions);
  const backend = createTestBackend({
    startMs,
    network: receiver.network,
    getMailConfig: () => mailConfig,
  });
  const { clock, firestore, functions } = backend;
  const client = backend.createClient();
  const { uid, callFunction, buyProduct } = client;
  await buyProduct('pro');

  const getLastCode = () => mails.at(-1).text.match(/\d{6}/)[0];
  const dispatchAlerts = () => functions.dispatchAlerts.run();

  async function addEmail(address = ADDRESS) {
    return (await callFunction('addEmail', { address })).channel.id;
  }

  async function addVerifiedEmail(address) {
    const channelId = await addEmail(address);
    await callFunction('verifyEmail', { channelId, code: getLastCode() });
    mails.pop();
    return channelId;
  }

  async function addWebhook(format, { path = format, secret } = {}) {
    const url = `${RECEIVER_URL}/${path}`;
    return (await callFunction('addWebhook', { url, format, secret })).channel
      .id;
  }

  function storeEvents(events = [createEvent()]) {
    return client.storeEvents(
      events.map(event => ({ ...event, createdAt: clock.getNowMs() })),
    );
  }

  function dispatchAfter(delayMs) {
    clock.advance(delayMs);
    return dispatchAlerts();
  }

  async function dispatchEvents(events) {
    await storeEvents(events);
    await dispatchAfter(MINUTE_MS);
  }

  return {
    ...backend,
    installationRef: firestore.doc(`installations/${uid}`),
    mailConfig,
    mails,
    receiver,
    addEmail,
    addVerifiedEmail,
    addWebhook,
    buyProduct,
    callFunction,
    dispatchAfter,
    dispatchAlerts,
    dispatchEvents,
    getLastCode,
    listChannels: async () => (await callFunction('listChannels')).channels,
    listDeliveries: async () =>
      (await callFunction('listDeliveries')).deliveries,
    storeEvents,
  };
}
