import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIMITS } from '@certleaf/domain';

import { createServedResult, START_MS } from '../../support/probeResults.js';
import { importHosts, setUpCertificate } from '../../support/scenarios.js';

for (const [collectionGroup, retentionMs] of [
  ['events', LIMITS.eventRetentionMs],
  ['checkJobs', LIMITS.jobRetentionMs],
]) {
  test(`${collectionGroup} carry the Timestamp that their TTL policy reads`, async () => {
    const { backend, client } = await setUpCertificate({
      probeResult: createServedResult(5),
    });
    await importHosts(client, 1);

    const { docs } = await backend.firestore
      .collectionGroup(collectionGroup)
      .get();

    assert.equal(docs[0].get('deleteAt').toMillis(), START_MS + retentionMs);
  });
}
