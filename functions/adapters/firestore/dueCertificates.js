import pMap from 'p-map';

import { addCheckShard, CHECK_SHARDS } from './checkShards.js';
import { splitIntoChunks } from './documents.js';
import { tryWrite } from './writes.js';

// The jobs of one query start together, however slow that query is.
const PAGES_PER_QUERY = 10;
const SCAN_PAGE_SIZE = 1000;
const MAX_CONCURRENT_WRITE_COUNT = 50;

async function* listDocumentPages(query, pageSize) {
  let pageQuery = query;
  while (pageQuery) {
    const { docs } = await pageQuery.limit(pageSize).get();
    if (docs.length > 0) {
      yield docs;
    }
    pageQuery = docs.length === pageSize && query.startAfter(docs.at(-1));
  }
}

export function createDueCertificateAdapter(firestore) {
  const certificates = firestore.collectionGroup('certificates');
  const scheduleQuery = certificates
    .where('checkShard', 'in', CHECK_SHARDS)
    .orderBy('nextCheckAt');

  /** Costs 2 reads per 1,000 certificates. */
  function hasMissingShards() {
    return firestore.runTransaction(
      async transaction => {
        const [total, sharded] = await Promise.all([
          transaction.get(certificates.count()),
          transaction.get(scheduleQuery.count()),
        ]);
        return sharded.data().count < total.data().count;
      },
      { readOnly: true },
    );
  }

  return {
    /** Release 1.0.0 wrote no checkShard, without which listPages skips a record. */
    async addMissingShards() {
      if (!(await hasMissingShards())) {
        return;
      }
      const query = certificates.select('checkShard');
      for await (const documents of listDocumentPages(query, SCAN_PAGE_SIZE)) {
        await pMap(
          documents.filter(document => !('checkShard' in document.data())),
          ({ ref }) => tryWrite(ref.update(addCheckShard({}))),
          { concurrency: MAX_CONCURRENT_WRITE_COUNT },
        );
      }
    },

    /** Yields the paths of the due certificates, the longest overdue first. */
    async *listPages(nowMs, pageSize) {
      const query = scheduleQuery
        .where('nextCheckAt', '<=', nowMs)
        .select('nextCheckAt');
      const queryLimit = PAGES_PER_QUERY * pageSize;
      for await (const documents of listDocumentPages(query, queryLimit)) {
        const paths = documents.map(document => document.ref.path);
        yield* splitIntoChunks(paths, pageSize);
      }
    },
  };
}
