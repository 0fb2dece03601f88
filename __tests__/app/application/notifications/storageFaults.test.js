import {
  SYNC_KEY,
  VALUES_KEY,
} from '../../../../src/application/localStore/cacheFormat.js';
import { queueEdit } from '../../../../src/application/sync/queueEdit.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import { buildCertificate, buildEvent } from '../../support/records.js';

const certificate = buildCertificate();
const oldEvent = buildEvent(certificate);
const newEvent = buildEvent(certificate, { type: 'invalid', threshold: null });
const STORAGE_ERROR = new Error('The storage failed');

/** Returns a phone that has notified oldEvent, while newEvent waits in the backend. */
async function createFixture() {
  const fixture = await createTestServices({
    certificates: [certificate],
    permissionStatus: 'granted',
  });
  const { services, backend } = fixture;
  backend.records.events = [oldEvent];
  await syncData(services);
  backend.records.events = [oldEvent, newEvent];

  return {
    ...fixture,
    storage: services.storage,
    getDisplayedIds: () =>
      services.notifications.state.displayed.map(({ id }) => id),
  };
}

function failOneRead(storage) {
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(STORAGE_ERROR);
}

function failReadsOfValues(storage) {
  const { getItem } = storage;
  storage.multiGet = () => Promise.reject(STORAGE_ERROR);
  storage.getItem = key =>
    key === VALUES_KEY ? Promise.reject(STORAGE_ERROR) : getItem(key);
}

function failAllReads(storage) {
  jest.spyOn(storage, 'multiGet').mockRejectedValue(STORAGE_ERROR);
  jest.spyOn(storage, 'getItem').mockRejectedValue(STORAGE_ERROR);
}

function failWrites(storage) {
  storage.multiSet = () => Promise.reject(STORAGE_ERROR);
}

const corruptValues = storage => storage.entries.set(VALUES_KEY, '{"form');
const corruptSyncEntry = storage => storage.entries.set(SYNC_KEY, '{"form');

test.each([
  ['one failed read', [failOneRead]],
  ['unreadable values', [failReadsOfValues]],
  ['corrupt values', [corruptValues]],
  ['corrupt values and cursors', [corruptValues, corruptSyncEntry]],
  ['full storage', [failWrites]],
  ['corrupt values on full storage', [corruptValues, failWrites]],
])('with %s, three launches notify each alert once', async (_, faults) => {
  const { storage, restartServices, getDisplayedIds } = await createFixture();
  faults.forEach(injectFault => injectFault(storage));

  for (let launchIndex = 0; launchIndex < 3; launchIndex += 1) {
    await syncData(await restartServices());
  }

  expect(getDisplayedIds()).toEqual([oldEvent.id, newEvent.id]);
});

test('an offline launch with unreadable storage keeps the widget summary', async () => {
  const { services, storage, restartServices } = await createFixture();
  const summary = services.widgets.getPublishedSummary();
  failAllReads(storage);
  services.connectivity.setConnected(false);

  await syncData(await restartServices());

  expect(services.widgets.getPublishedSummary()).toBe(summary);
});

describe('when storage becomes readable after the launch', () => {
  test('the alert that arrived meanwhile is notified', async () => {
    const { storage, restartServices, getDisplayedIds } = await createFixture();
    failAllReads(storage);
    const services = await restartServices();
    await syncData(services);
    jest.restoreAllMocks();

    await syncData(services);

    expect(getDisplayedIds()).toEqual([oldEvent.id, newEvent.id]);
  });

  test('the stored edits and the newer ones are sent in order', async () => {
    const { services, backend, storage, restartServices } =
      await createFixture();
    services.connectivity.setConnected(false);
    await queueEdit(services, 'updateSettings', { failAlertAfter: 5 });
    await syncData(services);
    failAllReads(storage);
    const restartedServices = await restartServices();
    await queueEdit(restartedServices, 'updateSettings', { failAlertAfter: 2 });
    await syncData(restartedServices);
    jest.restoreAllMocks();
    services.connectivity.setConnected(true);

    await syncData(restartedServices);

    expect(backend.getRequests('updateSettings')).toEqual([
      { failAlertAfter: 5 },
      { failAlertAfter: 2 },
    ]);
  });
});
