import { DAY_MS, ROUTINE_RENEWAL_HINT } from '@certleaf/domain';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/domain/errors/ApiError.js';
import { getErrorMessage } from '../../../src/domain/errors/errorMessages.js';
import { buildCertificate, buildEvent } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { enterText, pressLabel } from './support/userActions.js';

// Noon in the local time zone, by which the screen groups its days.
const LOCAL_NOON_MS = new Date(2027, 0, 9, 12).getTime();

const shop = buildCertificate({ host: 'shop.example.com' });
const mail = buildCertificate({
  host: 'mail.example.net',
  port: 993,
  sha256: 'mail-leaf',
});
const resolvedReminder = buildEvent(shop, {
  sha256: 'replaced',
  createdAt: LOCAL_NOON_MS - DAY_MS,
});
const reminder = buildEvent(shop, { createdAt: LOCAL_NOON_MS - 2 * DAY_MS });
const failure = buildEvent(mail, {
  type: 'checkFailing',
  summary: 'Timed out 3 times in a row',
  hint: 'Check that your firewall allows port 993.',
  createdAt: LOCAL_NOON_MS,
});
const SERVER_ERROR = new ApiError('serverError', 'listEvents failed');

function renderAlerts({ certificateId, ...options } = {}) {
  return renderApp({
    certificates: [shop, mail],
    events: [reminder, failure],
    nowMs: LOCAL_NOON_MS,
    route: { name: 'Alerts', params: { certificateId } },
    ...options,
  });
}

/** Returns a listEvents handler whose second page is getOlderEvents(). */
function createPagedHandler(getOlderEvents) {
  return ({ pageCursor, syncCursor }) => ({
    events: pageCursor ? getOlderEvents() : [failure],
    syncCursor: 'event-cursor',
    pageCursor: pageCursor || syncCursor ? null : 'page-2',
  });
}

function scrollToEnd() {
  return fireEventAsync(screen.getByText('Today'), 'endReached');
}

test('alerts are grouped by day, newest first', async () => {
  await renderAlerts();

  const texts = screen.getAllByText(/^(Today|Thursday|Timed out|Expires in 7)/);

  const expectedTexts = [
    'Today',
    'Timed out 3 times in a row',
    'Thursday, Jan 7',
    'Expires in 7 days',
  ];
  expect(texts).toHaveLength(expectedTexts.length);
  expectedTexts.forEach((expectedText, index) =>
    expect(texts[index]).toHaveTextContent(expectedText),
  );
});

test('a problem alert shows its hint', async () => {
  await renderAlerts();

  expect(screen.getByText(failure.hint)).toBeOnTheScreen();
});

test('a reminder omits the routine hint', async () => {
  await renderAlerts({ events: [{ ...reminder, hint: ROUTINE_RENEWAL_HINT }] });

  expect(screen.getByText('Expires in 7 days · 12:00')).toBeOnTheScreen();
  expect(screen.queryByText(ROUTINE_RENEWAL_HINT)).toBeNull();
});

test('a resolved alert is marked', async () => {
  await renderAlerts({ events: [resolvedReminder, failure] });

  expect(screen.getByLabelText(/Resolved/)).toHaveTextContent(/shop/);
});

test('Unresolved hides resolved alerts, and counts the unread among them', async () => {
  await renderAlerts({ events: [resolvedReminder, failure] });

  await pressLabel('Unresolved');

  expect(screen.queryByText('Resolved')).toBeNull();
  expect(screen.getByText('Show 1 hidden by the filter')).toBeOnTheScreen();
});

test('Unresolved says when it hides every alert', async () => {
  await renderAlerts({ events: [resolvedReminder] });

  await pressLabel('Unresolved');

  expect(screen.getByText('All resolved')).toBeOnTheScreen();
});

test('a tap opens Details and marks that alert read', async () => {
  const app = await renderAlerts();

  await pressLabel(/^Unread, shop\.example\.com/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Details',
    params: { certificateId: shop.id },
  });
  expect(app.backend.getRequests('markEventsRead')).toEqual([
    { eventIds: [reminder.id] },
  ]);
});

