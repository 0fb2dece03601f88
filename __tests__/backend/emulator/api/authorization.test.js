import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';

import { buildServedResult } from '../../support/fakeProber.js';
import { setUpCertificate } from '../../support/scenarios.js';
import { START_MS } from '../../support/testBackend.js';

const {
  backend,
  client: owner,
  certificateId,
} = await setUpCertificate({
  productId: 'pro',
  probeResult: buildServedResult(START_MS + 5 * DAY_MS),
  network: {
    resolver: { resolve4: async () => ['203.0.113.10'] },
    isAllowedAddress: () => true,
  },
  adapters: () => ({
    mailer: {
      getUnsubscribeUrl: () => 'https://example.org/',
      sendMail: async () => ({ failureCause: null }),
    },
  }),
});
const {
  events: [event],
} = await owner.callFunction('listEvents');
const { channel: email } = await owner.callFunction('addEmail', {
  address: 'ops@example.org',
});
const { channel: webhook } = await owner.callFunction('addWebhook', {
  url: 'https://hooks.example.com/alerts',
  format: 'generic',
});

const otherClient = backend.createClient();
await otherClient.buyProduct('pro');

const OTHER_FUNCTION_NAMES = [
  'dispatchAlerts',
  'recheckPurchases',
  'runCheckJob',
  'runChecks',
  'unsubscribeEmail',
];
const CALLABLE_NAMES = Object.keys(backend.functions).filter(
  functionName => !OTHER_FUNCTION_NAMES.includes(functionName),
);

/** Requests for one record of the owner. */
const REFUSED_REQUESTS = {
  checkNow: { certificateId },
  deleteCertificate: { certificateId },
  getCertificate: { certificateId },
  listSnapshots: { certificateId },
  markRenewed: { certificateId },
  recheckRenewal: { certificateId },
  updateCertificate: { certificateId, paused: true },
  changeEmailAddress: { channelId: email.id, address: 'other@example.org' },
  sendTestEmail: { channelId: email.id },
  sendTestWebhook: { channelId: webhook.id },
  sendVerificationCode: { channelId: email.id },
  updateChannel: { channelId: webhook.id, enabled: false },
  verifyEmail: { channelId: email.id, code: '123456' },
};

/** These skip an unknown id, so that the app can repeat them. */
const IGNORED_REQUESTS = {
  deleteCertificates: { certificateIds: [certificateId] },
  deleteChannel: { channelId: webhook.id },
  listEvents: { certificateId },
  markEventsRead: { eventIds: [event.id] },
  updateCertificates: { certificateIds: [certificateId], paused: true },
};

const CALLABLES_WITHOUT_RECORD_ID = [
  'addCertificate',
  'addEmail',
  'addWebhook',
  'deleteCloudData',
  'getInstallation',
  'importBatch',
  'listCertificates',
  'listChannels',
  'listDeliveries',
  'registerPushToken',
  'updateSettings',
  'verifyPurchase',
];

/** Returns the path and commit time of every document of the owner. */
async function listOwnerDocuments() {
  const installationRef = backend.firestore.doc(`installations/${owner.uid}`);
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
      ...Object.keys(REFUSED_REQUESTS),
      ...Object.keys(IGNORED_REQUESTS),
      ...CALLABLES_WITHOUT_RECORD_ID,
    ].sort(),
    CALLABLE_NAMES.toSorted(),
  );
});

describe('without a token', () => {
  for (const functionName of CALLABLE_NAMES) {
    test(`${functionName} is refused`, async () => {
      await assert.rejects(backend.functions[functionName].run({ data: {} }), {
        code: 'unauthenticated',
      });
    });
  }
});

describe("with another installation's ids", () => {
  for (const [functionName, request] of Object.entries(REFUSED_REQUESTS)) {
    test(`${functionName} is refused and changes nothing`, async () => {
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
  ]) {
    test(`${functionName} ${JSON.stringify(request)} is refused`, async () => {
      await assert.rejects(otherClient.callFunction(functionName, request), {
        reason: 'invalidRequest',
      });
    });
  }
});

test('an id that is a path is refused', async () => {
  await assert.rejects(
    otherClient.callFunction('getCertificate', {
      certificateId: `../../${owner.uid}/certificates/${certificateId}`,
    }),
    { reason: 'invalidRequest' },
  );
});
