import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { setUpChannelBackend } from '../../support/channelBackend.js';
import { createServedResult } from '../../support/probeResults.js';
import { HOST } from '../../support/scenarios.js';

const backend = await setUpChannelBackend({ after });
backend.prober.setResult(HOST, createServedResult(5));
const { certificate } = await backend.callFunction('addCertificate', {
  host: HOST,
});
const certificateId = certificate.id;
const [event] = (await backend.callFunction('listEvents')).events;
const emailId = await backend.addEmail();
const webhookId = await backend.addWebhook('generic');

const otherClient = backend.createClient();
await otherClient.buyProduct('pro');

const OTHER_FUNCTION_NAMES = [
  'dispatchAlerts',
  'recheckPurchases',
  'runCheckJob',
  'runChecks',
  'runDeletionJob',
  'runDispatchJob',
  'runTransferJob',
  'unsubscribeEmail',
];
const CALLABLE_NAMES = Object.keys(backend.functions).filter(
  functionName => !OTHER_FUNCTION_NAMES.includes(functionName),
);

/** Requests for one record of the owner. */
const REJECTED_REQUESTS = {
  checkNow: { certificateId },
  deleteCertificate: { certificateId },
  getCertificate: { certificateId },
  listSnapshots: { certificateId },
  markRenewed: { certificateId },
  recheckRenewal: { certificateId },
  cancelRenewalWatch: { certificateId },
  updateCertificate: { certificateId, paused: true },
  updateEndpoint: { certificateId, host: 'example.net' },
  changeEmailAddress: { channelId: emailId, address: 'other@example.org' },
  sendTestEmail: { channelId: emailId },
  sendTestWebhook: { channelId: webhookId },
  sendVerificationCode: { channelId: emailId },
  updateChannel: { channelId: webhookId, enabled: false },
  verifyEmail: { channelId: emailId, code: '123456' },
};

/** These skip an unknown id, so that the app can repeat them. */
const IGNORED_REQUESTS = {
  deleteCertificates: { certificateIds: [certificateId] },
  deleteChannel: { channelId: webhookId },
  listEvents: { certificateId },
  markEventsNotified: { eventIds: [event.id], deviceId: 'phone-1' },
  markEventsRead: { eventIds: [event.id] },
  updateCertificates: { certificateIds: [certificateId], paused: true },
};

const CALLABLES_WITHOUT_RECORD_ID = [
  'addCertificate',
  'addEmail',
  'addWebhook',
  'createRecoveryCode',
  'deleteCloudData',
  'getInstallation',
  'importBatch',
  'listCertificates',
  'listChannels',
  'listDeliveries',
  'registerPushToken',
  'transferInstallation',
  'updateSettings',
  'verifyPurchase',
];

/** Returns the path and commit time of every document of the owner. */
async function listOwnerDocuments() {
  const { installationRef } = backend;
  const collections = await installationRef.listCollections();
  const results = await Promise.all(
    collections.map(collection => collection.select().get()),
  );
  return [
    await installationRef.get(),
    ...results.flatMap(({ docs }) => docs),
  ].map(({ ref, updateTime }) => [ref.path, updateTime]);
}

const ownerDocuments = await listOwnerDocuments();

test('the tables of this file cover every callable', () => {
  assert.deepEqual(
    [
      ...Object.keys(REJECTED_REQUESTS),
      ...Object.keys(IGNORED_REQUESTS),
      ...CALLABLES_WITHOUT_RECORD_ID,
    ].sort(),
    CALLABLE_NAMES.toSorted(),
  );
});

describe('without a token', () => {
  for (const functionName of CALLABLE_NAMES) {
    test(`${functionName} is rejected`, async () => {
      await assert.rejects(backend.functions[functionName].run({ data: {} }), {
        code: 'unauthenticated',
      });
    });
  }
});

describe("with another installation's ids", () => {
  for (const [functionName, request] of Object.entries(REJECTED_REQUESTS)) {
    test(`${functionName} is rejected and changes nothing`, async () => {
      await assert.rejects(otherClient.callFunction(functionName, request), {
        code: 'not-found',
      });

      assert.deepEqual(await listOwnerDocuments(), ownerDocuments);
    });
  }

  for (const [functionName, request] of Object.entries(IGNORED_REQUESTS)) {
    test(`${functionName} returns and changes nothing`, async () => {
      const { certificates = [], events = [] } = await otherClient.callFunction(
        functionName,
        request,
      );

      assert.deepEqual([...certificates, ...events], []);
      assert.deepEqual(await listOwnerDocuments(), ownerDocuments);
    });
  }
});

describe('without PRO', () => {
  const freeClient = backend.createClient();
  const channelId = emailId;

  for (const [functionName, request] of Object.entries({
    listSnapshots: { certificateId },
    markRenewed: { certificateId },
    recheckRenewal: { certificateId },
    cancelRenewalWatch: { certificateId },
    listChannels: {},
    listDeliveries: {},
    addEmail: { address: 'ops@example.org' },
    changeEmailAddress: { channelId, address: 'ops@example.org' },
    sendVerificationCode: { channelId },
    verifyEmail: { channelId, code: '123456' },
    sendTestEmail: { channelId },
    addWebhook: { url: 'https://hooks.example.com/', format: 'generic' },
    sendTestWebhook: { channelId },
    updateChannel: { channelId, enabled: true },
  })) {
    test(`${functionName} is rejected`, async () => {
      await assert.rejects(freeClient.callFunction(functionName, request), {
        reason: 'proRequired',
      });
    });
  }
});

describe('a request that sets a field of the server', () => {
  for (const [functionName, request] of [
    ['getInstallation', { installationId: 'another-uid' }],
    ['updateSettings', { proOwned: true }],
    ['updateSettings', { slotTotal: 628 }],
    [
      'updateCertificate',
      { certificateId: 'certificate-1', pausedReason: null },
    ],
    ['addCertificate', { host: 'example.net', status: 'ok' }],
    ['updateChannel', { channelId: 'channel-1', verified: true }],
  ]) {
    test(`${functionName} ${JSON.stringify(request)} is rejected`, async () => {
      await assert.rejects(otherClient.callFunction(functionName, request), {
        reason: 'invalidRequest',
      });
    });
  }
});

test('an id that is a path is rejected', async () => {
  await assert.rejects(
    otherClient.callFunction('getCertificate', {
      certificateId: `../../${backend.installationRef.id}/certificates/${certificateId}`,
    }),
    { reason: 'invalidRequest' },
  );
});
