import assert from 'node:assert/strict';

import { DAY_MS } from '@certleaf/domain';

import { createTestBackend } from './testBackend.js';

export const HOST = 'example.org';

/** Returns count import entries with distinct hosts. */
export function buildEntries(count) {
  return Array.from({ length: count }, (_, index) => ({
    host: `host-${index}.example.org`,
    port: 443,
  }));
}

/** Returns a backend and a client that has made no call yet. */
export function setUpClient(backendOptions) {
  const backend = createTestBackend(backendOptions);
  return { backend, client: backend.createClient() };
}

/** Returns a backend whose client has added HOST while it served probeResult. */
export async function setUpCertificate({
  probeResult,
  productId,
  ...backendOptions
} = {}) {
  const { backend, client } = setUpClient(backendOptions);
  if (probeResult) {
    backend.prober.setResult(HOST, probeResult);
  }
  if (productId) {
    await client.buyProduct(productId);
  }
  const { certificate } = await client.callFunction('addCertificate', {
    host: HOST,
  });
  return { backend, client, certificateId: certificate.id };
}

/** Returns the imported certificates, whose first checks are still queued. */
export async function importHosts(client, count) {
  const { results } = await client.callFunction('importBatch', {
    entries: buildEntries(count),
  });
  return results.map(result => result.certificate);
}

export async function listCertificates(client) {
  const { certificates } = await client.callFunction('listCertificates');
  return certificates;
}

/** Returns the types of the client's events, oldest first. */
export async function listEventTypes(client) {
  const { events } = await client.callFunction('listEvents');
  return events.map(event => event.type).reverse();
}

export async function getInstallation(client) {
  const { installation } = await client.callFunction('getInstallation');
  return installation;
}

export async function getSlotTotal(client) {
  return (await getInstallation(client)).slotTotal;
}

/** Makes the next call of adapter[functionName] in the test t reject. */
export function rejectOnce(t, adapter, functionName) {
  t.mock.method(
    adapter,
    functionName,
    () => Promise.reject(new Error('injected crash')),
    { times: 1 },
  );
}

/** Returns the names of the non-empty collections under the installation. */
export async function listCollectionIds(backend, client) {
  const collections = await backend.firestore
    .doc(`installations/${client.uid}`)
    .listCollections();
  return collections.map(collection => collection.id).sort();
}

export async function assertNoData(backend, client) {
  await assert.rejects(getInstallation(client), { code: 'not-found' });
  assert.deepEqual(await listCollectionIds(backend, client), []);
}

/** Makes the three calls of the app's sync, and returns the next cursors. */
export async function syncClient(client, cursors = {}) {
  const [certificatePage, eventPage] = await Promise.all([
    client.callFunction('listCertificates', {
      syncCursor: cursors.certificates,
    }),
    client.callFunction('listEvents', { syncCursor: cursors.events }),
    client.callFunction('getInstallation'),
  ]);
  return {
    certificates: certificatePage.syncCursor,
    events: eventPage.syncCursor,
  };
}

/**
 * Sets updatedAt of the client's records to a day ago. That field follows the
 * emulator's clock, which a test cannot advance.
 */
export async function backdateWrites({ firestore }, client) {
  const batch = firestore.batch();
  for (const collectionId of ['certificates', 'events']) {
    const { docs } = await firestore
      .collection(`installations/${client.uid}/${collectionId}`)
      .select()
      .get();
    for (const { ref } of docs) {
      batch.update(ref, { updatedAt: new Date(Date.now() - DAY_MS) });
    }
  }
  await batch.commit();
}

/** Like setUpCertificate, at a time when the due check raises one expiryReminder. */
export async function setUpDueReminder() {
  const setup = await setUpCertificate();
  setup.backend.clock.advance(60 * DAY_MS);
  return setup;
}

export function getIds(records) {
  return records.map(({ id }) => id);
}
