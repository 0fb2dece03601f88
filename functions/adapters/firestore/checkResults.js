import { LIMITS } from '@certleaf/domain';

import { getEventsRef, getSnapshotsRef } from './references.js';
import { addDeleteAt, addUpdatedAt } from './writes.js';

/** writer is a WriteBatch or a Transaction. */
export function writeSnapshotsAndEvents(
  firestore,
  writer,
  installation,
  { snapshots = [], events },
) {
  for (const snapshot of snapshots) {
    writer.set(
      getSnapshotsRef(firestore, installation.id).doc(snapshot.id),
      snapshot,
    );
  }
  for (const event of events) {
    writer.set(
      getEventsRef(firestore, installation.id).doc(event.id),
      addDeleteAt(
        addUpdatedAt({ ...event, dispatchPending: installation.proOwned }),
        event.createdAt + LIMITS.eventRetentionMs,
      ),
    );
  }
}
