import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, LIMITS } from '@certleaf/domain';

import { buildServedResult } from '../../support/fakeProber.js';
import { importHosts, setUpCertificate } from '../../support/scenarios.js';
import { START_MS } from '../../support/testBackend.js';

for (const [collectionGroup, retentionMs] of [
  ['events', LIMITS.eventRetentionMs],
  ['checkJobs', LIMITS.jobRetentionMs],
]) {
  test(`${collectionGroup} carry the Timestamp that their TTL policy reads`, async () => {
    const { backend, client } = await setUpCertificate({
      probeResult: buildServedResult(START_MS + 5 * DAY_MS),
    });
    await importHosts(client, 1);

    const { docs } = await backend.firestore
      .collectionGroup(collectionGroup)
      .get();

    assert.equal(docs[0].get('deleteAt').toMillis(), START_MS + retentionMs);
  });
}
