import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';

import { createServedResult } from '../../support/probeResults.js';
import {
  assertNoData,
  getInstallation,
  HOST,
  listCertificates,
  rejectOnce,
  setUpCertificate,
} from '../../support/scenarios.js';

const EXPIRING_RESULT = createServedResult(5);

describe('deleteCloudData', () => {
  test('removes the record and every collection under it', async () => {
    const { backend, client } = await setUpCertificate({
      probeResult: EXPIRING_RESULT,
    });
    await backend.firestore
      .collection(`installations/${client.uid}/channels`)
      .add({ address: 'ops@example.org' });

    await client.callFunction('deleteCloudData');

    await assertNoData(backend, client);
  });

  test('keeps the data of other installations', async () => {
    const { backend, client } = await setUpCertificate();

    await backend.createClient().callFunction('deleteCloudData');

    assert.equal((await listCertificates(client)).length, 1);
  });

  test('keeps the purchases for the next record', async () => {
    const { client } = await setUpCertificate({ productId: 'pro' });
    await client.buyProduct('slots_5');
    await client.callFunction('deleteCloudData');

    await client.callFunction('addCertificate', { host: HOST });

    const { proOwned, slotTotal } = await getInstallation(client);
    assert.deepEqual({ proOwned, slotTotal }, { proOwned: true, slotTotal: 8 });
  });

  test('finishes on a retry after it failed halfway', async t => {
    const { backend, client } = await setUpCertificate({
      probeResult: EXPIRING_RESULT,
    });
    rejectOnce(t, backend.adapters.installations, 'deleteSubcollections');
    await assert.rejects(
      client.callFunction('deleteCloudData'),
      /injected crash/,
    );

    await client.callFunction('deleteCloudData');

    await assertNoData(backend, client);
  });

  test('leaves no certificate that was added while it ran', async t => {
    const { backend, client } = await setUpCertificate();
    const { installations } = backend.adapters;
    const { deleteSubcollections } = installations;
    t.mock.method(
      installations,
      'deleteSubcollections',
      async installationId => {
        await deleteSubcollections(installationId);
        await client.callFunction('addCertificate', { host: 'example.net' });
      },
      { times: 1 },
    );

    await client.callFunction('deleteCloudData');

    await assertNoData(backend, client);
  });

  test('is not undone by a running job', async () => {
    const { backend, client } = await setUpCertificate();
    backend.prober.setResult(HOST, EXPIRING_RESULT);
    backend.prober.runDuringNextProbe(HOST, () =>
      client.callFunction('deleteCloudData'),
    );
    backend.clock.advance(DAY_MS);

    await backend.runChecks();

    await assertNoData(backend, client);
  });

  test('is not undone by a running checkNow', async () => {
    const { backend, client, certificateId } = await setUpCertificate();
    backend.prober.setResult(HOST, EXPIRING_RESULT);
    backend.prober.runDuringNextProbe(HOST, () =>
      client.callFunction('deleteCloudData'),
    );

    await assert.rejects(client.callFunction('checkNow', { certificateId }), {
      reason: 'notFound',
    });

    await assertNoData(backend, client);
  });

  test('is not undone by a running addCertificate', async () => {
    const { backend, client } = await setUpCertificate();
    backend.prober.runDuringNextProbe('example.net', () =>
      client.callFunction('deleteCloudData'),
    );

    await assert.rejects(
      client.callFunction('addCertificate', { host: 'example.net' }),
      { reason: 'notFound' },
    );

    await assertNoData(backend, client);
  });
});
