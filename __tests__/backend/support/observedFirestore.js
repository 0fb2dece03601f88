import {
  connectFirestore,
  correctAbortStatus,
} from '../../../dev/backend/firestore.js';
import { assertQueryIsIndexed, assertWriteHasTtlPolicy } from './indexes.js';

/**
 * Returns a client of the emulator that rejects a query with no index and a
 * deleteAt with no TTL policy. countOperations(run) resolves the reads and
 * writes that Firestore would bill for run().
 */
export function createObservedFirestore(projectId) {
  let readCount = 0;
  let writeCount = 0;

  function countQueryReads(responseStream) {
    // A query costs one read even if it matches nothing.
    readCount += 1;
    let documentCount = 0;
    // Without pause(), this listener would start the stream before the SDK's.
    responseStream.pause().on('data', ({ document }) => {
      if (document && ++documentCount > 1) {
        readCount += 1;
      }
    });
  }

  function observeCall(callProperties) {
    const {
      documents = [],
      writes = [],
      structuredQuery,
    } = callProperties.argument;
    readCount += documents.length;
    writeCount += writes.length;
    writes.forEach(assertWriteHasTtlPolicy);
    if (structuredQuery) {
      assertQueryIsIndexed(structuredQuery);
      countQueryReads(callProperties.call);
    }
    return correctAbortStatus(callProperties);
  }

  async function countOperations(run) {
    readCount = 0;
    writeCount = 0;
    await run();
    return { readCount, writeCount };
  }

  return {
    firestore: connectFirestore({
      projectId,
      'grpc.callInvocationTransformer': observeCall,
    }),
    countOperations,
  };
}
