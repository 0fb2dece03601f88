import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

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

describe('addCertificate', { concurrency: true }, () => {
  test('returns the checked certificate and its snapshot', async () => {
    const { client } = setUpClient();

    const { certificate, snapshot } = await client.callFunction(
      'addCertificate',
      { host: HOST, port: 443, label: 'Shop' },
    );

    assert.equal(certificate.status, 'ok');
    assert.equal(certificate.label, 'Shop');
    assert.equal(certificate.currentSnapshotId, snapshot.id);
    assert.deepEqual(await listCertificates(client), [certificate]);
  });

  test('returns none of the internal fields', async () => {
    const { client } = setUpClient();

    const { certificate } = await client.callFunction('addCertificate', {
      host: HOST,
    });

    assert.equal('checkState' in certificate, false);
    assert.equal('updatedAt' in certificate, false);
  });

  test('reduces a URL to its host and port', async () => {
    const { client } = setUpClient();

    const { certificate } = await client.callFunction('addCertificate', {
      host: 'HTTPS://Shop.Example.org:8443/cart',
    });

    assert.deepEqual(
      [certificate.host, certificate.port],
      ['shop.example.org', 8443],
    );
  });

  test('saves a host whose check fails', async () => {
    const { client } = await setUpCertificate({
      probeResult: createFailureResult('timeout'),
    });

    const [certificate] = await listCertificates(client);

    assert.deepEqual(
      [certificate.status, certificate.failureReason],
      ['error', 'timeout'],
    );
  });

  test('raises the reminder that is already due', async () => {
    const { client } = await setUpCertificate({
      probeResult: createServedResult(5),
    });

    assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
  });

  for (const [request, reason] of [
    [{ host: '192.168.1.10' }, 'notPublic'],
    [{ host: 'printer.local' }, 'notPublic'],
    [{ host: '*.example.org' }, 'wildcard'],
    [{ host: 'two words' }, 'invalidHost'],
    [{ host: HOST, port: 0 }, 'invalidPort'],
    [{ host: HOST, port: 65536 }, 'invalidPort'],
  ]) {
    test(`rejects ${JSON.stringify(request)} as ${reason} without a probe`, async () => {
      const { backend, client } = setUpClient();

      await assert.rejects(client.callFunction('addCertificate', request), {
        reason,
      });

      assert.deepEqual(backend.prober.probedHosts, []);
    });
  }

  for (const [description, host, findings, reason] of [
    ['with only private addresses', HOST, ['privateAddress'], 'notPublic'],
    ['without a dot that does not resolve', 'examplecom', [], 'invalidHost'],
  ]) {
    test(`saves nothing for a name ${description}`, async () => {
      const { backend, client } = setUpClient();
      backend.prober.setResult(host, createFailureResult('dns', findings));

      await assert.rejects(client.callFunction('addCertificate', { host }), {
        reason,
      });

      await assert.rejects(getInstallation(client), { code: 'not-found' });
    });
  }

  test('rejects a duplicate and names the existing certificate', async () => {
    const { client, certificateId } = await setUpCertificate();

    await assert.rejects(
      client.callFunction('addCertificate', { host: `https://${HOST}./` }),
      {
        details: { reason: 'duplicate', certificateId },
      },
    );
  });

  test('accepts the same host on another port', async () => {
    const { client } = await setUpCertificate();

    await client.callFunction('addCertificate', { host: HOST, port: 8443 });

    assert.equal((await getInstallation(client)).certificateCount, 2);
  });

  test('rejects a fourth certificate without a probe', async () => {
    const { backend, client } = setUpClient();
    await importHosts(client, 3);

    await assert.rejects(
      client.callFunction('addCertificate', { host: HOST }),
      {
        details: { reason: 'slotLimit', slotTotal: 3 },
      },
    );

    assert.deepEqual(backend.prober.probedHosts, []);
  });

  test('counts a paused certificate against the slots', async () => {
    const { client } = setUpClient();
    const [{ id }] = await importHosts(client, 3);
    await client.callFunction('updateCertificate', {
      certificateId: id,
      paused: true,
    });

    await assert.rejects(
      client.callFunction('addCertificate', { host: HOST }),
      { reason: 'slotLimit' },
    );
  });

  test('answers a repeated request as before, with no second event', async () => {
    const { backend, client } = setUpClient();
    backend.prober.setResult(HOST, createServedResult(5));
    const request = { id: randomUUID(), host: HOST };
    const expected = await client.callFunction('addCertificate', request);

    const response = await client.callFunction('addCertificate', request);

    assert.deepEqual(response, expected);
    assert.equal((await getInstallation(client)).certificateCount, 1);
    assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
  });

  test('does not overwrite another host that has the requested id', async () => {
    const { client, certificateId } = await setUpCertificate();

    await assert.rejects(
      client.callFunction('addCertificate', {
        id: certificateId,
        host: 'other.example.org',
      }),
      { reason: 'duplicate' },
    );
  });

  test('concurrent calls never exceed the slots', async () => {
    const { client } = await setUpCertificate();
    await client.callFunction('addCertificate', { host: 'example.net' });

    // With more calls, the emulator's lock timeouts can use up the SDK's 5 attempts.
    const outcomes = await addConcurrently(client, buildEntries(3));

    assert.deepEqual(outcomes, ['added', 'slotLimit', 'slotLimit']);
    assert.equal((await listCertificates(client)).length, 3);
    assert.equal((await getInstallation(client)).certificateCount, 3);
  });

  test('concurrent calls for one host add it once', async () => {
    const { client } = setUpClient();

    const outcomes = await addConcurrently(
      client,
      Array(3).fill({ host: HOST }),
    );

    assert.deepEqual(outcomes, ['added', 'duplicate', 'duplicate']);
    assert.equal((await listCertificates(client)).length, 1);
  });
});

/** Returns "added" or the error's reason for each request, sorted. */
async function addConcurrently(client, requests) {
  const outcomes = await Promise.all(
    requests.map(request =>
      client.callFunction('addCertificate', request).then(
        () => 'added',
        error => error.reason ?? error.message,
      ),
    ),
  );
  return outcomes.sort();
}
