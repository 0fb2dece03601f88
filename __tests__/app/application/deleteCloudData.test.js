import { DEFAULT_SETTINGS, SECOND_MS } from '@certleaf/domain';

import { deleteCloudData } from '../../../src/application/deleteCloudData.js';
import { queueEdit } from '../../../src/application/sync/queueEdit.js';
import { storeCheckResult } from '../../../src/application/sync/storeResults.js';
import { syncData } from '../../../src/application/sync/syncData.js';
import { EMPTY_WIDGET_SUMMARY } from '../../../src/domain/widgets/widgetSummary.js';
import { createTestServices } from '../support/createTestServices.js';
import { delayNextResponse } from '../support/delayNextResponse.js';
import { advanceTimers, installFakeTimers } from '../support/fakeTimers.js';
import { loseNextResponse } from '../support/loseNextResponse.js';
import {
  buildCertificate,
  buildEvent,
  buildSnapshot,
} from '../support/records.js';

const shop = buildCertificate({ host: 'shop.example.com' });
const EMPTY_STATE = {
  installation: null,
  settings: DEFAULT_SETTINGS,
  certificates: [],
  events: [],
  queuedEdits: [],
};

function createServicesWithData(options) {
  return createTestServices({
    certificates: [shop],
    events: [buildEvent(shop)],
    settings: { failAlertAfter: 5 },
    permissionStatus: 'granted',
    ...options,
  });
}

test('no stored entry names a host afterwards', async () => {
  const { services } = await createServicesWithData();
  await storeCheckResult(services, {
    certificate: shop,
    snapshot: buildSnapshot(shop),
  });
  await services.localStore.setCachedValue('example', shop.host);

  await deleteCloudData(services);

  expect([...services.storage.entries.values()].join()).not.toContain(
    shop.host,
  );
});

test('the scheduled reminders are cancelled', async () => {
  const { services } = await createServicesWithData();
  expect(services.notifications.state.scheduled).not.toEqual([]);

  await deleteCloudData(services);

  expect(services.notifications.state.scheduled).toEqual([]);
});

test('the displayed notifications are removed', async () => {
  const { services } = await createServicesWithData();
  services.notifications.fireDueTriggers(shop.expiresAt);
  expect(services.notifications.state.displayed).not.toEqual([]);

  await deleteCloudData(services);

  expect(services.notifications.state.displayed).toEqual([]);
});

test('the widgets are cleared', async () => {
  const { services } = await createServicesWithData();
  const { getPublishedSummary } = services.widgets;
  expect(getPublishedSummary().entries[0].expiries).toHaveLength(1);

  await deleteCloudData(services);

  expect(getPublishedSummary()).toEqual(EMPTY_WIDGET_SUMMARY);
});

test('offline, deleteCloudData rejects and removes nothing', async () => {
  const { services } = await createServicesWithData({ isOnline: false });

  await expect(deleteCloudData(services)).rejects.toMatchObject({
    reason: 'deletionUnconfirmed',
  });

  expect(services.localStore.getOptimisticData().certificates).toEqual([shop]);
});

test('a running sync restores no data', async () => {
  const { services, backend } = await createServicesWithData();
  const delay = delayNextResponse(backend, 'listCertificates');
  const sync = syncData(services);
  await delay.pendingRequest;

  const deletion = deleteCloudData(services);
  delay.releaseResponse();
  await Promise.all([sync, deletion]);

  expect(services.localStore.getOptimisticData()).toMatchObject(EMPTY_STATE);
});

test('the response to an earlier request is rejected', async () => {
  const { services, backend } = await createServicesWithData();
  const delay = delayNextResponse(backend, 'checkNow');
  const check = services.api.callFunction('checkNow', {
    certificateId: shop.id,
  });
  await delay.pendingRequest;

  await deleteCloudData(services);
  delay.releaseResponse();

  await expect(check).rejects.toMatchObject({ reason: 'dataDeleted' });
});

test('an edit made during the deletion does not create the installation again', async () => {
  const { services, backend } = await createServicesWithData();
  const delay = delayNextResponse(backend, 'deleteCloudData');
  const deletion = deleteCloudData(services);
  await delay.pendingRequest;

  await queueEdit(services, 'updateSettings', { failAlertAfter: 2 });
  delay.releaseResponse();
  await deletion;
  await syncData(services);

  expect(backend.records.installation).toBeNull();
});

test('a deletion whose response was lost succeeds', async () => {
  const { services, backend } = await createServicesWithData();
  loseNextResponse(backend, 'deleteCloudData');

  await deleteCloudData(services);

  expect(services.localStore.getOptimisticData()).toMatchObject(EMPTY_STATE);
});

test('a long deletion succeeds as soon as the installation is gone', async () => {
  installFakeTimers();
  const { services, backend } = await createServicesWithData();
  delayNextResponse(backend, 'deleteCloudData');

  await Promise.all([deleteCloudData(services), advanceTimers(5 * SECOND_MS)]);

  expect(services.localStore.getOptimisticData()).toMatchObject(EMPTY_STATE);
});

test('a sync that finds the data deleted displays only a notice of that', async () => {
  const { services, backend } = await createServicesWithData();
  services.notifications.fireDueTriggers(shop.expiresAt);
  backend.handlers.deleteCloudData();

  await syncData(services);

  expect(services.notifications.state.displayed).toMatchObject([
    { title: 'Your setup was moved or deleted' },
  ]);
});
