import { DAY_MS, LIMITS } from '@certleaf/domain';

import { toRecord } from './documents.js';
import {
  getChannelsRef,
  getCodeQuotasRef,
  getDeliveriesRef,
  getEventsRef,
  getMessagesRef,
} from './references.js';
import { addDeleteAt } from './writes.js';

/** Returns the email and webhook operations of an installation's transaction. */
export function createChannelTransaction(
  firestore,
  transaction,
  installationId,
) {
  const channelsRef = getChannelsRef(firestore, installationId);
  const deliveriesRef = getDeliveriesRef(firestore, installationId);
  const eventsRef = getEventsRef(firestore, installationId);
  const messagesRef = getMessagesRef(firestore, installationId);
  const codeQuotasRef = getCodeQuotasRef(firestore);

  async function getRecord(reference) {
    return toRecord(await transaction.get(reference));
  }

  return {
    getChannel: channelId => getRecord(channelsRef.doc(channelId)),

    async listChannels() {
      const { docs } = await transaction.get(channelsRef);
      return docs.map(toRecord);
    },

    setChannel(channel) {
      transaction.set(channelsRef.doc(channel.id), channel);
    },

    deleteChannel(channelId) {
      transaction.delete(channelsRef.doc(channelId));
    },

    async getIssuedCodes(quotaId) {
      const quota = await getRecord(codeQuotasRef.doc(quotaId));
      return quota?.issuedCodes ?? [];
    },

    setIssuedCodes(quotaId, issuedCodes, nowMs) {
      transaction.set(
        codeQuotasRef.doc(quotaId),
        addDeleteAt({ issuedCodes }, nowMs + DAY_MS),
      );
    },

    /** Returns the {id, createdAt} of the events that await dispatch. */
    async listPendingEvents(maxCount) {
      const { docs } = await transaction.get(
        eventsRef
          .where('dispatchPending', '==', true)
          .select('id', 'createdAt')
          .limit(maxCount),
      );
      return docs.map(document => document.data());
    },

    /** Keeps updatedAt, so that the app does not sync the event again. */
    clearDispatchPending(eventId) {
      transaction.update(eventsRef.doc(eventId), { dispatchPending: false });
    },

    getMessage: messageId => getRecord(messagesRef.doc(messageId)),

    setMessage(message) {
      transaction.set(
        messagesRef.doc(message.id),
        addDeleteAt(message, message.createdAt + LIMITS.jobRetentionMs),
      );
    },

    deleteMessage(messageId) {
      transaction.delete(messagesRef.doc(messageId));
    },

    getDelivery: deliveryId => getRecord(deliveriesRef.doc(deliveryId)),

    setDelivery(delivery) {
      transaction.set(
        deliveriesRef.doc(delivery.id),
        addDeleteAt(delivery, delivery.at + LIMITS.deliveryRetentionMs),
      );
    },
  };
}
