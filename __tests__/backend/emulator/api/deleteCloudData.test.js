import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';

import { createEventBurst } from '../../support/alertEvents.js';
import { createServedResult } from '../../support/probeResults.js';
import {
  assertNoData,
  getInstallation,
  HOST,
  listCertificates,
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

  test('removes a collection that is larger than one page', async () => {
    const { backend, client } = await setUpCertificate();
    await client.storeEvents(createEventBurst(501));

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
