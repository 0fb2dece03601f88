import assert from 'node:assert/strict';

import { MINUTE_MS } from '@certleaf/domain';

import { SUBCOLLECTION_IDS } from '../../../functions/adapters/firestore/references.js';
import { setUpChannelBackend } from './channelBackend.js';
import { createServedResult } from './probeResults.js';
import { HOST } from './scenarios.js';

/** The commits of a transfer in which every collection fits in one page. */
export const TRANSFER_STEPS = ['start', ...SUBCOLLECTION_IDS, 'end'];

/**
 * Returns a backend whose source has PRO and a document in every collection:
 * HOST has raised a reminder, whose message waits a minute for its retry.
 */
export async function setUpTransfer(t) {
  const backend = await setUpChannelBackend(t);
  const { receiver } = backend;
  const source = await backend.createProClient();
  const target = backend.createClient();
  await source.addWebhook('generic');
  backend.prober.setResult(HOST, createServedResult(20));
  const { certificate } = await source.callFunction('addCertificate', {
    host: HOST,
  });
  t.mock.method(
    receiver,
    'sendResponse',
    (_, response) => response.writeHead(503).end(),
    { times: 1 },
  );
  await backend.dispatchAfter(MINUTE_MS);
  const { recoveryCode } = await source.callFunction('createRecoveryCode');

  const transferTo = client =>
    client.callFunction('transferInstallation', { recoveryCode });

  /** Kills a transfer to target before the commit of stepName. */
  async function interruptTransfer(stepName) {
    const { mock } = t.mock.method(backend.firestore, 'batch');
    mock.mockImplementationOnce(() => {
      throw new Error('injected crash');
    }, TRANSFER_STEPS.indexOf(stepName));
    await assert.rejects(transferTo(target), /injected crash/);
    mock.restore();
  }

  return {
    backend,
    certificateId: certificate.id,
    failedRequest: receiver.requests.pop(),
    recoveryCode,
    source,
    target,
    interruptTransfer,
    transferTo,
  };
}

/** Returns the fields of every document under client's installation, by path. */
export async function readDocuments({ firestore }, client) {
  const installationRef = firestore.doc(`installations/${client.uid}`);
  const querySnapshots = await Promise.all(
    (await installationRef.listCollections()).map(collection =>
      collection.get(),
    ),
  );
  return Object.fromEntries(
    querySnapshots
      .flatMap(({ docs }) => docs)
      .map(document => [
        `${document.ref.parent.id}/${document.id}`,
        document.data(),
      ]),
  );
}
