import { HOUR_MS } from '@certleaf/domain';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorHandler } from '../support/handlers.js';
import { buildCertificate, buildEvent } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { renderChannels } from './support/renderChannels.js';
import { pressLabel } from './support/userActions.js';

const shop = buildCertificate({ host: 'shop.example.com', paused: true });
const ALERTS_ROUTE = { name: 'Alerts' };

/** Renders the app, then lets functionName fail two hours later. */
async function renderFailingApp(functionName, reason, options) {
  const app = await renderApp({ certificates: [shop], ...options });
  app.backend.handlers[functionName] = createErrorHandler(reason);
  app.services.clock.advance(2 * HOUR_MS);
  await app.syncNow();
  return app;
}

function resumeShop() {
  return fireEventAsync(
    screen.getByLabelText(/^shop\.example\.com:443/),
    'accessibilityAction',
    { nativeEvent: { actionName: 'togglePause' } },
  );
}

describe('after a failed sync', () => {
  test.each(['Certificates', 'Alerts', 'Health', 'Settings', 'Details'])(
    '%s gives the time of the last sync',
    async name => {
      const route = { name, params: { certificateId: shop.id } };

      await renderFailingApp('getInstallation', 'serverError', { route });

      expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();
      expect(screen.getByText(/last sync was 2 hours ago/)).toBeOnTheScreen();
    },
  );

  test.each([
    ['Nothing to report', []],
    ['All read', [buildEvent(shop, { read: true })]],
  ])('Alerts no longer says "%s"', async (text, events) => {
    const app = await renderApp({
      certificates: [shop],
      events,
      route: ALERTS_ROUTE,
    });
    expect(screen.getByText(text)).toBeOnTheScreen();
    app.backend.handlers.listEvents = createErrorHandler('serverError');

    await app.syncNow();

    expect(screen.queryByText(text)).toBeNull();
  });

  test('a phone with a network is not called offline', async () => {
    await renderFailingApp('getInstallation', 'offline');

    expect(
      screen.getByText(/^Certleaf’s cloud isn’t answering/),
    ).toBeOnTheScreen();
  });

  test('a resume is shown as waiting', async () => {
    await renderFailingApp('getInstallation', 'serverError', {
      handlers: { updateCertificates: createErrorHandler('serverError') },
    });

    await resumeShop();

    expect(screen.getByText(/1 change will sync later/)).toBeOnTheScreen();
    expect(
      screen.getByText('Monitoring will resume at the next sync'),
    ).toBeOnTheScreen();
  });
});

test('an edit that alone fails is shown as waiting', async () => {
  await renderFailingApp('updateCertificates', 'serverError');

  await resumeShop();

  expect(screen.getByText(/1 change will sync later/)).toBeOnTheScreen();
});

describe('a rejected edit', () => {
  const TITLE = 'Couldn’t resume shop.example.com';

  test('is still named after later syncs', async () => {
    const app = await renderFailingApp('updateCertificates', 'slotLimit');
    await resumeShop();

    await app.syncNow();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderFailingApp('updateCertificates', 'slotLimit');
    await resumeShop();

    await pressLabel(`Dismiss: ${TITLE}`);

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

test('a sync that finds the cloud data deleted says so', async () => {
  const app = await renderApp({ certificates: [shop] });
  app.backend.handlers.deleteCloudData();

  await app.syncNow();

  expect(screen.getByText('Your setup was moved or deleted')).toBeOnTheScreen();
});

test('a delivery log that cannot be refreshed gives its age', async () => {
  const app = await renderChannels();
  app.backend.handlers.listDeliveries = createErrorHandler('serverError');
  app.services.clock.advance(2 * HOUR_MS);

  await app.syncNow();

  expect(screen.getByText(/last sync was 2 hours ago/)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing sent yet')).toBeNull();
});

test('Alerts shows a skeleton until the first sync ends', async () => {
  await renderApp({
    route: ALERTS_ROUTE,
    isSynced: false,
    handlers: { listEvents: () => new Promise(() => {}) },
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed first sync can be retried', async () => {
  const { backend } = await renderApp({
    certificates: [shop],
    route: ALERTS_ROUTE,
    isSynced: false,
    handlers: { listEvents: createErrorHandler('serverError') },
  });
  backend.handlers.listEvents = () => ({
    events: [buildEvent(shop)],
    syncCursor: 'event-cursor',
    pageCursor: null,
  });

  await pressLabel('Try again');

  expect(screen.getByText(/^Expires in 7 days/)).toBeOnTheScreen();
});
