import { HOUR_MS } from '@certleaf/domain';

import { queueEdit } from '../../../../src/application/sync/queueEdit.js';
import {
  storeCheckResult,
  storeInstallation,
} from '../../../../src/application/sync/storeResults.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import { delayNextResponse } from '../../support/delayNextResponse.js';
import { createErrorHandler } from '../../support/handlers.js';
import {
  buildCertificate,
  buildEvent,
  buildInstallation,
  NOW_MS,
} from '../../support/records.js';

const shop = buildCertificate({ host: 'shop.example.com' });
const blog = buildCertificate({ host: 'blog.example.com' });

test('a sync with nothing new makes three calls, both lists with a cursor', async () => {
  const { services, backend } = await createTestServices({
    certificates: [shop, blog],
  });

  await syncData(services);

  expect(backend.calls).toEqual([
    { functionName: 'getInstallation', request: {} },
    {
      functionName: 'listCertificates',
      request: { syncCursor: 'certificate-cursor' },
    },
    { functionName: 'listEvents', request: { syncCursor: 'event-cursor' } },
  ]);
});

test('a sync of a fresh installation only asks whether it exists', async () => {
  const { services, backend } = await createTestServices({
    installation: null,
    isSynced: false,
  });

  await syncData(services);

  expect(backend.calls).toEqual([
    { functionName: 'getInstallation', request: {} },
  ]);
  expect(services.localStore.getOptimisticData()).toMatchObject({
    lastSyncedAt: NOW_MS,
    syncError: null,
  });
});

test('syncs requested during a sync share one further run', async () => {
  const { services, backend } = await createTestServices();
  const delay = delayNextResponse(backend, 'getInstallation');
  syncData(services);
  await delay.pendingRequest;

  const laterSyncs = [
    syncData(services),
    syncData(services),
    syncData(services),
  ];
  delay.releaseResponse();
  await Promise.all(laterSyncs);

  expect(backend.getRequests('getInstallation')).toHaveLength(2);
});

test('a certificate that the backend no longer has is removed with its events', async () => {
  const { services, backend } = await createTestServices({
    certificates: [shop, blog],
    events: [buildEvent(shop)],
  });
  Object.assign(backend.records, { certificates: [blog], events: [] });

  await syncData(services);

  expect(services.localStore.getOptimisticData()).toMatchObject({
    certificates: [blog],
    events: [],
  });
});

test('an installation with another createdAt replaces the cache', async () => {
  const { services, backend } = await createTestServices({
    certificates: [shop],
    events: [buildEvent(shop)],
  });
  Object.assign(backend.records, {
    installation: buildInstallation({ createdAt: NOW_MS }),
    certificates: [blog],
    events: [],
  });

  await syncData(services);

  expect(backend.getRequests('listEvents')).toEqual([{}]);
  expect(services.localStore.getOptimisticData()).toMatchObject({
    certificates: [blog],
    events: [],
  });
});

test('a sync follows the event cursor through every page of changes', async () => {
  const [olderEvent, newerEvent] = [buildEvent(shop), buildEvent(shop)];
  const { services, backend } = await createTestServices({
    certificates: [shop],
  });
  const pages = {
    'event-cursor': {
      events: [olderEvent],
      syncCursor: 'second',
      pageCursor: 'second',
    },
    second: { events: [newerEvent], syncCursor: 'last', pageCursor: null },
  };
  backend.handlers.listEvents = ({ syncCursor }) => pages[syncCursor];

  await syncData(services);

  expect(services.localStore.getOptimisticData()).toMatchObject({
    events: [newerEvent, olderEvent],
    eventCursor: 'last',
  });
});

test('a failed sync keeps the data and lastSyncedAt', async () => {
  const { services, backend } = await createTestServices({
    certificates: [shop],
  });
  backend.handlers.listEvents = createErrorHandler('serverError');
  services.clock.advance(HOUR_MS);

  await syncData(services);

  expect(services.localStore.getOptimisticData()).toMatchObject({
    certificates: [shop],
    lastSyncedAt: NOW_MS,
    syncError: { reason: 'serverError' },
  });
});

describe('a response that arrives late', () => {
  test('does not undo an edit made during the sync', async () => {
    const { services, backend } = await createTestServices({
      certificates: [shop],
    });
    const delay = delayNextResponse(backend, 'listCertificates');
    syncData(services);
    await delay.pendingRequest;
    await queueEdit(services, 'updateCertificates', {
      certificateIds: [shop.id],
      paused: true,
    });
    const shownValues = new Set();
    services.localStore.subscribe(state =>
      shownValues.add(state.certificates[0].paused),
    );

    delay.releaseResponse();
    await syncData(services);

    expect([...shownValues]).toEqual([true]);
  });

  test('does not remove the first certificate, added during the sync', async () => {
    const { services, backend } = await createTestServices({
      installation: null,
    });
    const delay = delayNextResponse(backend, 'getInstallation');
    syncData(services);
    await delay.pendingRequest;
    await storeCheckResult(
      services,
      await services.api.callFunction('addCertificate', {
        host: 'example.org',
        port: 443,
      }),
    );
    const shownCounts = new Set();
    services.localStore.subscribe(state =>
      shownCounts.add(state.certificates.length),
    );

    delay.releaseResponse();
    await syncData(services);

    expect([...shownCounts]).toEqual([1]);
  });

  test('does not revert a purchase made during the sync', async () => {
    const { services, backend } = await createTestServices();
    const delay = delayNextResponse(backend, 'getInstallation');
    syncData(services);
    await delay.pendingRequest;
    backend.records.installation = buildInstallation({ proOwned: true });
    await storeInstallation(services, backend.records.installation);
    const shownValues = new Set();
    services.localStore.subscribe(state =>
      shownValues.add(state.installation.proOwned),
    );

    delay.releaseResponse();
    await syncData(services);

    expect([...shownValues]).toEqual([true]);
  });

  test('of a check does not overwrite a newer version', async () => {
    const pausedShop = { ...shop, paused: true, version: 3 };
    const { services } = await createTestServices({
      certificates: [pausedShop],
      isOnline: false,
    });

    await storeCheckResult(services, {
      certificate: { ...shop, version: 2 },
      snapshot: null,
    });

    expect(services.localStore.getOptimisticData().certificates).toEqual([
      pausedShop,
    ]);
  });

  test('of a check does not restore a deleted certificate', async () => {
    const { services } = await createTestServices({ certificates: [shop] });
    await queueEdit(services, 'deleteCertificates', {
      certificateIds: [shop.id],
    });
    await syncData(services);
    services.connectivity.setConnected(false);

    await storeCheckResult(services, { certificate: shop, snapshot: null });

    expect(services.localStore.getOptimisticData()).toMatchObject({
      certificates: [],
      queryResults: [],
    });
  });
});
