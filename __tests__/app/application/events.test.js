import {
  markAllEventsRead,
  markEventsRead,
} from '../../../src/application/events.js';
import { handleNotificationPress } from '../../../src/application/notifications/notificationPresses.js';
import { queueEdit } from '../../../src/application/sync/queueEdit.js';
import { syncData } from '../../../src/application/sync/syncData.js';
import { getUnreadCount } from '../../../src/domain/sync/unreadCount.js';
import { createTestServices } from '../support/createTestServices.js';
import { buildCertificate, buildEvent, NOW_MS } from '../support/records.js';

const shop = buildCertificate({ host: 'shop.example.com', daysLeft: 10 });
const blog = buildCertificate({ host: 'blog.example.com' });

function createFixture(options) {
  return createTestServices({
    certificates: [shop, blog],
    permissionStatus: 'granted',
    ...options,
  });
}

function getShownUnreadCount({ localStore }) {
  return getUnreadCount(localStore.getOptimisticData());
}

describe('with 661 unread alerts, after a restart', () => {
  // The alerts of blog are the oldest, so the cache drops them.
  const events = Array.from({ length: 661 }, (_, index) =>
    buildEvent(index < 600 ? shop : blog, { createdAt: NOW_MS - index }),
  );

  async function restartWithEvents() {
    const { backend, restartServices } = await createFixture({ events });
    const { listEvents } = backend.handlers;
    backend.handlers.listEvents = ({ syncCursor }) => ({
      ...listEvents(),
      events: [],
      ...(syncCursor && { unreadCount: null }),
    });
    return { backend, services: await restartServices() };
  }

  test('all of them are counted', async () => {
    const { services } = await restartWithEvents();

    await syncData(services);

    expect(getShownUnreadCount(services)).toBe(661);
  });

  test('reading one offline lowers the count by one', async () => {
    const { services } = await restartWithEvents();
    services.connectivity.setConnected(false);

    await markEventsRead(services, [events[0].id]);

    expect(getShownUnreadCount(services)).toBe(660);
  });

  test('Mark all read leaves none', async () => {
    const { services, backend } = await restartWithEvents();

    await markAllEventsRead(services, null);
    await syncData(services);

    expect(getShownUnreadCount(services)).toBe(0);
    expect(backend.records.events.filter(({ read }) => !read)).toEqual([]);
  });

  test('deleting a certificate subtracts its unloaded alerts', async () => {
    const { services } = await restartWithEvents();

    await queueEdit(services, 'deleteCertificates', {
      certificateIds: [blog.id],
    });
    await syncData(services);

    expect(getShownUnreadCount(services)).toBe(600);
  });
});

describe('the displayed notifications', () => {
  const shopEvent = buildEvent(shop);
  const blogEvent = buildEvent(blog);

  test.each([
    ['Mark all read', services => markAllEventsRead(services, null), []],
    [
      'Mark all read under a filter',
      services => markAllEventsRead(services, shop.id),
      [blogEvent.id],
    ],
    [
      'reading one alert',
      services => markEventsRead(services, [blogEvent.id]),
      [shopEvent.id],
    ],
  ])('follow %s', async (_, markRead, expectedIds) => {
    const { services, backend } = await createFixture();
    backend.records.events = [shopEvent, blogEvent];
    await syncData(services);

    await markRead(services);

    const { displayed } = services.notifications.state;
    expect(displayed.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('a press on a local reminder marks only its alert read', () => {
  async function fireReminder() {
    const fixture = await createFixture();
    const { services, backend } = fixture;
    const [{ id, certificateId, triggerAt }] =
      services.notifications.state.scheduled;
    services.clock.advance(triggerAt - NOW_MS);
    services.notifications.fireDueTriggers(triggerAt);
    backend.records.events = [
      buildEvent(shop, { threshold: 7 }),
      buildEvent(shop, { threshold: 3 }),
    ];
    const press = { notificationId: id, certificateId };
    return {
      ...fixture,
      pressReminder: () => handleNotificationPress(services, press, () => {}),
    };
  }

  test('when the alert has synced before', async () => {
    const { services, backend, pressReminder } = await fireReminder();
    await syncData(services);

    await pressReminder();
    await syncData(services);

    expect(backend.records.events).toMatchObject([
      { read: true },
      { read: false },
    ]);
  });

  test('when the alert syncs afterwards', async () => {
    const { services, backend, pressReminder } = await fireReminder();
    await pressReminder();

    await syncData(services);
    await syncData(services);

    expect(backend.records.events).toMatchObject([
      { read: true },
      { read: false },
    ]);
  });
});
