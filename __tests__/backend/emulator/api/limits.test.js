import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MINUTE_MS } from '@certleaf/domain';

import { CALLABLES } from '../../../../functions/application/callables.js';
import { START_MS } from '../../support/probeResults.js';
import {
  buildEntries,
  HOST,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';

describe('a request past a limit', () => {
  const { client } = setUpClient();

  for (const [functionName, request, field, limit] of [
    ['importBatch', { entries: buildEntries(5001) }, 'entries', 5000],
    ['addCertificate', { host: HOST, label: 'a'.repeat(81) }, 'label', 80],
    ['updateSettings', { reminderDays: Array(11).fill(1) }, 'reminderDays', 10],
    ['updateSettings', { reminderDays: [366] }, 'reminderDays.0', 365],
    ['updateSettings', { failAlertAfter: 11 }, 'failAlertAfter', 10],
  ]) {
    test(`is rejected with the limit of ${field}`, async () => {
      await assert.rejects(client.callFunction(functionName, request), {
        code: 'invalid-argument',
        details: { reason: 'limitExceeded', field, limit },
      });
    });
  }
});

describe('the rate limit', () => {
  /** Returns a client that has made callCount calls of limitName at START_MS. */
  async function setUpCalls(callCount, limitName = 'onDemand') {
    const { backend, client, certificateId } = await setUpCertificate({
      productId: 'pro',
    });
    await backend.firestore
      .doc(`rateLimits/${client.uid}`)
      .update({ [limitName]: Array(callCount).fill(START_MS) });
    const checkNow = () => client.callFunction('checkNow', { certificateId });
    return { backend, client, certificateId, checkNow };
  }

  test('rejects the 61st check within a minute', async () => {
    const { backend, checkNow } = await setUpCalls(59);
    backend.clock.advance(MINUTE_MS - 1);
    await checkNow();

    await assert.rejects(checkNow(), {
      code: 'resource-exhausted',
      details: { reason: 'rateLimited', limit: 60 },
    });
  });

  test('admits exactly the remaining number of concurrent calls', async () => {
    const { checkNow } = await setUpCalls(57);

    const results = await Promise.allSettled(
      Array.from({ length: 6 }, checkNow),
    );

    assert.deepEqual(
      results.flatMap(result => result.reason?.reason ?? []),
      Array(3).fill('rateLimited'),
    );
  });

  test('admits calls again after a minute', async () => {
    const { backend, checkNow } = await setUpCalls(60);
    backend.clock.advance(MINUTE_MS);

    const { certificate } = await checkNow();

    assert.equal(certificate.lastCheckedAt, START_MS + MINUTE_MS);
  });

  for (const [functionName, request, limitName, limit] of [
    [
      'addWebhook',
      { url: 'https://example.com', format: 'generic' },
      'channel',
      60,
    ],
    [
      'updateCertificate',
      { certificateId: 'id', paused: false },
      'resume',
      120,
    ],
    [
      'updateCertificates',
      { certificateIds: [], paused: false },
      'resume',
      120,
    ],
    ['updateCertificates', { certificateIds: [], paused: true }, 'edit', 600],
    [
      'verifyPurchase',
      { platform: 'ios', productId: 'pro', transactionId: '1' },
      'purchase',
      60,
    ],
    ['deleteCloudData', {}, 'deletion', 10],
  ]) {
    test(`rejects ${functionName} after ${limit} ${limitName} calls`, async () => {
      const { client } = await setUpCalls(limit, limitName);

      await assert.rejects(client.callFunction(functionName, request), {
        details: { reason: 'rateLimited', limit },
      });
    });
  }

  test('counts a request with 628 ids as 7 calls', async () => {
    const { client } = await setUpCalls(120 - 7, 'resume');
    const resumeCertificates = idCount =>
      client.callFunction('updateCertificates', {
        certificateIds: Array(idCount).fill('id'),
        paused: false,
      });

    await resumeCertificates(628);

    await assert.rejects(resumeCertificates(1), { reason: 'rateLimited' });
  });

  test('covers every callable that does more than get or list', () => {
    const unlimitedNames = Object.keys(CALLABLES).filter(
      name => !CALLABLES[name].getRateLimitName && !/^(get|list)/.test(name),
    );

    assert.deepEqual(unlimitedNames, []);
  });

  test('for checks does not apply to edits', async () => {
    const { client, certificateId } = await setUpCalls(60);

    const { certificate } = await client.callFunction('updateCertificate', {
      certificateId,
      label: 'Shop',
    });

    assert.equal(certificate.label, 'Shop');
  });

  test('does not apply to another installation', async () => {
    const { backend } = await setUpCalls(60);

    const { certificate } = await backend
      .createClient()
      .callFunction('addCertificate', { host: HOST });

    assert.equal(certificate.status, 'ok');
  });
});
