import { createFakeStorage } from '../../../../dev/fakes/storage.js';
import {
  CACHE_FORMAT_VERSION,
  SYNC_KEY,
} from '../../../../src/application/localStore/cacheFormat.js';
import { queueEdit } from '../../../../src/application/sync/queueEdit.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import { buildCertificate, buildEvent, NOW_MS } from '../../support/records.js';

const certificates = Array.from({ length: 40 }, (_, index) =>
  buildCertificate({ host: `site-${index}.example.com` }),
);
const events = [buildEvent(certificates[0])];

function isCertificateKey(key) {
  return key.startsWith('certleaf/certificates/');
}

/** Lets storage write entryCount more entries, as if the process then crashed. */
function failAfterWrites(storage, entryCount) {
  let remainingCount = entryCount;
  return jest.spyOn(storage, 'multiSet').mockImplementation(async pairs => {
    // The order within one multiSet is unspecified; this is the worst one.
    for (const [key, value] of [...pairs].reverse()) {
      if (remainingCount === 0) {
        throw new Error('The write was interrupted');
      }
      remainingCount -= 1;
      storage.entries.set(key, value);
    }
  });
}

test('a restart shows the cached data without a network call', async () => {
  const { backend, restartServices } = await createTestServices({
    certificates,
    events,
    installation: { proOwned: true },
    settings: { failAlertAfter: 5 },
  });

  const { localStore } = await restartServices();

  expect(backend.calls).toEqual([]);
  expect(localStore.getOptimisticData()).toMatchObject({
    certificates,
    events,
    installation: { proOwned: true },
    settings: { failAlertAfter: 5 },
    lastSyncedAt: NOW_MS,
  });
});

test('a sync with nothing new rewrites only the sync entry', async () => {
  const { services } = await createTestServices({ certificates, events });
  const multiSet = jest.spyOn(services.storage, 'multiSet');
  services.clock.advance(1000);

  await syncData(services);

  expect(multiSet.mock.calls.flat(2).map(([key]) => key)).toEqual([SYNC_KEY]);
});

test('one changed certificate rewrites one chunk', async () => {
  const { services, backend } = await createTestServices({ certificates });
  const multiSet = jest.spyOn(services.storage, 'multiSet');
  const [firstCertificate, ...otherCertificates] = certificates;
  backend.records.certificates = [
    { ...firstCertificate, label: 'Shop' },
    ...otherCertificates,
  ];

  await syncData(services);

  const writtenKeys = multiSet.mock.calls.flat(2).map(([key]) => key);
  expect(writtenKeys.filter(isCertificateKey)).toHaveLength(1);
});

test.each([0, 1, 2, 3, 4])(
  'a crash after %i written entries loses no event',
  async entryCount => {
    const newEvents = certificates.slice(0, 3).map(item => buildEvent(item));
    const { services, backend, restartServices } = await createTestServices({
      certificates,
    });
    backend.handlers.listEvents = ({ syncCursor }) => ({
      events: syncCursor === 'after-events' ? [] : newEvents,
      syncCursor: 'after-events',
      pageCursor: null,
    });
    const failingWrites = failAfterWrites(services.storage, entryCount);
    await syncData(services);
    failingWrites.mockRestore();

    const restartedServices = await restartServices();
    await syncData(restartedServices);

    expect(
      restartedServices.localStore.getOptimisticData().events,
    ).toHaveLength(3);
  },
);

test('a failed write is repeated with the next change', async () => {
  const { services, restartServices } = await createTestServices({
    certificates,
    isSynced: false,
  });
  const failingWrites = failAfterWrites(services.storage, 0);
  await syncData(services);
  failingWrites.mockRestore();

  await services.localStore.setCachedValue('example', true);

  const { localStore } = await restartServices();
  expect(localStore.getOptimisticData().certificates).toEqual(certificates);
});

describe.each([
  ['corrupt', '{"formatVersion":1,"val'],
  [
    'of another format version',
    JSON.stringify({ formatVersion: CACHE_FORMAT_VERSION + 1, value: {} }),
  ],
])('with a chunk that is %s', (_, text) => {
  async function restartWithUnreadableChunk() {
    const { services, restartServices } = await createTestServices({
      certificates,
      isOnline: false,
    });
    await queueEdit(services, 'updateSettings', { failAlertAfter: 5 });
    const { entries } = services.storage;
    entries.set([...entries.keys()].find(isCertificateKey), text);
    return (await restartServices()).localStore.getOptimisticData();
  }

  test('the cursors are reset', async () => {
    expect(await restartWithUnreadableChunk()).toMatchObject({
      certificateCursor: null,
      eventCursor: null,
    });
  });

  test('the queued edits are kept', async () => {
    expect((await restartWithUnreadableChunk()).queuedEdits).toHaveLength(1);
  });
});

test('the app works from memory when storage cannot be read', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('I/O error'));

  const { services } = await createTestServices({ certificates, storage });

  expect(services.localStore.getOptimisticData().certificates).toEqual(
    certificates,
  );
});
