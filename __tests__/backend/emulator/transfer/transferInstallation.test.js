import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@certleaf/domain';

import { createEventBurst } from '../../support/alertEvents.js';
import { setUpReleasedBackend } from '../../support/releasedData.js';
import {
  assertNoData,
  getInstallation,
  listEventTypes,
} from '../../support/scenarios.js';
import { readDocuments, setUpTransfer } from '../../support/transferBackend.js';

describe('transferInstallation', () => {
  test('moves every document unchanged, also past one page', async t => {
    const { backend, source, target, transferTo } = await setUpTransfer(t);
    await source.storeEvents(createEventBurst(251));
    const documents = await readDocuments(backend, source);

    await transferTo(target);

    assert.deepEqual(await readDocuments(backend, target), documents);
    await assertNoData(backend, source);
  });

  test('moves the data of release 1.0.0', async () => {
    const { backend, client: source } = await setUpReleasedBackend();
    const documents = await readDocuments(backend, source);
    const request = await source.callFunction('createRecoveryCode');
    const target = backend.createClient();

    await target.callFunction('transferInstallation', request);

    assert.deepEqual(await readDocuments(backend, target), documents);
  });

  test('leaves the source no purchase', async t => {
    const { source, target, transferTo } = await setUpTransfer(t);

    await transferTo(target);

    await source.callFunction('addCertificate', { host: 'example.net' });
    assert.equal((await getInstallation(source)).proOwned, false);
  });

  test('raises no alert again', async t => {
    const { backend, target, transferTo } = await setUpTransfer(t);
    await transferTo(target);
    backend.clock.advance(DAY_MS);

    await backend.runChecks();

    assert.equal(backend.prober.probedHosts.length, 2);
    assert.deepEqual(await listEventTypes(target), ['expiryReminder']);
  });

  test('keeps the retry of a failed message, with its webhook-id', async t => {
    const { backend, target, failedRequest, transferTo } =
      await setUpTransfer(t);
    await transferTo(target);

    await backend.dispatchAfter(MINUTE_MS);

    assert.deepEqual(
      backend.receiver.requests.map(({ headers }) => headers['webhook-id']),
      [failedRequest.headers['webhook-id']],
    );
  });

  test('answers a repeated request as it did the first', async t => {
    const { target, transferTo } = await setUpTransfer(t);
    const response = await transferTo(target);

    assert.deepEqual(await transferTo(target), response);
  });

  test("changes nothing when the code is the caller's own", async t => {
    const { source, transferTo } = await setUpTransfer(t);
    const installation = await getInstallation(source);

    assert.deepEqual(await transferTo(source), { installation });
  });

  test('moves the code too, so it can move the setup back', async t => {
    const { backend, source, target, transferTo } = await setUpTransfer(t);
    const documents = await readDocuments(backend, source);
    await transferTo(target);

    await transferTo(source);
    await backend.runQueuedJobs();

    assert.deepEqual(await readDocuments(backend, source), documents);
    await assertNoData(backend, target);
  });
});

describe('a caller that has a record', () => {
  test('keeps its purchases, and one that both hold counts once', async t => {
    const { source, target, transferTo } = await setUpTransfer(t);
    const pack = {
      platform: 'ios',
      productId: 'slots_5',
      transactionId: 'dev-1',
    };
    await source.callFunction('verifyPurchase', pack);
    await target.callFunction('verifyPurchase', pack);
    await target.buyProduct('slots_20');

    const { installation } = await transferTo(target);

    assert.equal(installation.slotTotal, 3 + 5 + 20);
    assert.equal(installation.proOwned, true);
  });

  test('gets the settings of the source', async t => {
    const { source, target, transferTo } = await setUpTransfer(t);
    const { settings } = await source.callFunction('updateSettings', {
      failAlertAfter: 5,
    });
    await target.callFunction('updateSettings', { reminderDays: [2] });

    await transferTo(target);

    const response = await target.callFunction('getInstallation');
    assert.deepEqual(response.settings, settings);
  });

  for (const [functionName, request] of [
    ['addCertificate', { host: 'example.net' }],
    ['addWebhook', { url: 'https://hooks.example.com', format: 'generic' }],
  ]) {
    test(`is rejected after ${functionName}, and the source stays`, async t => {
      const { source, target, transferTo } = await setUpTransfer(t);
      await target.buyProduct('pro');
      await target.callFunction(functionName, request);

      await assert.rejects(transferTo(target), {
        reason: 'installationNotEmpty',
      });

      assert.equal((await getInstallation(source)).certificateCount, 1);
    });
  }
});
