import { MINUTE_MS } from '@certleaf/domain';

import { createPendingMessage } from '../../../functions/application/channels/queueMessages.js';
import { createEvent } from './alertEvents.js';
import { RECEIVER_URL, startMailbox, startReceiver } from './channelServers.js';
import { createTestBackend } from './testBackend.js';

export const ADDRESS = 'ops@example.com';

/** Returns the client of a new PRO installation, with its channel actions. */
async function createProClient({ clock, createClient, firestore }, mails) {
  const client = createClient();
  const { callFunction } = client;
  const installationRef = firestore.doc(`installations/${client.uid}`);
  await client.buyProduct('pro');

  const getLastCode = () => mails.at(-1).text.match(/\d{6}/)[0];

  async function addEmail(address = ADDRESS, fields = {}) {
    return (await callFunction('addEmail', { address, ...fields })).channel.id;
  }

  async function addVerifiedEmail(address, fields) {
    const channelId = await addEmail(address, fields);
    await callFunction('verifyEmail', { channelId, code: getLastCode() });
    mails.pop();
    return channelId;
  }

  async function addWebhook(format, { path = format, ...fields } = {}) {
    const url = `${RECEIVER_URL}/${path}`;
    return (await callFunction('addWebhook', { url, format, ...fields }))
      .channel.id;
  }

  function storeEvents(events = [createEvent()]) {
    return client.storeEvents(
      events.map(event => ({ ...event, createdAt: clock.getNowMs() })),
    );
  }

  /** Stores mailCount due messages for a new verified address. */
  async function queueMails(mailCount) {
    const channelId = await addVerifiedEmail();
    const event = createEvent();
    const batch = firestore.batch();
    batch.set(installationRef.collection('events').doc(event.id), event);
    for (let index = 0; index < mailCount; index += 1) {
      const message = createPendingMessage(
        { id: channelId, kind: 'email' },
        [event.id],
        clock.getNowMs(),
      );
      batch.set(
        installationRef.collection('messages').doc(message.id),
        message,
      );
    }
    await batch.commit();
  }

  return {
    ...client,
    installationRef,
    addEmail,
    addVerifiedEmail,
    addWebhook,
    getLastCode,
    listChannels: async () => (await callFunction('listChannels')).channels,
    listDeliveries: async () =>
      (await callFunction('listDeliveries')).deliveries,
    queueMails,
    storeEvents,
  };
}

/** Returns a test backend with a PRO installation, a mailbox and a receiver. */
export async function setUpChannelBackend(t, { smtpOptions, startMs } = {}) {
  const receiver = await startReceiver(t);
  const { mails, mailConfig } = await startMailbox(t, smtpOptions);
  const backend = createTestBackend({
    startMs,
    network: receiver.network,
    getMailConfig: () => mailConfig,
  });
  const client = await createProClient(backend, mails);

  function dispatchAfter(delayMs) {
    backend.clock.advance(delayMs);
    return backend.dispatchAlerts();
  }

  async function dispatchEvents(events) {
    await client.storeEvents(events);
    await dispatchAfter(MINUTE_MS);
  }

  return {
    ...backend,
    ...client,
    mailConfig,
    mails,
    receiver,
    createProClient: () => createProClient(backend, mails),
    dispatchAfter,
    dispatchEvents,
  };
}
