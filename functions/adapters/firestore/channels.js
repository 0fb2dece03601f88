import { decodeCursor, encodeCursor, getNewestFirstPage } from './cursors.js';
import {
  getExistingDocuments,
  getInstallationId,
  toRecord,
} from './documents.js';
import {
  getChannelsRef,
  getDeliveriesRef,
  getEventsRef,
} from './references.js';

const DELIVERY_PAGE_SIZE = 25;

export function createChannelAdapter(firestore) {
  async function queryAllInstallations(query) {
    const { docs } = await query.get();
    return docs.map(document => ({
      ...toRecord(document),
      installationId: getInstallationId(document),
    }));
  }

  return {
    async listChannels(installationId) {
      const { docs } = await getChannelsRef(firestore, installationId)
        .orderBy('createdAt')
        .get();
      return docs.map(toRecord);
    },

    async listDeliveries(installationId, { sinceMs, pageCursor }) {
      const { records, nextStartAfter } = await getNewestFirstPage(
        getDeliveriesRef(firestore, installationId).where('at', '>', sinceMs),
        {
          timeField: 'at',
          pageSize: DELIVERY_PAGE_SIZE,
          startAfter: decodeCursor(pageCursor).startAfter,
        },
      );
      return {
        deliveries: records,
        pageCursor:
          nextStartAfter && encodeCursor({ startAfter: nextStartAfter }),
      };
    },

    /** Omits the events that were deleted with their certificate. */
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

    /** Returns {installationId, createdAt} of events that await dispatch. */
    listPendingEvents(maxCount) {
      return queryAllInstallations(
        firestore
          .collectionGroup('events')
          .where('dispatchPending', '==', true)
          .select('createdAt')
          .limit(maxCount),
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
