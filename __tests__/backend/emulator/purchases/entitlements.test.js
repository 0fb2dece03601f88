import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '@certleaf/domain';

import { getSlotTotal, listCertificates } from '../../support/scenarios.js';
import { createTestBackend } from '../../support/testBackend.js';

const PACK = {
  platform: 'android',
  productId: 'slots_5',
  transactionId: 'dev-1',
};
const PRO = { platform: 'android', productId: 'pro', transactionId: 'dev-2' };
const HOSTS = ['a', 'b', 'c', 'd', 'e'].map(name => `${name}.example.org`);

async function verifyOnNewInstallations(backend, request, installationCount) {
  const clients = Array.from({ length: installationCount }, () =>
    backend.createClient(),
  );
  for (const client of clients) {
    await client.callFunction('verifyPurchase', request);
  }
  return clients;
}

/** Returns a client with five certificates whose pack has moved on. */
async function setUpClientOverSlotLimit(backend) {
  const [client] = await verifyOnNewInstallations(backend, PACK, 1);
  for (const host of HOSTS) {
    backend.clock.advance(MINUTE_MS);
    await client.callFunction('addCertificate', { host, port: 443 });
  }
  await verifyOnNewInstallations(backend, PACK, 5);
  return client;
}

async function listPausedReasons(client) {
  const certificates = await listCertificates(client);
  return HOSTS.map(
    host => certificates.find(item => item.host === host).pausedReason,
  );
}

test('packs combine with each other and with the free slots', async () => {
  const client = createTestBackend().createClient();
  await client.buyProduct('slots_20');

  const { installation } = await client.buyProduct('slots_5');

  assert.equal(installation.slotTotal, 28);
  assert.equal(installation.proOwned, false);
  assert.deepEqual(installation.ownedProductIds, ['slots_5', 'slots_20']);
});

test('PRO adds no slots', async () => {
  const client = createTestBackend().createClient();

  const { installation } = await client.buyProduct('pro');

  assert.equal(installation.proOwned, true);
  assert.equal(installation.slotTotal, 3);
});

test('two purchases that are verified concurrently both count', async () => {
  const client = createTestBackend().createClient();
  await client.buyProduct('pro');

  await Promise.all(['slots_5', 'slots_20'].map(client.buyProduct));

  assert.equal(await getSlotTotal(client), 28);
});

test('a purchase is restored on a new installation and stays on the first', async () => {
  const clients = await verifyOnNewInstallations(createTestBackend(), PACK, 2);

  assert.deepEqual(await Promise.all(clients.map(getSlotTotal)), [8, 8]);
});

test('purchases are restored after deleteCloudData', async () => {
  const client = createTestBackend().createClient();
  await client.callFunction('verifyPurchase', PACK);
  await client.callFunction('verifyPurchase', PRO);
  await client.callFunction('deleteCloudData');

  await client.callFunction('verifyPurchase', PACK);
  const { installation } = await client.callFunction('verifyPurchase', PRO);

  assert.equal(installation.slotTotal, 8);
  assert.equal(installation.proOwned, true);
});

test('recovering a granted purchase does not undo deleteCloudData', async () => {
  const client = createTestBackend().createClient();
  await client.callFunction('verifyPurchase', PACK);
  await client.callFunction('deleteCloudData');

  const response = await client.callFunction('verifyPurchase', {
    ...PACK,
    isRecovery: true,
  });

  assert.deepEqual(response, { installation: null });
  await assert.rejects(getSlotTotal(client), { reason: 'notFound' });
});

test('recovering a purchase that was never granted creates the installation', async () => {
  const client = createTestBackend().createClient();

  await client.callFunction('verifyPurchase', { ...PACK, isRecovery: true });

  assert.equal(await getSlotTotal(client), 8);
});

test('a sixth installation takes the purchase from the oldest', async () => {
  const clients = await verifyOnNewInstallations(createTestBackend(), PACK, 6);

  assert.deepEqual(
    await Promise.all(clients.map(getSlotTotal)),
    [3, 8, 8, 8, 8, 8],
  );
});

test('an installation that lost PRO is rejected PRO functions', async () => {
  const [client] = await verifyOnNewInstallations(createTestBackend(), PRO, 6);
  const { certificate } = await client.callFunction('addCertificate', {
    host: 'example.org',
    port: 443,
  });

  await assert.rejects(
    client.callFunction('listSnapshots', { certificateId: certificate.id }),
    { reason: 'proRequired' },
  );
});

test('a restore elsewhere does not recreate a deleted installation', async () => {
  const backend = createTestBackend();
  const [client] = await verifyOnNewInstallations(backend, PACK, 1);
  await client.callFunction('deleteCloudData');

  await verifyOnNewInstallations(backend, PACK, 1);

  await assert.rejects(getSlotTotal(client), { reason: 'notFound' });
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

  await client.callFunction('verifyPurchase', PACK);

  assert.deepEqual(await listPausedReasons(client), Array(5).fill(null));
});

for (const [description, changes, reason] of [
  ['an unknown transaction', { transactionId: '1' }, 'purchaseInvalid'],
  ['an unknown product', { productId: 'slots_9000' }, 'invalidRequest'],
  ['a slot count from the client', { slotsAdded: 9000 }, 'invalidRequest'],
  ['a path in transactionId', { transactionId: 'dev-/../1' }, 'invalidRequest'],
]) {
  test(`verifyPurchase rejects ${description} and stores no record`, async () => {
    const backend = createTestBackend();

    await assert.rejects(
      backend
        .createClient()
        .callFunction('verifyPurchase', { ...PACK, ...changes }),
      { reason },
    );
    const collections = await backend.firestore.listCollections();
    assert.deepEqual(
      collections.map(({ id }) => id).filter(id => id !== 'rateLimits'),
      [],
    );
  });
}
