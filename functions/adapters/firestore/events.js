import { FieldPath } from 'firebase-admin/firestore';

import {
  decodeCursor,
  encodeCursor,
  getNewestFirstPage,
  selectChanges,
  toMicros,
  toTimestamp,
} from './cursors.js';
import {
  getExistingDocuments,
  splitIntoChunks,
  toRecord,
} from './documents.js';
import { getEventsRef } from './references.js';
import { addUpdatedAt, WRITE_CHUNK_SIZE } from './writes.js';

const HISTORY_PAGE_SIZE = 100;
const SYNC_PAGE_SIZE = 500;
const MAX_NOTIFIED_DEVICE_COUNT = 10;

async function listHistory(eventsQuery, cursor) {
  const { records, readTime, nextStartAfter } = await getNewestFirstPage(
    eventsQuery,
    {
      timeField: 'createdAt',
      pageSize: HISTORY_PAGE_SIZE,
      startAfter: cursor.startAfter,
    },
  );
  const firstReadMicros = cursor.firstReadMicros ?? toMicros(readTime);
  return {
    events: records,
    syncCursor: encodeCursor({ changedSinceMicros: firstReadMicros }),
    pageCursor:
      nextStartAfter &&
      encodeCursor({ firstReadMicros, startAfter: nextStartAfter }),
  };
}

/** Dispatching an event moves its updateTime, but only read and notifiedDeviceIds change it. */
function getChangeTime(document) {
  return document.get('read') || document.get('notifiedDeviceIds')?.length > 0
    ? document.updateTime
    : document.createTime;
}

/**
 * Pages run from the oldest change to the newest. After a full page, both
 * cursors continue the listing, so a caller loses nothing by following either.
 */
async function listChanges(eventsQuery, cursor) {
  const { changedSinceMicros, startAfter } = cursor;
  let query = selectChanges(eventsQuery, changedSinceMicros)
    .orderBy(FieldPath.documentId())
    .limit(SYNC_PAGE_SIZE);
  if (startAfter) {
    const [updatedAtMicros, eventId] = startAfter;
    query = query.startAfter(toTimestamp(updatedAtMicros), eventId);
  }
  const page = await query.get();

  const firstReadMicros = cursor.firstReadMicros ?? toMicros(page.readTime);
  const lastDocument = page.docs[SYNC_PAGE_SIZE - 1];
  const pageCursor = lastDocument
    ? encodeCursor({
        changedSinceMicros,
        firstReadMicros,
        startAfter: [toMicros(lastDocument.get('updatedAt')), lastDocument.id],
      })
    : null;
  return {
    events: page.docs
      .filter(
        document => toMicros(getChangeTime(document)) > changedSinceMicros,
      )
      .map(toRecord)
      .sort((left, right) => right.createdAt - left.createdAt),
    syncCursor:
      pageCursor ?? encodeCursor({ changedSinceMicros: firstReadMicros }),
    pageCursor,
  };
}

function selectUnread(eventsQuery) {
  return eventsQuery.where('read', '==', false).orderBy('createdAt');
}

async function countUnread(eventsQuery) {
  const aggregate = await selectUnread(eventsQuery).count().get();
  return aggregate.data().count;
}

function markDocumentsRead(transaction, documents) {
  for (const document of documents) {
    if (!document.get('read')) {
      transaction.update(document.ref, addUpdatedAt({ read: true }));
    }
  }
}

function markDocumentsNotified(transaction, documents, deviceId) {
  for (const document of documents) {
    const notifiedDeviceIds = [
      ...new Set([...toRecord(document).notifiedDeviceIds, deviceId]),
    ].slice(-MAX_NOTIFIED_DEVICE_COUNT);
    transaction.update(document.ref, addUpdatedAt({ notifiedDeviceIds }));
  }
}

export function createEventAdapter(firestore) {
  function selectEvents(installationId, certificateId) {
    const eventsRef = getEventsRef(firestore, installationId);
    return certificateId
      ? eventsRef.where('certificateId', '==', certificateId)
      : eventsRef;
  }

  /** Calls updateDocuments(transaction, documents) for those of eventIds that exist. */
  async function updateEvents(installationId, eventIds, updateDocuments) {
    const eventsRef = getEventsRef(firestore, installationId);
    const references = [...new Set(eventIds)].map(id => eventsRef.doc(id));
    for (const chunk of splitIntoChunks(references, WRITE_CHUNK_SIZE)) {
      await firestore.runTransaction(async transaction => {
        const documents = await getExistingDocuments(transaction, chunk);
        updateDocuments(transaction, documents);
      });
    }
  }

  return {
    async listEvents(
      installationId,
      { certificateId, syncCursor, pageCursor },
    ) {
      const cursor = decodeCursor(pageCursor ?? syncCursor);
      const query = selectEvents(installationId, certificateId);
      const isSync = cursor.changedSinceMicros !== undefined;
      const page = isSync
        ? await listChanges(query, cursor)
        : await listHistory(query, cursor);
      // The count costs a read, and is unchanged after a sync with no events.
      const isIdleSync = isSync && page.events.length === 0;
      return {
        ...page,
        unreadCount: isIdleSync ? null : await countUnread(query),
      };
    },

    markEventsRead: (installationId, eventIds) =>
      updateEvents(installationId, eventIds, markDocumentsRead),

    markEventsNotified: (installationId, { eventIds, deviceId }) =>
      updateEvents(installationId, eventIds, (transaction, documents) =>
        markDocumentsNotified(transaction, documents, deviceId),
      ),

    /** Marks the events up to createdAtOrBefore, or committed up to syncCursor. */
    async markAllEventsRead(
      installationId,
      { createdAtOrBefore = Infinity, syncCursor, certificateId },
    ) {
      const { changedSinceMicros } = decodeCursor(syncCursor);
      const isWithinCursor = document =>
        !syncCursor || toMicros(document.createTime) <= changedSinceMicros;
      const query = selectUnread(selectEvents(installationId, certificateId))
        .where('createdAt', '<=', createdAtOrBefore)
        .limit(WRITE_CHUNK_SIZE);

      let lastDocument = null;
      do {
        const pageQuery = lastDocument ? query.startAfter(lastDocument) : query;
        lastDocument = await firestore.runTransaction(async transaction => {
          const { docs } = await transaction.get(pageQuery);
          markDocumentsRead(transaction, docs.filter(isWithinCursor));
          return docs[WRITE_CHUNK_SIZE - 1];
        });
      } while (lastDocument);
    },
  };
}
