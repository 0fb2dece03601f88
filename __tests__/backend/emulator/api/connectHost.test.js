import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { FieldValue } from 'firebase-admin/firestore';

import { createServedResult } from '../../support/probeResults.js';
import {
  HOST,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';

const ORIGIN = { host: HOST, connectHost: 'origin.example.org' };

describe('connectHost', { concurrency: true }, () => {
  test('lets a watched host be added again', async () => {
    const { client } = await setUpCertificate();

    const { certificate } = await client.callFunction('addCertificate', ORIGIN);

    assert.equal(certificate.connectHost, ORIGIN.connectHost);
  });

  test('makes a duplicate in another spelling', async () => {
    const { client } = setUpClient();
    await client.callFunction('addCertificate', ORIGIN);

    await assert.rejects(
      client.callFunction('addCertificate', {
        host: HOST,
        connectHost: 'https://Origin.example.org/',
      }),
      { reason: 'duplicate' },
    );
  });

  test('is null in a document that lacks it', async () => {
    const { backend, client, certificateId } = await setUpCertificate();
    await backend.firestore
      .doc(`installations/${client.uid}/certificates/${certificateId}`)
      .update({ connectHost: FieldValue.delete() });

    await assert.rejects(
      client.callFunction('addCertificate', { host: HOST }),
      { reason: 'duplicate' },
    );
  });

  test('is refused without a probe when it is private', async () => {
    const { backend, client } = setUpClient();

    await assert.rejects(
      client.callFunction('addCertificate', {
        host: HOST,
        connectHost: '10.0.0.5',
      }),
      { details: { reason: 'notPublic', field: 'connectHost' } },
    );

    assert.deepEqual(backend.prober.probedHosts, []);
  });

  test('is validated and compared by importBatch', async () => {
    const { client } = await setUpCertificate();

    const { results } = await client.callFunction('importBatch', {
      entries: [ORIGIN, ORIGIN, { host: HOST, connectHost: '10.0.0.5' }],
    });

    assert.deepEqual(
      results.map(({ outcome }) => outcome),
      ['added', 'duplicate', 'invalid'],
    );
  });

  test('is named in an alert', async () => {
    const { backend, client } = setUpClient();
    backend.prober.setResult(HOST, createServedResult(-3));

    await client.callFunction('addCertificate', ORIGIN);

    const { events } = await client.callFunction('listEvents');
    assert.match(
      events[0].message,
      /example\.org:443 via origin\.example\.org/,
    );
  });
});
