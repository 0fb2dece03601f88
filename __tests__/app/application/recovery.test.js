import { SECOND_MS } from '@certleaf/domain';

import { createRecoveryCode } from '../../../src/application/recovery/recoveryCode.js';
import { transferInstallation } from '../../../src/application/recovery/transferInstallation.js';
import { queueEdit } from '../../../src/application/sync/queueEdit.js';
import { syncData } from '../../../src/application/sync/syncData.js';
import { DELETION_NOTICE_KEY } from '../../../src/application/sync/syncNotices.js';
import { createTestServices } from '../support/createTestServices.js';
import { buildCertificate, buildEvent, NOW_MS } from '../support/records.js';
import { RECOVERY_CODE, receiveTransfer } from '../support/transfer.js';

test('createRecoveryCode writes the code to no storage', async () => {
  const { services } = await createTestServices({
    handlers: { createRecoveryCode: () => ({ recoveryCode: RECOVERY_CODE }) },
  });

  await createRecoveryCode(services);
  await syncData(services);

  expect(JSON.stringify([...services.storage.entries])).not.toContain('7KQ2');
});

describe.each([
  ['no record', null],
  ['restored purchases', { proOwned: true }],
])('a receiving phone with %s', (_, installation) => {
  async function setUpReceivingPhone() {
    const setup = await createTestServices({
      installation,
      permissionStatus: 'granted',
    });
    setup.backend.handlers.transferInstallation = () =>
      receiveTransfer(setup.backend);
    await transferInstallation(setup.services, RECOVERY_CODE, () => {});
    return setup;
  }

  test('notifies only the alerts that follow the transfer', async () => {
    const { services, backend } = await setUpReceivingPhone();
    const newEvent = buildEvent(backend.records.certificates[0], {
      createdAt: NOW_MS + SECOND_MS,
    });
    backend.records.events.unshift(newEvent);

    await syncData(services);

    expect(services.notifications.state.displayed).toMatchObject([
      { id: newEvent.id },
    ]);
  });

  test('does not say that its setup was moved', async () => {
    const { services } = await setUpReceivingPhone();

    expect(services.localStore.getCachedValue(DELETION_NOTICE_KEY)).toBe(false);
  });
});

describe('the old phone', () => {
  async function setUpOldPhone() {
    const setup = await createTestServices({
      certificates: [buildCertificate()],
      isOnline: false,
      permissionStatus: 'granted',
    });
    setup.backend.handlers.deleteCloudData();
    return setup;
  }

  function reconnect(services) {
    services.connectivity.setConnected(true);
    return syncData(services);
  }

  test('cancels its reminders', async () => {
    const { services } = await setUpOldPhone();
    expect(await services.notifications.getScheduledIds()).not.toEqual([]);

    await reconnect(services);

    expect(await services.notifications.getScheduledIds()).toEqual([]);
  });

  test('drops a queued setting, which would create the record again', async () => {
    const { services, backend } = await setUpOldPhone();
    await queueEdit(services, 'updateSettings', { failAlertAfter: 1 });

    await reconnect(services);

    expect(backend.records.installation).toBeNull();
    expect(services.localStore.getConfirmedData().queuedEdits).toEqual([]);
  });
});

describe('two phones with one uid', () => {
  const certificates = ['a.example.com', 'b.example.com'].map(host =>
    buildCertificate({ host }),
  );

  async function setUpPhones() {
    const { services, backend } = await createTestServices({
      certificates,
      permissionStatus: 'granted',
    });
    const { services: otherServices } = await createTestServices({
      adapters: { api: backend },
      permissionStatus: 'granted',
    });
    const phones = [services, otherServices];
    return {
      backend,
      phones,
      syncPhones: () => Promise.all(phones.map(syncData)),
    };
  }

  test('both end with the edits of both', async () => {
    const { backend, phones, syncPhones } = await setUpPhones();
    await queueEdit(phones[0], 'deleteCertificates', {
      certificateIds: [certificates[0].id],
    });
    await queueEdit(phones[1], 'updateSettings', { failAlertAfter: 1 });
    backend.records.certificates = [
      ...backend.records.certificates,
      buildCertificate({ host: 'c.example.com' }),
    ];

    await syncPhones();
    await syncPhones();

    const expectedData = {
      certificates: [{ host: 'b.example.com' }, { host: 'c.example.com' }],
      settings: { failAlertAfter: 1 },
    };
    expect(
      phones.map(({ localStore }) => localStore.getConfirmedData()),
    ).toMatchObject([expectedData, expectedData]);
  });

  test('each notifies a new alert once', async () => {
    const { backend, phones, syncPhones } = await setUpPhones();
    backend.records.events = [buildEvent(certificates[0])];

    await syncPhones();
    await syncPhones();

    expect(
      phones.map(({ notifications }) => notifications.state.displayed.length),
    ).toEqual([1, 1]);
  });
});
