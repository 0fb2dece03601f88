import { Timestamp } from 'firebase-admin/firestore';

import { FIELDS_BY_PATH, listReleasedDocuments } from './releasedDocuments.js';
import { createTestBackend } from './testBackend.js';

const TIMESTAMP_FIELD_NAMES = ['updatedAt', 'deleteAt'];

/** The time at which the fixture was written. */
export const FIXTURE_TIME_MS = Date.parse('2027-01-10T11:50:00Z');

function restoreTimestamps(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([fieldName, value]) => [
      fieldName,
      TIMESTAMP_FIELD_NAMES.includes(fieldName)
        ? Timestamp.fromMillis(value)
        : value,
    ]),
  );
}

/** Returns a backend with the data of release 1.0.0, and its owner's client. */
export async function setUpReleasedBackend(parts) {
  const backend = createTestBackend({ startMs: FIXTURE_TIME_MS, ...parts });
  const batch = backend.firestore.batch();
  for (const [path, fields] of Object.entries(FIELDS_BY_PATH)) {
    batch.set(backend.firestore.doc(path), restoreTimestamps(fields));
  }
  await batch.commit();

  const [installation] = listReleasedDocuments('installations');
  return { backend, client: backend.createClient(installation.id) };
}
