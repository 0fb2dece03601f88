import { DAY_MS, HOUR_MS } from '@certleaf/domain';

import { queueEdit } from '../../../../src/application/sync/queueEdit.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import { buildCertificate, buildEvent, NOW_MS } from '../../support/records.js';

const certificate = buildCertificate({
  host: 'shop.example.com',
  daysLeft: 10,
});

// The first run at which certificate has 7 days left.
const REMINDER_CHECK_AT = Date.parse('2027-01-11T18:00:00Z');
const TRIGGER_AT = REMINDER_CHECK_AT + HOUR_MS;
const reminderEvent = buildEvent(certificate, { createdAt: REMINDER_CHECK_AT });

async function createFixture(options) {
  const fixture = await createTestServices({
    certificates: [certificate],
    settings: { reminderDays: [7], expiryDayAlert: false },
    permissionStatus: 'granted',
    ...options,
  });
  const { clock, notifications } = fixture.services;

  function fireTrigger() {
    clock.advance(TRIGGER_AT - NOW_MS);
    notifications.fireDueTriggers(TRIGGER_AT);
  }

  return { ...fixture, systemState: notifications.state, fireTrigger };
}

test('a reminder is scheduled after its cloud check, worded as of the last sync', async () => {
  const { systemState } = await createFixture();

  expect(systemState.scheduled).toMatchObject([
    {
      triggerAt: TRIGGER_AT,
      title: 'shop.example.com',
      body: 'Last known expiry: Jan 19 (in 7 days)\nAs of Jan 9. Open Certleaf for the latest.',
      certificateId: certificate.id,
    },
  ]);
});

test('the reminders of one day share one trigger', async () => {
  const certificates = Array.from({ length: 40 }, (_, index) =>
    buildCertificate({ daysLeft: 10, sha256: `leaf-${index}` }),
  );

  const { systemState } = await createFixture({ certificates });

  expect(systemState.scheduled).toMatchObject([
    { title: '40 expiry reminders', certificateId: null },
  ]);
});

test('a reminder does not wait for a trigger that follows its expiry', async () => {
  const certificates = ['2027-01-20T18:30:00Z', '2027-01-21T13:00:00Z']
    .map(Date.parse)
    .map(expiresAt => buildCertificate({ expiresAt, notAfter: expiresAt }));

  const { systemState } = await createFixture({
    certificates,
    settings: { reminderDays: [], expiryDayAlert: true },
  });

  expect(systemState.scheduled.map(({ triggerAt }) => triggerAt)).toEqual(
    ['2027-01-20T01:00:00Z', '2027-01-20T19:00:00Z'].map(Date.parse),
  );
});

test('only the earliest 50 days with reminders are scheduled', async () => {
  const certificates = Array.from({ length: 80 }, (_, index) =>
    buildCertificate({ daysLeft: 89 - index }),
  );

  const { systemState } = await createFixture({ certificates });

  expect(systemState.scheduled.map(({ triggerAt }) => triggerAt)).toEqual(
    Array.from({ length: 50 }, (_, index) => TRIGGER_AT + index * DAY_MS),
  );
});

test('nothing is scheduled while the permission is denied', async () => {
  const { systemState } = await createFixture({ permissionStatus: 'denied' });

  expect(systemState.scheduled).toEqual([]);
});

test('a sync that changes nothing schedules nothing again', async () => {
  const { services } = await createFixture();
  jest.spyOn(services.notifications, 'scheduleNotification');

  await syncData(services);

  expect(services.notifications.scheduleNotification).not.toHaveBeenCalled();
});

test('after edits, the triggers equal those that a new launch plans', async () => {
  const certificates = [10, 10, 11, 20].map(daysLeft =>
    buildCertificate({ daysLeft }),
  );
  const { services, systemState, restartServices } = await createFixture({
    certificates,
  });
  await queueEdit(services, 'updateSettings', { reminderDays: [7, 6] });
  await queueEdit(services, 'updateCertificates', {
    certificateIds: [certificates[1].id],
    paused: true,
  });
  await syncData(services);
  const updatedTriggers = new Set(systemState.scheduled);

  await syncData(await restartServices());

  expect(updatedTriggers).toEqual(new Set(systemState.scheduled));
});

test('a sync restores a trigger that the system dropped', async () => {
  const { services, systemState } = await createFixture();
  systemState.scheduled = [];

  await syncData(services);

  expect(systemState.scheduled).toMatchObject([{ triggerAt: TRIGGER_AT }]);
});

test('a renewal replaces the trigger with that of the new leaf', async () => {
  const { services, backend, systemState } = await createFixture();
  backend.records.certificates = [
    buildCertificate({ id: certificate.id, daysLeft: 90, version: 2 }),
  ];

  await syncData(services);

  expect(systemState.scheduled).toMatchObject([
    { triggerAt: TRIGGER_AT + 80 * DAY_MS },
  ]);
});

test.each([
  ['pausing', 'updateCertificates', { paused: true }],
  ['deleting', 'deleteCertificates', {}],
])(
  '%s a certificate offline cancels its trigger',
  async (_, functionName, changes) => {
    const { services, systemState } = await createFixture({ isOnline: false });

    await queueEdit(services, functionName, {
      certificateIds: [certificate.id],
      ...changes,
    });

    expect(systemState.scheduled).toEqual([]);
  },
);

test('an event that syncs before its trigger fires cancels the trigger', async () => {
  const { services, backend, systemState } = await createFixture();
  services.clock.advance(REMINDER_CHECK_AT - NOW_MS);
  backend.records.events = [reminderEvent];

  await syncData(services);

  expect(systemState.displayed).toMatchObject([{ id: reminderEvent.id }]);
  expect(systemState.scheduled).toEqual([]);
});

test('an event that syncs after its trigger fired is not notified again', async () => {
  const { backend, systemState, fireTrigger, restartServices } =
    await createFixture();
  fireTrigger();
  backend.records.events = [reminderEvent];

  await syncData(await restartServices());

  expect(systemState.displayed).toHaveLength(1);
});

test('a fired trigger still covers an event that a later sync brings', async () => {
  const { services, backend, systemState, fireTrigger } = await createFixture();
  fireTrigger();
  await syncData(services);
  backend.records.events = [reminderEvent];

  await syncData(services);

  expect(systemState.displayed).toHaveLength(1);
});

test('a fired trigger does not cover another threshold of the same leaf', async () => {
  const { services, backend, systemState, fireTrigger } = await createFixture();
  fireTrigger();
  backend.records.events = [buildEvent(certificate, { threshold: 3 })];

  await syncData(services);

  expect(systemState.displayed).toHaveLength(2);
});

test('a fired reminder is not scheduled again when its check time moves', async () => {
  const { services, systemState, fireTrigger } = await createFixture({
    isOnline: false,
  });
  fireTrigger();

  for (const paused of [true, false]) {
    await queueEdit(services, 'updateCertificates', {
      certificateIds: [certificate.id],
      paused,
    });
  }

  expect(systemState.scheduled).toEqual([]);
});

test('an event replaces a trigger that the system has delayed', async () => {
  const { services, backend, systemState } = await createFixture();
  services.clock.advance(TRIGGER_AT + HOUR_MS - NOW_MS);
  backend.records.events = [reminderEvent];

  await syncData(services);

  expect(systemState.displayed).toMatchObject([{ id: reminderEvent.id }]);
  expect(systemState.scheduled).toEqual([]);
});
