import { decodeCursor, encodeCursor, getNewestFirstPage } from './cursors.js';
import {
  buildInQueries,
  getExistingDocuments,
  getInstallationId,
  toRecord,
} from './documents.js';
import {
  getCertificatesRef,
  getChannelsRef,
  getDeliveriesRef,
  getEventsRef,
} from './references.js';

const DELIVERY_PAGE_SIZE = 25;

function toRecordWithInstallationId(document) {
  return { ...toRecord(document), installationId: getInstallationId(document) };
}

export function createChannelAdapter(firestore) {
  /** Searches the collections named collectionId of all installations. */
  async function findRecord(collectionId, fieldName, value) {
    const { docs } = await firestore
      .collectionGroup(collectionId)
      .where(fieldName, '==', value)
      .get();
    return docs.map(toRecordWithInstallationId)[0] ?? null;
  }

  /** Omits the records that were deleted. */
  async function getRecords(collectionRef, ids) {
    const references = ids.map(id => collectionRef.doc(id));
    return (await getExistingDocuments(firestore, references)).map(toRecord);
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

    getEvents: (installationId, eventIds) =>
      getRecords(getEventsRef(firestore, installationId), eventIds),

    getCertificates: (installationId, certificateIds) =>
      getRecords(getCertificatesRef(firestore, installationId), certificateIds),

    /** Returns the certificates that serve or have renewed one of sha256s, some of them twice. */
    async listLeafCertificates(installationId, sha256s) {
      const certificatesRef = getCertificatesRef(firestore, installationId);
      const queries = ['sha256', 'previousSha256'].flatMap(fieldName =>
        buildInQueries(certificatesRef, fieldName, sha256s),
      );
      const pages = await Promise.all(queries.map(query => query.get()));
      return pages.flatMap(({ docs }) => docs.map(toRecord));
    },

    findChannelByUnsubscribeToken: token =>
      findRecord('channels', 'unsubscribeToken', token),

    findMessage: messageId => findRecord('messages', 'id', messageId),

    /** Returns the {id, createdAt} of the events that await dispatch. */
    async listPendingEvents(installationId, maxCount) {
      const { docs } = await getEventsRef(firestore, installationId)
        .where('dispatchPending', '==', true)
        .select('id', 'createdAt')
        .limit(maxCount)
        .get();
      return docs.map(document => document.data());
    },

    /** Returns a Map from installation id to each pending event's createdAt. */
    async listPendingEventTimes() {
      const query = firestore
        .collectionGroup('events')
        .where('dispatchPending', '==', true)
        .select('createdAt');
      const timesById = new Map();
      for await (const document of query.stream()) {
        const installationId = getInstallationId(document);
        if (!timesById.has(installationId)) {
          timesById.set(installationId, []);
        }
        timesById.get(installationId).push(document.get('createdAt'));
      }
      return timesById;
    },

    /**
     * Returns the {path, installationId, channelKind, nextAttemptAt} of every
     * message, due or not. An index on nextAttemptAt would limit all messages
     * to 500 writes a second.
     */
    async listMessageSchedule() {
      const query = firestore
        .collectionGroup('messages')
        .select('channelKind', 'nextAttemptAt');
      const messages = [];
      for await (const document of query.stream()) {
        messages.push({
          ...toRecordWithInstallationId(document),
          path: document.ref.path,
        });
      }
      return messages;
    },

    /** Omits the messages that were finished since they were listed. */
    async getMessages(messagePaths) {
      const references = messagePaths.map(path => firestore.doc(path));
      const documents = await getExistingDocuments(firestore, references);
      return documents.map(toRecordWithInstallationId);
    },
  };
}
