import { getCheckJobsRef } from '../../functions/adapters/firestore/references.js';

/** Returns the documents of the jobs whose state is one of states. */
export async function listJobDocuments(firestore, states) {
  const { docs } = await getCheckJobsRef(firestore)
    .where('state', 'in', states)
    .get();
  return docs;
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
