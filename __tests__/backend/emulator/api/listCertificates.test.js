import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { SECOND_MS } from '@certleaf/domain';

import {
  getIds,
  importHosts,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';

describe('listCertificates with a syncCursor', () => {
  test('returns only what changed', async () => {
    const { client } = setUpClient();
    const [{ id }] = await importHosts(client, 3);
    const { syncCursor } = await client.callFunction('listCertificates');
    await client.callFunction('checkNow', { certificateId: id });

    const { certificates } = await client.callFunction('listCertificates', {
      syncCursor,
    });

    assert.deepEqual(getIds(certificates), [id]);
  });

  test('returns a write that was requested before the cursor and committed after it', async () => {
    const { backend, client, certificateId } = await setUpCertificate();
    const { syncCursor } = await client.callFunction('listCertificates');
    await backend.firestore
      .doc(`installations/${client.uid}/certificates/${certificateId}`)
      .update({ updatedAt: new Date(Date.now() - 30 * SECOND_MS) });

    const { certificates } = await client.callFunction('listCertificates', {
      syncCursor,
    });

    assert.deepEqual(getIds(certificates), [certificateId]);
  });

  test('rejects a malformed cursor', async () => {
    const { client } = setUpClient();

    await assert.rejects(
      client.callFunction('listCertificates', { syncCursor: 'abcd' }),
      { reason: 'invalidRequest' },
    );
  });
});
