import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createFailureResult } from '@certleaf/domain';

import { createServedResult } from '../../support/probeResults.js';
import {
  buildEntries,
  getInstallation,
  HOST,
  importHosts,
  listCertificates,
  listEventTypes,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';

const getOutcomes = ({ results }) => results.map(result => result.outcome);

test('importBatch returns one outcome per entry, in order', async () => {
  const { client } = await setUpCertificate();
  const hosts = [
    HOST,
    'a.example.org',
    '10.0.0.1',
    'A.example.org',
    'b.example.org',
    'c.example.org',
  ];

  const response = await client.callFunction('importBatch', {
    entries: hosts.map(host => ({ host })),
  });

  assert.deepEqual(getOutcomes(response), [
    'duplicate',
    'added',
    'invalid',
    'duplicate',
    'added',
    'slotLimit',
  ]);
  assert.equal(response.results[2].error, 'notPublic');
});

test('importBatch answers before any host is probed', async () => {
  const { backend, client } = setUpClient();

  const certificates = await importHosts(client, 2);

  assert.deepEqual(
    certificates.map(({ status }) => status),
    ['pending', 'pending'],
  );
  assert.deepEqual(backend.prober.probedHosts, []);
});

test('a job checks the imported certificates, unreachable hosts included', async () => {
  const { backend, client } = setUpClient();
  const [unreachableCertificate] = await importHosts(client, 3);
  backend.prober.setResult(
    unreachableCertificate.host,
    createFailureResult('timeout'),
  );

  await backend.runQueuedJobs();

  const certificates = await listCertificates(client);
  assert.deepEqual(certificates.map(({ status }) => status).sort(), [
    'error',
    'ok',
    'ok',
  ]);
});

test('importBatch keeps the label, the paused state and the overrides', async () => {
  const { client } = setUpClient();
  const entry = {
    host: HOST,
    port: 8443,
    label: 'Client A',
    paused: true,
    reminderDays: [5],
    expiryDayAlert: false,
    autoRenewEnabled: true,
  };

  await client.callFunction('importBatch', { entries: [entry] });

  const [certificate] = await listCertificates(client);
  assert.deepEqual(certificate, { ...certificate, ...entry });
});

test('a paused entry is checked once and stays paused', async () => {
  const { backend, client } = setUpClient();
  await client.callFunction('importBatch', {
    entries: [{ host: HOST, paused: true }],
  });

  await backend.runQueuedJobs();

  const [{ status, paused, nextCheckAt }] = await listCertificates(client);
  assert.deepEqual(
    { status, paused, nextCheckAt },
    { status: 'ok', paused: true, nextCheckAt: null },
  );
});

test('the first checks use the settings of the same request', async () => {
  const { backend, client } = setUpClient();
  backend.prober.setResult(HOST, createServedResult(40));
  await client.callFunction('importBatch', {
    entries: [{ host: HOST }],
    settings: { reminderDays: [45] },
  });

  await backend.runQueuedJobs();

  assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
});

test('settings apply to the saved certificates when no entry is new', async () => {
  const { client } = await setUpCertificate({
    probeResult: createServedResult(40),
  });

  await client.callFunction('importBatch', {
    entries: [{ host: HOST }],
    settings: { reminderDays: [45] },
  });

  const { settings } = await client.callFunction('getInstallation');
  const [certificate] = await listCertificates(client);
  assert.deepEqual(settings.reminderDays, [45]);
  assert.equal(certificate.status, 'expiring');
});

test('a repeated importBatch with ids answers as before and queues no second job', async () => {
  const { backend, client } = setUpClient();
  const entries = buildEntries(4).map(entry => ({
    ...entry,
    id: randomUUID(),
  }));
  const expected = await client.callFunction('importBatch', { entries });

  const response = await client.callFunction('importBatch', { entries });

  assert.deepEqual(response, expected);
  assert.equal((await backend.listQueuedJobs()).length, 1);
});

test('a repeated importBatch without ids adds nothing', async () => {
  const { client } = setUpClient();
  await importHosts(client, 2);

  const response = await client.callFunction('importBatch', {
    entries: buildEntries(2),
  });

  assert.deepEqual(getOutcomes(response), ['duplicate', 'duplicate']);
  assert.equal((await getInstallation(client)).certificateCount, 2);
});

test('importBatch fills 628 slots from 5,000 entries', async () => {
  const { client } = setUpClient();
  for (const productId of ['slots_5', 'slots_20', 'slots_100', 'slots_500']) {
    await client.buyProduct(productId);
  }

  const response = await client.callFunction('importBatch', {
    entries: buildEntries(5000),
  });

  assert.deepEqual(getOutcomes(response), [
    ...Array(628).fill('added'),
    ...Array(5000 - 628).fill('slotLimit'),
  ]);
  assert.equal((await getInstallation(client)).certificateCount, 628);
});
