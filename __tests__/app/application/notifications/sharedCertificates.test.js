import { DAY_MS, HOUR_MS, RUN_INTERVAL_MS } from '@certleaf/domain';

import { markEventsRead } from '../../../../src/application/events.js';
import { handleNotificationPress } from '../../../../src/application/notifications/notificationPresses.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import { buildEvent, NOW_MS } from '../../support/records.js';
import {
  buildSharedCertificates,
  toRenewedCertificate,
} from '../../support/sharedLeaf.js';

const FAILURE = { type: 'checkFailing', summary: 'Timed out', threshold: null };
const FIRST_RUN_AT = Date.parse('2027-01-09T18:00:00Z');

const expiringCertificates = buildSharedCertificates(40);
const [firstCertificate, secondCertificate] = expiringCertificates;
// Their checks with 30 days left fall on two UTC days.
const staggeredCertificates = buildSharedCertificates(4, { daysLeft: 33 }).map(
  (certificate, index) => ({
    ...certificate,
    nextCheckAt: FIRST_RUN_AT + index * RUN_INTERVAL_MS,
  }),
);

/** Returns certificate after a check, an hour after NOW_MS, that found it renewed. */
function renewCertificate(certificate) {
  return {
    ...toRenewedCertificate(certificate),
    lastCheckedAt: NOW_MS + HOUR_MS,
    version: 2,
  };
}

async function createFixture(certificates) {
  const { services, backend } = await createTestServices({
    certificates,
    settings: { reminderDays: [30, 7], expiryDayAlert: false },
    permissionStatus: 'granted',
  });

  /** Syncs an event of certificate, an hour after the previous one. */
  function syncEvent(certificate, fields) {
    services.clock.advance(HOUR_MS);
    const createdAt = services.clock.getNowMs();
    backend.records.events = [
      ...backend.records.events,
      buildEvent(certificate, { createdAt, ...fields }),
    ];
    return syncData(services);
  }

  return {
    services,
    backend,
    systemState: services.notifications.state,
    syncEvent,
  };
}

test('the first reminder counts every host of the certificate', async () => {
  const { systemState, syncEvent } = await createFixture(expiringCertificates);

  await syncEvent(firstCertificate);

  expect(systemState.displayed).toMatchObject([
    {
      title: '*.example.com',
      body: 'Expires in 7 days, 40 hosts\nsite0.example.com, site1.example.com, site2.example.com and 37 more',
    },
  ]);
});

test('the reminder of another host adds no notification or badge count', async () => {
  const { systemState, syncEvent } = await createFixture(expiringCertificates);
  await syncEvent(firstCertificate);
  systemState.displayed = [];

  await syncEvent(secondCertificate);

  expect(systemState).toMatchObject({ displayed: [], badgeCount: 1 });
});

test('a read reminder stays read when another host raises it', async () => {
  const { services, systemState, syncEvent } =
    await createFixture(expiringCertificates);
  await syncEvent(firstCertificate);
  await markEventsRead(services, [systemState.displayed[0].id]);

  await syncEvent(secondCertificate);
  await syncData(services);

  expect(systemState.badgeCount).toBe(0);
});

test('the reminder of a host that was added later replaces the notification', async () => {
  const { backend, systemState, syncEvent } = await createFixture([
    firstCertificate,
  ]);
  await syncEvent(firstCertificate);
  backend.records.certificates = [
    firstCertificate,
    { ...secondCertificate, createdAt: NOW_MS + 2 * HOUR_MS },
  ];

  await syncEvent(secondCertificate);

  expect(systemState.displayed).toMatchObject([
    { body: expect.stringContaining('2 hosts') },
  ]);
});

test.each([
  ['no host', 0, []],
  ['another host', 1, [secondCertificate]],
])(
  'a reminder that syncs after its renewal, with %s left, gives %i notifications',
  async (_, expectedCount, leftCertificates) => {
    const { backend, systemState, syncEvent } = await createFixture([
      firstCertificate,
      ...leftCertificates,
    ]);
    backend.records.certificates = [
      renewCertificate(firstCertificate),
      ...leftCertificates,
    ];

    await syncEvent(firstCertificate, { createdAt: NOW_MS });

    expect(systemState.displayed).toHaveLength(expectedCount);
  },
);

test.each([
  [1, 1],
  [2, 0],
])(
  'after %i of 2 hosts have renewed, %i reminders stay displayed',
  async (renewedCount, expectedCount) => {
    const certificates = [firstCertificate, secondCertificate];
    const { backend, services, systemState, syncEvent } =
      await createFixture(certificates);
    await syncEvent(firstCertificate, { createdAt: NOW_MS });
    backend.records.certificates = certificates.map((certificate, index) =>
      index < renewedCount ? renewCertificate(certificate) : certificate,
    );

    await syncData(services);

    expect(systemState.displayed).toHaveLength(expectedCount);
  },
);

test('a failure of one more host is notified again, with that host first', async () => {
  const { systemState, syncEvent } = await createFixture(expiringCertificates);
  await syncEvent(firstCertificate, FAILURE);
  systemState.displayed = [];

  await syncEvent(secondCertificate, FAILURE);

  expect(systemState.displayed).toMatchObject([
    {
      body: 'Timed out, 2 hosts\nsite1.example.com and site0.example.com',
      isSilent: false,
    },
  ]);
});

test('a press marks the event of every host read', async () => {
  const { services, systemState, syncEvent } =
    await createFixture(expiringCertificates);
  await syncEvent(firstCertificate);
  await syncEvent(secondCertificate);
  const press = {
    notificationId: systemState.displayed[0].id,
    certificateId: null,
  };

  await handleNotificationPress(services, press, jest.fn());

  expect(systemState.badgeCount).toBe(0);
});

test('hosts with different check times share one local reminder per day count', async () => {
  const { systemState } = await createFixture(staggeredCertificates);

  expect(systemState.scheduled).toMatchObject([
    {
      title: '*.example.com, 4 hosts',
      triggerAt: FIRST_RUN_AT + 2 * DAY_MS + HOUR_MS,
    },
    { title: '*.example.com, 4 hosts' },
  ]);
});

test('the reminder of one host cancels the local reminder of the others', async () => {
  const { systemState, syncEvent } = await createFixture(staggeredCertificates);

  await syncEvent(staggeredCertificates[0], { threshold: 30 });

  expect(systemState.scheduled).toMatchObject([
    { body: expect.stringContaining('in 7 days') },
  ]);
});
