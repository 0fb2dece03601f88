import { FieldPath } from 'firebase-admin/firestore';

import { decodeCursor, encodeCursor } from '../firestore/cursors.js';
import { getExistingDocuments, toRecord } from '../firestore/documents.js';
import { getEventsRef } from '../firestore/references.js';
import { createChannelTransaction } from './channelTransaction.js';
import { getChannelsRef, getDeliveriesRef } from './references.js';

const DELIVERY_PAGE_SIZE = 25;

function getInstallationId(document) {
  return document.ref.parent.parent.id;
}

export function createChannelStore(firestore) {
  async function queryAllInstallations(query) {
    const { docs } = await query.get();
    return docs.map(document => ({
      ...toRecord(document),
      installationId: getInstallationId(document),
    }));
  }

  return {
    /** callback may run more than once, and must read before it writes. */
    runTransaction(installationId, callback) {
      return firestore.runTransaction(transaction =>
        callback(
          createChannelTransaction(firestore, transaction, installationId),
        ),
      );
    },

    async listChannels(installationId) {
      const { docs } = await getChannelsRef(firestore, installationId)
        .orderBy('createdAt')
        .get();
      return docs.map(toRecord);
    },

    async listDeliveries(installationId, { sinceMs, pageCursor }) {
      const { startAfter } = decodeCursor(pageCursor);
      const query = getDeliveriesRef(firestore, installationId)
        .where('at', '>', sinceMs)
        .orderBy('at', 'desc')
        .orderBy(FieldPath.documentId(), 'desc')
        .limit(DELIVERY_PAGE_SIZE + 1);
      const { docs } = await (
        startAfter ? query.startAfter(...startAfter) : query
      ).get();

      const deliveries = docs.slice(0, DELIVERY_PAGE_SIZE).map(toRecord);
      const lastDelivery = deliveries.at(-1);
      return {
        deliveries,
        pageCursor:
          docs.length > DELIVERY_PAGE_SIZE
            ? encodeCursor({ startAfter: [lastDelivery.at, lastDelivery.id] })
            : null,
      };
    },

    /** Leaves out the events that were deleted with their certificate. */
    async getEvents(installationId, eventIds) {
      const eventsRef = getEventsRef(firestore, installationId);
      const references = eventIds.map(eventId => eventsRef.doc(eventId));
      const documents = await getExistingDocuments(firestore, references);
      return documents.map(toRecord);
    },

    async findChannelByUnsubscribeToken(token) {
      const [channel] = await queryAllInstallations(
        firestore
          .collectionGroup('channels')
          .where('unsubscribeToken', '==', token),
      );
      return channel ?? null;
    },

    /** Returns {installationId, createdAt} of each event that awaits dispatch. */
    listPendingEvents() {
      return queryAllInstallations(
        firestore
          .collectionGroup('events')
          .where('dispatchPending', '==', true)
          .select('createdAt'),
      );
    },

    listDueMessages(dueAtMs, maxCount) {
      return queryAllInstallations(
        firestore
          .collectionGroup('messages')
          .where('nextAttemptAt', '<=', dueAtMs)
          .orderBy('nextAttemptAt')
          .limit(maxCount),
      );
    },
  };
}
