import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@certleaf/domain';

import { createPurchaseRequest } from '../../../../dev/functions/purchases.js';
import {
  assertNoData,
  getSlotTotal,
  HOST,
  importHosts,
  listCertificates,
} from '../../support/scenarios.js';
import { createTestBackend } from '../../support/testBackend.js';

const PACK_REQUEST = createPurchaseRequest('slots_5');
const PRO_REQUEST = createPurchaseRequest('pro');
const RECOVERY_REQUEST = { ...PACK_REQUEST, isRecovery: true };
const HOSTS = ['a', 'b', 'c', 'd', 'e'].map(name => `${name}.example.org`);

/** Verifies request on new installations, an hour apart, and returns their clients. */
async function addHolders(
  backend,
  holderCount,
  { request = PACK_REQUEST, certificateCount = 1 } = {},
) {
  const clients = Array.from({ length: holderCount }, () =>
    backend.createClient(),
  );
  for (const client of clients) {
    backend.clock.advance(HOUR_MS);
    await client.callFunction('verifyPurchase', request);
    await importHosts(client, certificateCount);
  }
  return clients;
}

/** Returns a client with five certificates whose pack was evicted. */
async function setUpClientOverSlotLimit(backend) {
  const [client] = await addHolders(backend, 1, { certificateCount: 0 });
  for (const host of HOSTS) {
    backend.clock.advance(MINUTE_MS);
    await client.callFunction('addCertificate', { host });
  }
  await addHolders(backend, 5);
  return client;
}

async function listPausedReasons(client) {
  const certificates = await listCertificates(client);
  return HOSTS.map(
    host => certificates.find(item => item.host === host).pausedReason,
  );
}

test('a purchase is restored on a new installation and stays on the first', async () => {
  const clients = await addHolders(createTestBackend(), 2);

  assert.deepEqual(await Promise.all(clients.map(getSlotTotal)), [8, 8]);
});

test('five reinstalls that only restore leave the purchase on the phone in use', async () => {
  const backend = createTestBackend();
  const [client] = await addHolders(backend, 1);

  const reinstalls = await addHolders(backend, 5, { certificateCount: 0 });

  assert.deepEqual(
    await Promise.all([client, ...reinstalls].map(getSlotTotal)),
    [8, 3, 8, 8, 8, 8],
  );
});

test('a phone that syncs keeps the purchase when the reinstalls have certificates', async () => {
  const backend = createTestBackend();
  const clients = await addHolders(backend, 5);
  await clients[0].callFunction('getInstallation');

  await addHolders(backend, 1);

  assert.deepEqual(
    await Promise.all(clients.map(getSlotTotal)),
    [8, 3, 8, 8, 8],
  );
});

test('PRO functions reject an installation that lost PRO', async () => {
  const [client] = await addHolders(createTestBackend(), 6, {
    request: PRO_REQUEST,
  });

  await assert.rejects(client.callFunction('listChannels'), {
    reason: 'proRequired',
  });
});

test('a restore elsewhere does not recreate a deleted installation', async () => {
  const backend = createTestBackend();
  const [client] = await addHolders(backend, 1);
  await client.callFunction('deleteCloudData');

  await addHolders(backend, 1);

  await assertNoData(backend, client);
});

test('lost slots pause the newest certificates', async () => {
  const client = await setUpClientOverSlotLimit(createTestBackend());

  assert.deepEqual(await listPausedReasons(client), [
    null,
    null,
    null,
    'slotLimit',
    'slotLimit',
  ]);
});

test('restoring the lost slots resumes the certificates', async () => {
  const client = await setUpClientOverSlotLimit(createTestBackend());

  await client.callFunction('verifyPurchase', PACK_REQUEST);

  assert.deepEqual(await listPausedReasons(client), Array(5).fill(null));
});

describe('a request with isRecovery', () => {
  test('creates the installation for a purchase that was never verified', async () => {
    const client = createTestBackend().createClient();

    await client.callFunction('verifyPurchase', RECOVERY_REQUEST);

    assert.equal(await getSlotTotal(client), 8);
  });

  test('does not undo deleteCloudData', async () => {
    const backend = createTestBackend();
    const [client] = await addHolders(backend, 1);
    await client.callFunction('deleteCloudData');

    const response = await client.callFunction(
      'verifyPurchase',
      RECOVERY_REQUEST,
    );

    assert.deepEqual(response, { installation: null });
    await assertNoData(backend, client);
  });

  test('does not recreate the source of a transfer', async () => {
    const backend = createTestBackend();
    const [source] = await addHolders(backend, 1);
    const request = await source.callFunction('createRecoveryCode');
    await backend.createClient().callFunction('transferInstallation', request);

    await source.callFunction('verifyPurchase', RECOVERY_REQUEST);

    await assertNoData(backend, source);
  });

  test('evicts nobody', async () => {
    const backend = createTestBackend();
    const holders = await addHolders(backend, 5);
    const client = backend.createClient();
    await client.callFunction('addCertificate', { host: HOST });

    await client.callFunction('verifyPurchase', RECOVERY_REQUEST);

    assert.deepEqual(
      await Promise.all([...holders, client].map(getSlotTotal)),
      [8, 8, 8, 8, 8, 3],
    );
  });
});
