import { DAY_MS } from '@certleaf/domain';
import { act } from '@testing-library/react-native';

import { syncData } from '../../../../src/application/sync/syncData.js';
import { useEventPaging } from '../../../../src/hooks/data/useEventPaging.js';
import { useEvents } from '../../../../src/hooks/data/useEvents.js';
import { buildCertificate, buildEvent, NOW_MS } from '../../support/records.js';
import { renderDataHook } from '../../support/renderDataHook.js';

const shop = buildCertificate({ host: 'shop.example.com' });
const blog = buildCertificate({ host: 'blog.example.com' });
const newEvent = buildEvent(shop);
const oldEvent = buildEvent(shop, { createdAt: NOW_MS - 10 * DAY_MS });

function listTwoPages({ syncCursor, pageCursor }) {
  if (syncCursor) {
    return { events: [], syncCursor, pageCursor: null };
  }
  return pageCursor
    ? { events: [oldEvent], syncCursor: 'cursor', pageCursor: null }
    : { events: [newEvent], syncCursor: 'cursor', pageCursor: 'second' };
}

function renderEvents(options, certificateId) {
  return renderDataHook(
    () => ({ ...useEvents(certificateId), ...useEventPaging(certificateId) }),
    {
      certificates: [shop, blog],
      ...options,
    },
  );
}

test('loadMore skips the cached page and appends the next one', async () => {
  const { result } = await renderEvents({
    handlers: { listEvents: listTwoPages },
  });

  await act(() => result.current.loadMore());

  expect(result.current).toMatchObject({
    events: [newEvent, oldEvent],
    hasMore: false,
  });
});

test('a page that failed offline loads after the next sync', async () => {
  const { result, services } = await renderEvents({
    handlers: { listEvents: listTwoPages },
    isOnline: false,
  });
  await act(() => result.current.loadMore());
  services.connectivity.setConnected(true);

  await act(() => syncData(services));

  expect(result.current).toMatchObject({
    events: [newEvent, oldEvent],
    error: null,
  });
});

test('markAllRead covers the events that are not loaded', async () => {
  const { result, backend } = await renderEvents({
    events: [newEvent, oldEvent],
    handlers: { listEvents: listTwoPages },
  });

  await act(() => result.current.markAllRead());

  expect(backend.records.events).toMatchObject([
    { read: true },
    { read: true },
  ]);
});

test('markAllRead leaves an event of the same run that has not synced yet', async () => {
  const { result, backend } = await renderEvents({ events: [newEvent] });
  const lateEvent = buildEvent(blog, { createdAt: newEvent.createdAt - 1 });
  backend.records.events = [newEvent, lateEvent];

  await act(() => result.current.markAllRead());

  expect(result.current.events).toMatchObject([
    { read: true },
    { read: false },
  ]);
});

test('markAllRead of one certificate leaves the others unread', async () => {
  const { result, backend } = await renderEvents(
    { events: [newEvent, buildEvent(blog)] },
    shop.id,
  );

  await act(() => result.current.markAllRead());

  expect(backend.records.events).toMatchObject([
    { read: true },
    { read: false },
  ]);
});
