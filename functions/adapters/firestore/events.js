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

/** Dispatching an event moves its updateTime, but only a read mark changes it. */
function getChangeTime(document) {
  return document.get('read') ? document.updateTime : document.createTime;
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

function markDocumentsRead(transaction, documents) {
  for (const document of documents) {
    if (!document.get('read')) {
      transaction.update(document.ref, addUpdatedAt({ read: true }));
    }
  }
}

export function createEventAdapter(firestore) {
  function selectEvents(installationId, certificateId) {
    const eventsRef = getEventsRef(firestore, installationId);
    return certificateId
      ? eventsRef.where('certificateId', '==', certificateId)
      : eventsRef;
  }

  return {
    listEvents(installationId, { certificateId, syncCursor, pageCursor }) {
      const cursor = decodeCursor(pageCursor ?? syncCursor);
      const query = selectEvents(installationId, certificateId);
      return cursor.changedSinceMicros
        ? listChanges(query, cursor)
        : listHistory(query, cursor);
    },

    async markEventsRead(installationId, eventIds) {
      const eventsRef = getEventsRef(firestore, installationId);
      const references = [...new Set(eventIds)].map(id => eventsRef.doc(id));
      for (const chunk of splitIntoChunks(references, WRITE_CHUNK_SIZE)) {
        await firestore.runTransaction(async transaction => {
          markDocumentsRead(
            transaction,
            await getExistingDocuments(transaction, chunk),
          );
        });
      }
    },

    async markAllEventsRead(
      installationId,
      { createdAtOrBefore, certificateId },
    ) {
      const query = selectEvents(installationId, certificateId)
        .where('read', '==', false)
        .where('createdAt', '<=', createdAtOrBefore)
        .limit(WRITE_CHUNK_SIZE);
      let markedCount;
      do {
        markedCount = await firestore.runTransaction(async transaction => {
          const { docs } = await transaction.get(query);
          markDocumentsRead(transaction, docs);
          return docs.length;
        });
      } while (markedCount === WRITE_CHUNK_SIZE);
    },
  };
}
