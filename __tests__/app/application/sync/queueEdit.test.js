import { queueEdit } from '../../../../src/application/sync/queueEdit.js';
import {
  flushEdits,
  syncData,
} from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import { delayNextResponse } from '../../support/delayNextResponse.js';
import { createErrorHandler } from '../../support/handlers.js';
import { loseNextResponse } from '../../support/loseNextResponse.js';
import { buildCertificate, buildEvent } from '../../support/records.js';

const shop = buildCertificate({ host: 'shop.example.com' });
const reminder = buildEvent(shop);

function createOfflineServices() {
  return createTestServices({
    certificates: [shop],
    events: [reminder],
    isOnline: false,
  });
}

async function editShop(services, changes) {
  await queueEdit(services, 'updateCertificates', {
    certificateIds: [shop.id],
    ...changes,
  });
  await syncData(services);
}

async function reconnect(services, syncCount = 1) {
  services.connectivity.setConnected(true);
  for (let index = 0; index < syncCount; index += 1) {
    await syncData(services);
  }
}

describe.each([
  [
    'updateCertificates',
    { certificateIds: [shop.id], paused: true },
    { certificates: [{ paused: true }] },
  ],
  [
    'deleteCertificates',
    { certificateIds: [shop.id] },
    { certificates: [], events: [] },
  ],
  [
    'updateSettings',
    { failAlertAfter: 5 },
    { settings: { failAlertAfter: 5 } },
  ],
  ['markEventsRead', { eventIds: [reminder.id] }, { events: [{ read: true }] }],
])('an offline %s', (functionName, request, expected) => {
  test('applies at once', async () => {
    const { services } = await createOfflineServices();

    queueEdit(services, functionName, request);

    expect(services.localStore.getOptimisticData()).toMatchObject(expected);
  });

  test('is still applied after a restart', async () => {
    const { services, restartServices } = await createOfflineServices();
    await queueEdit(services, functionName, request);

    const { localStore } = await restartServices();

    expect(localStore.getOptimisticData()).toMatchObject(expected);
  });

  test('reaches the backend after a reconnect', async () => {
    const { services, backend } = await createOfflineServices();
    await queueEdit(services, functionName, request);

    await reconnect(services);

    expect(backend.getRequests(functionName)).toEqual([request]);
    expect(services.localStore.getOptimisticData()).toMatchObject({
      ...expected,
      queuedEdits: [],
    });
  });
});

test('edits replay in the order in which they were made', async () => {
  const { services, backend } = await createOfflineServices();
  const labels = ['First', 'Second', 'Third'];
  for (const label of labels) {
    await editShop(services, { label });
  }

  await reconnect(services);

  expect(
    backend.getRequests('updateCertificates').map(({ label }) => label),
  ).toEqual(labels);
});

test('a rejected edit is rolled back', async () => {
  const { services, backend } = await createOfflineServices();
  backend.handlers.updateCertificates = createErrorHandler('slotLimit');
  await editShop(services, { label: 'Storefront' });

  await reconnect(services);

  expect(services.localStore.getOptimisticData()).toMatchObject({
    certificates: [shop],
    rejectedEdits: [
      {
        description: 'change the label of shop.example.com',
        reason: 'slotLimit',
      },
    ],
  });
});

test('a rejected edit does not block the next one', async () => {
  const { services, backend } = await createOfflineServices();
  backend.handlers.updateCertificates = createErrorHandler('slotLimit');
  await editShop(services, { label: 'Storefront' });
  await queueEdit(services, 'updateSettings', { failAlertAfter: 5 });

  await reconnect(services);

  expect(backend.records.settings.failAlertAfter).toBe(5);
});

test('an edit whose response was lost is sent again', async () => {
  const { services, backend } = await createOfflineServices();
  loseNextResponse(backend, 'updateCertificates');
  await editShop(services, { paused: true });

  await reconnect(services, 2);

  expect(backend.getRequests('updateCertificates')).toHaveLength(2);
  expect(services.localStore.getOptimisticData()).toMatchObject({
    certificates: [{ paused: true }],
    queuedEdits: [],
    rejectedEdits: [],
  });
});

test('new events arrive while an edit keeps failing', async () => {
  const { services, backend } = await createOfflineServices();
  backend.handlers.updateCertificates = createErrorHandler('serverError');
  await editShop(services, { paused: true });
  backend.records.events = [buildEvent(shop), reminder];

  await reconnect(services);

  expect(services.localStore.getOptimisticData().events).toHaveLength(2);
});

test('an edit stays queued however often the backend fails on it', async () => {
  const { services, backend } = await createOfflineServices();
  backend.handlers.updateCertificates = createErrorHandler('serverError');
  await editShop(services, { paused: true });

  await reconnect(services, 30);

  expect(services.localStore.getOptimisticData()).toMatchObject({
    certificates: [{ paused: true }],
    queuedEdits: [{ functionName: 'updateCertificates' }],
  });
});

test('a failing edit does not hold back the edits of other functions', async () => {
  const { services, backend } = await createOfflineServices();
  backend.handlers.updateCertificates = createErrorHandler('serverError');
  await editShop(services, { paused: true });
  await queueEdit(services, 'updateSettings', { failAlertAfter: 5 });

  await reconnect(services);

  expect(backend.records.settings.failAlertAfter).toBe(5);
});

test('a later edit of the same function does not overtake a failing one', async () => {
  const { services, backend } = await createOfflineServices();
  backend.handlers.updateCertificates = jest
    .fn(backend.handlers.updateCertificates)
    .mockImplementationOnce(createErrorHandler('serverError'));
  await editShop(services, { label: 'First' });
  await editShop(services, { label: 'Second' });

  await reconnect(services, 2);

  expect(backend.records.certificates).toMatchObject([{ label: 'Second' }]);
});

test('flushEdits rejects when the sync in progress times out', async () => {
  const { services, backend } = await createTestServices();
  backend.handlers.updateSettings = jest
    .fn(() => new Promise(() => {}))
    .mockImplementationOnce(createErrorHandler('offline'));
  const delay = delayNextResponse(backend, 'updateSettings');
  await queueEdit(services, 'updateSettings', { failAlertAfter: 5 });
  await delay.pendingRequest;

  const flush = flushEdits(services);
  delay.releaseResponse();

  await expect(flush).rejects.toMatchObject({ reason: 'offline' });
});