test('Mark all read clears every unread mark, also offline', async () => {
  await renderAlerts({ isOnline: false });

  await pressLabel('Mark all read');

  expect(screen.queryByLabelText(/^Unread/)).toBeNull();
});

test('Mark all read under a filter leaves the other alerts unread', async () => {
  await renderAlerts({ certificateId: shop.id });

  await pressLabel('Mark all read');

  expect(screen.getByLabelText('Alerts, 1 unread')).toBeOnTheScreen();
});

test('the filter finds one of 628 certificates and shows only its alerts', async () => {
  const others = Array.from({ length: 626 }, (_, index) =>
    buildCertificate({ host: `app${index}.example.org` }),
  );
  await renderAlerts({ certificates: [...others, shop, mail] });

  await pressLabel('Filter by certificate: All certificates');
  await enterText('Search certificates', 'shop');
  await pressLabel('shop.example.com:443');

  expect(screen.getByText(/^Expires in 7 days/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Timed out/)).toBeNull();
});

test('the filter says when no certificate matches the search', async () => {
  await renderAlerts();

  await pressLabel('Filter by certificate: All certificates');
  await enterText('Search certificates', 'zzz');

  expect(screen.getByText(/^No certificate matches/)).toBeOnTheScreen();
});

test('a filter without alerts leads back to all alerts', async () => {
  await renderAlerts({ certificateId: shop.id, events: [failure] });

  await pressLabel('Show all alerts');

  expect(screen.getByText(/^Timed out/)).toBeOnTheScreen();
});

test('the filter of a deleted certificate is dropped', async () => {
  await renderAlerts({ certificateId: 'deleted-certificate' });

  expect(screen.getByText('2 unread')).toBeOnTheScreen();
});

test('older alerts load at the end of the list', async () => {
  const listEvents = createPagedHandler(() => [reminder]);
  await renderAlerts({ handlers: { listEvents } });

  await scrollToEnd();

  expect(screen.getByText(/^Expires in 7 days/)).toBeOnTheScreen();
});

test('older alerts that failed to load can be requested again', async () => {
  const getOlderEvents = jest
    .fn(() => [reminder])
    .mockImplementationOnce(() => {
      throw SERVER_ERROR;
    });
  await renderAlerts({
    handlers: { listEvents: createPagedHandler(getOlderEvents) },
  });
  await scrollToEnd();
  expect(screen.getByText(getErrorMessage(SERVER_ERROR))).toBeOnTheScreen();

  await pressLabel('Show older alerts');

  expect(screen.getByText(/^Expires in 7 days/)).toBeOnTheScreen();
});

test('with the permission denied, a new alert still appears', async () => {
  const app = await renderAlerts({ events: [], permissionStatus: 'denied' });
  app.backend.records.events = [failure];

  await app.syncNow();

  expect(screen.getByText(/^Timed out/)).toBeOnTheScreen();
});

test('without certificates, the empty state leads to Add', async () => {
  const app = await renderAlerts({ certificates: [], events: [] });

  await pressLabel('Add domain');

  expect(app.getCurrentRoute().name).toBe('AddCertificate');
});

test('a filter is cleared when another tab opens', async () => {
  const app = await renderAlerts({ certificateId: shop.id });
  await app.openRoute('Health');

  await pressLabel('Alerts, 2 unread');

  expect(screen.getByText(/^Timed out 3/)).toBeOnTheScreen();
});

test('a filter is kept across a visit to Details', async () => {
  const app = await renderAlerts({ certificateId: shop.id });
  await pressLabel(/^Unread, shop\.example\.com/);

  await app.goBack();

  expect(screen.queryByText(/^Timed out 3/)).toBeNull();
});

test('a filter says how many unread alerts it hides', async () => {
  await renderAlerts({ certificateId: shop.id });

  await pressLabel('Show 1 hidden by the filter');

  expect(screen.getByText(/^Timed out 3/)).toBeOnTheScreen();
});
