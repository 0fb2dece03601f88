import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createFailureResult, DAY_MS, SCHEMA_VERSION } from '@certleaf/domain';

import {
  createFakeLeaf,
  createProbeResult,
} from '../../support/probeResults.js';
import {
  FIXTURE_TIME_MS,
  setUpReleasedBackend,
} from '../../support/releasedData.js';
import { listReleasedDocuments } from '../../support/releasedDocuments.js';

const CERTIFICATES = listReleasedDocuments('certificates');
const EVENT_IDS = listReleasedDocuments('events').map(({ id }) => id);
const NEW_LEAF = createFakeLeaf({ notAfter: FIXTURE_TIME_MS + 89 * DAY_MS });

function findCertificate(host) {
  return CERTIFICATES.find(certificate => certificate.host === host);
}

/** Asserts that actual has each field of expected, at any depth. */
function assertContainsFields(actual, expected) {
  if (expected === null || typeof expected !== 'object') {
    assert.equal(actual, expected);
    return;
  }
  for (const [fieldName, value] of Object.entries(expected)) {
    assertContainsFields(actual[fieldName], value);
  }
}

function assertContainsRecords(records, documents) {
  assert.equal(records.length, documents.length);
  for (const document of documents) {
    const { checkState, updatedAt, deleteAt, dispatchPending, ...expected } =
      document;
    assertContainsFields(
      records.find(({ id }) => id === document.id),
      expected,
    );
  }
}

/** Returns the ProbeResult of the last check of a stored certificate. */
function createUnchangedResult({ addresses, failureReason, findings }) {
  if (addresses.every(({ sha256 }) => sha256 === null)) {
    return createFailureResult(failureReason, findings);
  }
  const leaves = addresses.map(entry => ({
    ...createFakeLeaf({ notAfter: entry.notAfter, findings: entry.findings }),
    sha256: entry.sha256,
  }));
  return createProbeResult(leaves, FIXTURE_TIME_MS);
}

async function checkHost({ backend, client }, host, probeResult) {
  backend.prober.setResult(host, probeResult);
  const { certificate } = await client.callFunction('checkNow', {
    certificateId: findCertificate(host).id,
  });
  return certificate;
}

async function listNewEventTypes({ client }) {
  const { events } = await client.callFunction('listEvents');
  return events
    .filter(({ id }) => !EVENT_IDS.includes(id))
    .map(({ type }) => type);
}

describe('the data of release 1.0.0', () => {
  test('keeps its installation and settings', async () => {
    const { client } = await setUpReleasedBackend();
    const [{ schemaVersion, settings, ...installation }] =
      listReleasedDocuments('installations');

    assertContainsFields(await client.callFunction('getInstallation'), {
      installation,
      settings,
    });
  });

  test('keeps every certificate', async () => {
    const { client } = await setUpReleasedBackend();

    const { certificates } = await client.callFunction('listCertificates');

    assertContainsRecords(certificates, CERTIFICATES);
  });

  test('keeps every event', async () => {
    const { client } = await setUpReleasedBackend();

    const { events } = await client.callFunction('listEvents');

    assertContainsRecords(events, listReleasedDocuments('events'));
  });

  test('keeps every snapshot', async () => {
    const { client } = await setUpReleasedBackend();

    const responses = await Promise.all(
      CERTIFICATES.map(({ id }) =>
        client.callFunction('listSnapshots', { certificateId: id }),
      ),
    );

    assertContainsRecords(
      responses.flatMap(({ snapshots }) => snapshots),
      listReleasedDocuments('snapshots'),
    );
  });

  test('keeps its channels active', async () => {
    const { client } = await setUpReleasedBackend();

    const { channels } = await client.callFunction('listChannels');

    assertContainsFields(channels, [
      { address: 'ops@example.com', verified: true, enabled: true },
      { format: 'generic', enabled: true },
    ]);
  });

  test('keeps its purchases when another one is made', async () => {
    const { client } = await setUpReleasedBackend();

    const { installation } = await client.buyProduct('slots_5');

    assert.deepEqual(installation.ownedProductIds, [
      'slots_5',
      'slots_20',
      'pro',
    ]);
  });

  test('raises no alert again while the servers are unchanged', async () => {
    const setup = await setUpReleasedBackend();

    for (const certificate of [...CERTIFICATES, ...CERTIFICATES]) {
      await checkHost(
        setup,
        certificate.host,
        createUnchangedResult(certificate),
      );
    }

    assert.deepEqual(await listNewEventTypes(setup), []);
  });

  test('raises recovered when an invalid certificate is fixed', async () => {
    const setup = await setUpReleasedBackend();

    await checkHost(
      setup,
      'invalid.example.org',
      createProbeResult([NEW_LEAF], FIXTURE_TIME_MS),
    );

    assert.deepEqual(await listNewEventTypes(setup), ['recovered']);
  });

  test('does not repeat invalid for a host that returns with its old fault', async () => {
    const setup = await setUpReleasedBackend();
    const { host, notAfter, sha256 } = findCertificate(
      'invalid-then-failing.example.org',
    );
    const leaf = {
      ...createFakeLeaf({ notAfter, findings: ['selfSigned'] }),
      sha256,
    };

    await checkHost(setup, host, createProbeResult([leaf], FIXTURE_TIME_MS));

    assert.deepEqual(await listNewEventTypes(setup), ['recovered']);
  });

  test('confirms its open renewal watch', async () => {
    const setup = await setUpReleasedBackend();

    const { renewalWatch } = await checkHost(
      setup,
      'watched.example.org',
      createProbeResult([NEW_LEAF, NEW_LEAF], FIXTURE_TIME_MS),
    );

    assert.equal(renewalWatch.state, 'confirmed');
    assert.deepEqual(await listNewEventTypes(setup), ['renewed']);
  });
});

describe('a stored certificate', () => {
  const healthyCertificate = findCertificate('healthy.example.org');

  async function setUpStoredCertificate(fields) {
    const setup = await setUpReleasedBackend();
    await setup.backend.firestore
      .doc(`installations/${setup.client.uid}/certificates/${fields.id}`)
      .set(fields);
    return setup;
  }

  test('that lacks fields is checked with their defaults', async () => {
    const { id, host, port, createdAt } = healthyCertificate;
    const setup = await setUpStoredCertificate({ id, host, port, createdAt });

    const certificate = await checkHost(
      setup,
      host,
      createFailureResult('connection'),
    );

    assertContainsFields(certificate, { status: 'error', keyCurve: null });
  });

  test('of a later schemaVersion is not overwritten', async () => {
    const setup = await setUpStoredCertificate({
      ...healthyCertificate,
      schemaVersion: SCHEMA_VERSION + 1,
    });

    await assert.rejects(
      checkHost(
        setup,
        healthyCertificate.host,
        createFailureResult('connection'),
      ),
      /schemaVersion/,
    );
  });
});
