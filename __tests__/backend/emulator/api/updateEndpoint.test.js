import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createFailureResult, SECOND_MS } from '@certleaf/domain';

import { createServedResult } from '../../support/probeResults.js';
import {
  HOST,
  importHosts,
  listCertificates,
  listCollectionIds,
  listEventTypes,
  setUpCertificate,
  setUpDueReminder,
} from '../../support/scenarios.js';

const NEW_HOST = 'shop.example.org';

function updateEndpoint({ client, certificateId }, fields) {
  return client.callFunction('updateEndpoint', {
    certificateId,
    host: NEW_HOST,
    port: 443,
    ...fields,
  });
}

function editCertificate({ client, certificateId }, changes) {
  return client.callFunction('updateCertificate', {
    certificateId,
    ...changes,
  });
}

describe('updateEndpoint', { concurrency: true }, () => {
  test('returns only the check of the new endpoint', async () => {
    const setup = await setUpCertificate({
      probeResult: createServedResult(-3),
    });

    const { certificate, snapshot } = await updateEndpoint(setup);

    assert.equal(certificate.host, NEW_HOST);
    assert.equal(certificate.currentSnapshotId, snapshot.id);
    assert.deepEqual(
      certificate.recentChecks.map(({ status }) => status),
      ['ok'],
    );
  });

  test('keeps the label, tags and overrides, and needs no free slot', async () => {
    const setup = await setUpCertificate();
    const fields = {
      label: 'Shop',
      tags: ['Acme'],
      reminderDays: [9],
      paused: true,
    };
    await editCertificate(setup, fields);
    await importHosts(setup.client, 2);

    const { certificate } = await updateEndpoint(setup);

    assert.deepEqual(certificate, {
      ...certificate,
      ...fields,
      id: setup.certificateId,
    });
  });

  test('clears acceptedFindings', async () => {
    const setup = await setUpCertificate();
    await editCertificate(setup, { acceptedFindings: ['selfSigned'] });

    const { certificate } = await updateEndpoint(setup);

    assert.deepEqual(certificate.acceptedFindings, []);
  });

  test('reports no recovery or renewal of the old endpoint', async () => {
    const setup = await setUpCertificate({
      probeResult: createServedResult(-3),
      productId: 'pro',
    });

    await updateEndpoint(setup);

    assert.deepEqual(await listEventTypes(setup.client), ['expired']);
  });

  test('alerts for the new endpoint, and leaves the old alert its host', async () => {
    const setup = await setUpCertificate({
      probeResult: createServedResult(-3),
    });
    setup.backend.prober.setResult(NEW_HOST, createServedResult(-3));
    setup.backend.clock.advance(SECOND_MS);

    await updateEndpoint(setup);

    const { events } = await setup.client.callFunction('listEvents');
    assert.deepEqual(
      events.map(({ host }) => host),
      [NEW_HOST, HOST],
    );
  });

  for (const [leafName, daysLeft] of [
    ['another', 70],
    ['the same', 50],
  ]) {
    test(`leaves one snapshot when the new endpoint has ${leafName} leaf`, async () => {
      const setup = await setUpCertificate({
        probeResult: createServedResult(50),
        productId: 'pro',
      });
      const { backend, client, certificateId } = setup;
      backend.prober.setResult(NEW_HOST, createServedResult(daysLeft));

      const { snapshot } = await updateEndpoint(setup);

      const { snapshots } = await client.callFunction('listSnapshots', {
        certificateId,
      });
      assert.deepEqual(snapshots, [snapshot]);
    });
  }

  test('changes nothing when it is repeated', async () => {
    const setup = await setUpCertificate();
    const firstResponse = await updateEndpoint(setup);
    setup.backend.clock.advance(SECOND_MS);

    assert.deepEqual(await updateEndpoint(setup), firstResponse);
  });

  test('keeps the old endpoint when connectHost resolves to a private address', async () => {
    const setup = await setUpCertificate();
    const certificates = await listCertificates(setup.client);
    setup.backend.prober.setResult(
      NEW_HOST,
      createFailureResult('dns', ['privateAddress']),
    );

    await assert.rejects(
      updateEndpoint(setup, { connectHost: 'origin.example.org' }),
      {
        details: { reason: 'notPublic', field: 'connectHost' },
      },
    );

    assert.deepEqual(await listCertificates(setup.client), certificates);
  });
});

describe('during the probe of updateEndpoint', { concurrency: true }, () => {
  test('a duplicate that is added is refused', async () => {
    const setup = await setUpCertificate();
    setup.backend.prober.runDuringNextProbe(NEW_HOST, () =>
      setup.client.callFunction('addCertificate', { host: NEW_HOST }),
    );

    await assert.rejects(updateEndpoint(setup), { reason: 'duplicate' });
  });

  test('an edit is kept', async () => {
    const setup = await setUpCertificate();
    setup.backend.prober.runDuringNextProbe(NEW_HOST, () =>
      editCertificate(setup, { label: 'Shop' }),
    );

    const { certificate } = await updateEndpoint(setup);

    assert.equal(certificate.label, 'Shop');
  });

  test('a deleted certificate stays deleted', async () => {
    const setup = await setUpCertificate();
    const { backend, client, certificateId } = setup;
    backend.prober.runDuringNextProbe(NEW_HOST, () =>
      client.callFunction('deleteCertificate', { certificateId }),
    );

    await assert.rejects(updateEndpoint(setup), { reason: 'notFound' });

    assert.deepEqual(await listCollectionIds(backend, client), []);
  });
});

describe(
  'a probe of the old endpoint is dropped',
  { concurrency: true },
  () => {
    for (const [triggerName, runCheck] of [
      ['a scheduled check', ({ backend }) => backend.runChecks()],
      [
        'checkNow',
        ({ client, certificateId }) =>
          client.callFunction('checkNow', { certificateId }),
      ],
    ]) {
      test(`in ${triggerName}`, async () => {
        const setup = await setUpDueReminder();
        setup.backend.prober.setResult(NEW_HOST, createServedResult(140));
        setup.backend.prober.runDuringNextProbe(HOST, () =>
          updateEndpoint(setup),
        );

        await runCheck(setup);

        const [{ host, status }] = await listCertificates(setup.client);
        assert.deepEqual({ host, status }, { host: NEW_HOST, status: 'ok' });
        assert.deepEqual(await listEventTypes(setup.client), []);
      });
    }
  },
);
