import { buildAlertItems } from '@certleaf/domain';

import { createFakeStorage } from '../../dev/fakes/storage.js';
import { publishState } from '../../src/application/sync/publishState.js';
import { syncData } from '../../src/application/sync/syncData.js';
import { parseBackup } from '../../src/domain/export/backup.js';
import backup from '../fixtures/1.0.0/backup.json';
import entryByKey from '../fixtures/1.0.0/deviceCache.json';
import { createTestServices } from './support/createTestServices.js';

/** The time at which the fixtures were written. */
const FIXTURE_TIME_MS = Date.parse('2027-01-10T11:50:00Z');

const { installation, settings } = entryByKey['certleaf/sync'].value;
const { queuedEdits } = entryByKey['certleaf/edits'].value;

function sortById(records) {
  return [...records].sort((left, right) => left.id.localeCompare(right.id));
}

function listCachedRecords(collectionName) {
  return sortById(
    Object.entries(entryByKey)
      .filter(([key]) => key.startsWith(`certleaf/${collectionName}/`))
      .flatMap(([, entry]) => entry.value),
  );
}

async function openReleasedCache() {
  const setup = await createTestServices({
    isSynced: false,
    nowMs: FIXTURE_TIME_MS,
    permissionStatus: 'granted',
    installation,
    storage: createFakeStorage(
      Object.entries(entryByKey).map(([key, entry]) => [
        key,
        JSON.stringify(entry),
      ]),
    ),
  });
  await setup.services.localStore.loadCache();
  return { ...setup, data: setup.services.localStore.getConfirmedData() };
}

describe('the device cache of release 1.0.0', () => {
  test('keeps the installation, the settings and the queue', async () => {
    const { data } = await openReleasedCache();

    expect(data).toMatchObject({ installation, settings, rejectedEdits: [] });
    expect(data.queuedEdits).toHaveLength(3);
  });

  test('keeps every certificate', async () => {
    const { data } = await openReleasedCache();

    const expected = listCachedRecords('certificates').map(certificate => ({
      ...certificate,
      recentChecks: certificate.recentChecks.map(
        ([checkedAt, status, failureReason]) => ({
          checkedAt,
          status,
          failureReason,
        }),
      ),
    }));
    expect(sortById(data.certificates)).toMatchObject(expected);
  });

  test('keeps every event', async () => {
    const { data } = await openReleasedCache();

    expect(sortById(data.events)).toMatchObject(listCachedRecords('events'));
  });

  test('shows none of its lasting problems as resolved', async () => {
    const { data } = await openReleasedCache();

    expect(
      buildAlertItems(data).filter(({ leftCount }) => leftCount > 0),
    ).toHaveLength(data.events.length);
  });

  test('keeps every cached response', async () => {
    const { data } = await openReleasedCache();

    expect(sortById(data.queryResults)).toMatchObject(
      listCachedRecords('queries'),
    );
  });

  test('sends its queued edits in order', async () => {
    const { services, backend } = await openReleasedCache();

    await syncData(services);

    const editNames = queuedEdits.map(edit => edit.functionName);
    expect(
      backend.calls.filter(call => editNames.includes(call.functionName)),
    ).toEqual(
      queuedEdits.map(({ functionName, request }) => ({
        functionName,
        request,
      })),
    );
  });

  test('lists every certificate again, for the fields that it lacks', async () => {
    const { services, backend } = await openReleasedCache();

    await syncData(services);

    expect(backend.getRequests('listCertificates')).toEqual([{}]);
  });

  test('notifies none of its unread alerts again', async () => {
    const { services } = await openReleasedCache();
    // One of the queued edits marks every alert read.
    await services.localStore.setFields({ queuedEdits: [] });

    await publishState(services);

    expect(services.notifications.state).toMatchObject({
      badgeCount: listCachedRecords('events').length,
      displayed: [],
    });
  });
});

test('a backup of release 1.0.0 keeps its settings and every entry', () => {
  expect(parseBackup(JSON.stringify(backup))).toMatchObject({
    settings: backup.settings,
    entries: backup.certificates,
  });
});

test('a backup of release 1.0.0 resets no setting that it lacks', () => {
  expect(parseBackup(JSON.stringify(backup)).settings).toEqual(backup.settings);
});
