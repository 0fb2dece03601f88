import { getJobsRef } from '../../functions/adapters/firestore/references.js';
import { JOBS } from '../../functions/application/jobs.js';

/** Returns the documents of the jobs, of any kind, whose state is in states. */
export async function listJobDocuments(firestore, states) {
  const querySnapshots = await Promise.all(
    Object.values(JOBS).map(({ kind }) =>
      getJobsRef(firestore, kind).where('state', 'in', states).get(),
    ),
  );
  return querySnapshots.flatMap(({ docs }) => docs);
}

/** An imported job fires no trigger, so each is replaced by a new document. */
export async function restartUnfinishedJobs(firestore) {
  const batch = firestore.batch();
  for (const document of await listJobDocuments(firestore, [
    'queued',
    'failed',
  ])) {
    batch.delete(document.ref);
    batch.create(document.ref.parent.doc(), document.data());
  }
  await batch.commit();
}
