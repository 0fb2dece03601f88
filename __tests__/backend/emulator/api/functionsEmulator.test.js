import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  callFunction,
  signInAnonymously,
  waitUntil,
} from '../../../../dev/backend/index.js';
import { getFunctionsUrl } from '../../../../dev/emulators.js';
import { createFunctions } from '../../../../functions/createFunctions.js';
import { listCertificates } from '../../support/scenarios.js';

// These tests go over HTTP to the Functions emulator, with real ID tokens and
// real TLS handshakes. The others run the same functions in their own process.

test('addCertificate records what a real handshake served', async () => {
  const client = await signInAnonymously();

  const { certificate, snapshot } = await client.callFunction(
    'addCertificate',
    { host: 'expired.example.com', port: 443 },
  );

  assert.deepEqual([certificate.status, certificate.risk], ['expired', 'high']);
  assert.deepEqual(
    snapshot.chain.map(item => item.role),
    ['leaf', 'intermediate', 'anchor'],
  );
});

test('importBatch triggers a job that checks its hosts', async () => {
  const client = await signInAnonymously();

  await client.callFunction('importBatch', {
    entries: [{ host: 'example.org' }, { host: 'self-signed.example.com' }],
  });

  const statuses = await waitUntil(async () => {
    const certificates = await listCertificates(client);
    return (
      certificates.every(({ lastCheckedAt }) => lastCheckedAt) &&
      certificates.map(({ status }) => status)
    );
  });
  assert.deepEqual(statuses.sort(), ['invalid', 'ok']);
});

for (const [description, idToken] of [
  ['no token', null],
  ['a malformed token', 'not-a-token'],
]) {
  test(`a call with ${description} is unauthenticated`, async () => {
    await assert.rejects(callFunction('listCertificates', {}, idToken), {
      code: 'unauthenticated',
    });
  });
}

for (const [description, dataJson] of [
  ['arrays nested 20,000 deep', '['.repeat(20_000) + ']'.repeat(20_000)],
  [
    'objects nested 20,000 deep',
    `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  ],
  ['an unknown @type', '{"syncCursor": {"@type": "unknown"}}'],
]) {
  test(`a request with ${description} gets a 400`, async () => {
    const { idToken } = await signInAnonymously();

    const response = await fetch(`${getFunctionsUrl()}/listCertificates`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${idToken}`,
        'Content-Type': 'application/json',
      },
      body: `{"data": ${dataJson}}`,
    });

    const { error } = await response.json();
    assert.deepEqual(
      [response.status, error.details.reason],
      [400, 'invalidRequest'],
    );
  });
}

test('the dev entry exports the production functions and its own two', async () => {
  const devFunctions = await import('../../../../dev/functions/index.js');

  assert.deepEqual(
    Object.keys(devFunctions),
    [
      ...Object.keys(createFunctions({})),
      'advanceClock',
      'runScheduledFunction',
    ].sort(),
  );
});
