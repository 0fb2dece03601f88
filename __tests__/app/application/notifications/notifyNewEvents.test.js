import { DAY_MS, MINUTE_MS } from '@certleaf/domain';

import {
  loadOlderEvents,
  markEventsRead,
} from '../../../../src/application/events.js';
import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import {
  buildCertificate,
  buildEvent,
  buildPendingCertificate,
  createTestId,
  NOW_MS,
} from '../../support/records.js';

const certificate = buildCertificate({ host: 'shop.example.com' });

async function createFixture(options) {
  const fixture = await createTestServices({
    certificates: [certificate],
    permissionStatus: 'granted',
    ...options,
  });
  const { services, backend } = fixture;

  function syncEvents(...events) {
    backend.records.events = [...backend.records.events, ...events];
    return syncData(services);
  }

  return { ...fixture, systemState: services.notifications.state, syncEvents };
}

function buildEventsForHosts(eventCount, fields) {
  return Array.from({ length: eventCount }, (_, index) =>
    buildEvent(
      buildCertificate({
        host: `site${index}.example.com`,
        sha256: createTestId(),
      }),
      fields,
    ),
  );
}

test('a new event is notified with sound, its summary and its hint', async () => {
  const { systemState, syncEvents } = await createFixture();
  const event = buildEvent(certificate, { label: 'Shop', hint: 'Renew it.' });

  await syncEvents(event);

  expect(systemState.displayed).toEqual([
    {
      id: event.id,
      title: 'shop.example.com · Shop',
      body: 'Expires in 7 days\nRenew it.',
      isSilent: false,
      certificateId: certificate.id,
    },
  ]);
});

test('a renewed event is notified without sound', async () => {
  const { systemState, syncEvents } = await createFixture();

  await syncEvents(buildEvent(certificate, { type: 'renewed' }));

  expect(systemState.displayed).toMatchObject([{ isSilent: true }]);
});

test('many new events become one summary, most urgent first', async () => {
  const { systemState, syncEvents } = await createFixture();
  const expiredEvent = buildEvent(certificate, {
    type: 'expired',
    summary: 'Expired on Jan 8, 2027',
  });

  await syncEvents(expiredEvent, ...buildEventsForHosts(39));

  expect(systemState.displayed).toMatchObject([
    {
      title: '40 alerts (1 expired, 39 expiring)',
      body: expect.stringMatching(
        /^shop\.example\.com: Expired.*and 36 more$/s,
      ),
      isSilent: false,
      certificateId: null,
    },
  ]);
});

test('a summary of renewals only is silent', async () => {
  const { systemState, syncEvents } = await createFixture();

  await syncEvents(...buildEventsForHosts(5, { type: 'renewed' }));

  expect(systemState.displayed).toMatchObject([{ isSilent: true }]);
});

test('the events of an import share one summary after its last check', async () => {
  const { backend, systemState, syncEvents } = await createFixture();
  const pendingCertificate = buildPendingCertificate();
  backend.records.certificates = [certificate, pendingCertificate];
  await syncEvents(...buildEventsForHosts(4));
  backend.records.certificates = [
    certificate,
    buildCertificate({ id: pendingCertificate.id }),
  ];

  await syncEvents(...buildEventsForHosts(4));

  expect(systemState.displayed).toMatchObject([
    { title: expect.stringMatching(/^8 /) },
  ]);
});

test('a pending first check delays a notification by at most two minutes', async () => {
  const { services, backend, systemState, syncEvents } = await createFixture();
  backend.records.certificates = [certificate, buildPendingCertificate()];
  await syncEvents(buildEvent(certificate));
  services.clock.advance(2 * MINUTE_MS);

  await syncData(services);

  expect(systemState.displayed).toHaveLength(1);
});

test('overlapping syncs notify an event once', async () => {
  const { services, systemState, syncEvents } = await createFixture();

  await Promise.all([syncEvents(buildEvent(certificate)), syncData(services)]);
  await syncData(services);

  expect(systemState.displayed).toHaveLength(1);
});

test('an event is not notified again after a restart', async () => {
  const { systemState, syncEvents, restartServices } = await createFixture();
  await syncEvents(buildEvent(certificate));

  await syncData(await restartServices());

  expect(systemState.displayed).toHaveLength(1);
});

test('an event whose notification failed is notified by the next sync', async () => {
  const { services, systemState, syncEvents } = await createFixture();
  jest
    .spyOn(services.notifications, 'displayNotification')
    .mockRejectedValueOnce(new Error('displayNotification failed'));
  await syncEvents(buildEvent(certificate));

  await syncData(services);

  expect(systemState.displayed).toHaveLength(1);
});

test('an event that commits after a newer one is notified too', async () => {
  const { systemState, syncEvents } = await createFixture();
  await syncEvents(buildEvent(certificate, { createdAt: NOW_MS }));

  await syncEvents(
    buildEvent(certificate, { createdAt: NOW_MS - 5 * MINUTE_MS }),
  );

  expect(systemState.displayed).toHaveLength(2);
});

test('an event is notified however long the phone did not sync', async () => {
  const { services, systemState, syncEvents } = await createFixture();
  services.clock.advance(30 * DAY_MS);

  await syncEvents(buildEvent(certificate, { createdAt: NOW_MS + DAY_MS }));

  expect(systemState.displayed).toHaveLength(1);
});

test('the first successful sync notifies none of the existing events', async () => {
  const { services, systemState } = await createFixture({
    events: buildEventsForHosts(20),
    isSynced: false,
    isOnline: false,
  });
  await syncData(services);

  services.connectivity.setConnected(true);
  await syncData(services);

  expect(services.localStore.getOptimisticData().events).toHaveLength(20);
  expect(systemState.displayed).toEqual([]);
});

test('loading older alerts notifies none of them', async () => {
  const [newerEvent, olderEvent] = [NOW_MS, NOW_MS - MINUTE_MS].map(createdAt =>
    buildEvent(certificate, { createdAt }),
  );
  const listEvents = ({ pageCursor, syncCursor }) => ({
    events: pageCursor ? [olderEvent] : [newerEvent],
    syncCursor: 'event-cursor',
    pageCursor: pageCursor || syncCursor ? null : 'page-2',
  });
  const { services, systemState } = await createFixture({
    handlers: { listEvents },
  });

  await loadOlderEvents(services, { pageCursor: 'page-2' });
  await syncData(services);

  expect(services.localStore.getOptimisticData().events).toHaveLength(2);
  expect(systemState.displayed).toEqual([]);
});

test('events from while the permission was denied are not notified later', async () => {
  const { services, systemState, syncEvents } = await createFixture({
    permissionStatus: 'denied',
  });
  await syncEvents(buildEvent(certificate));

  systemState.permissionStatus = 'granted';
  await syncData(services);

  expect(systemState.displayed).toEqual([]);
});

test('the app badge is the number of unread events', async () => {
  const events = buildEventsForHosts(3);
  const { services, systemState } = await createFixture({ events });

  await markEventsRead(services, [events[0].id]);

  expect(systemState.badgeCount).toBe(2);
});

test('the app badge is not set without the permission', async () => {
  const { systemState } = await createFixture({
    events: buildEventsForHosts(3),
    permissionStatus: 'denied',
  });

  expect(systemState.badgeCount).toBe(0);
});
