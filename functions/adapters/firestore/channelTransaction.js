import { DAY_MS, LIMITS } from '@certleaf/domain';

import { getExistingDocuments, toRecord } from './documents.js';
import {
  getChannelsRef,
  getCodeQuotasRef,
  getDeliveriesRef,
  getEventsRef,
  getInstallationRef,
  getMessagesRef,
} from './references.js';
import { getTransfer } from './transferMarkers.js';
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

    /** Returns those of eventIds that still await dispatch. */
    async filterPendingEventIds(eventIds) {
      const references = eventIds.map(eventId => eventsRef.doc(eventId));
      const documents = await getExistingDocuments(transaction, references);
      return documents
        .filter(document => document.get('dispatchPending'))
        .map(document => document.id);
    },

    /** Keeps updatedAt, so that the app does not sync the event again. */
    clearDispatchPending(eventId) {
      transaction.update(eventsRef.doc(eventId), { dispatchPending: false });
    },

    /** Reads a message, its channel and the installation in one request. */
    async getMessageRecords({ id, channelId }) {
      const documents = await transaction.getAll(
        messagesRef.doc(id),
        channelsRef.doc(channelId),
        getInstallationRef(firestore, installationId),
      );
      const [message, channel, installation] = documents.map(toRecord);
      const isTransferring = getTransfer(documents.at(-1)) !== null;
      return { message, channel, installation, isTransferring };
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
