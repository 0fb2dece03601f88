import { DAY_MS, DEFAULT_SETTINGS } from '@certleaf/domain';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CERTIFICATE_LIST_URL } from '../../../src/domain/widgets/expiryRows.js';
import { buildWidgetSummary } from '../../../src/domain/widgets/widgetSummary.js';
import { navigationRef } from '../../../src/navigation/navigationRef.js';
import { createErrorHandler } from '../support/handlers.js';
import { buildCertificate, NOW_MS } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { getRowNames } from './support/renderList.js';
import { pressLabel } from './support/userActions.js';

test('a fresh installation invites the user to add a domain', async () => {
  await renderApp({ installation: null });

  expect(screen.getByText('Add your first domain')).toBeOnTheScreen();
  expect(screen.getByText('0/3 used')).toBeOnTheScreen();
});

test.each([
  [{ daysLeft: 60 }, 'OK, 60 days left, Example Trust'],
  [{ daysLeft: 5 }, 'Expiring, 5 days left, Example Trust'],
  [{ daysLeft: -3 }, 'Expired, Expired 3 days ago · Example Trust'],
  [{ paused: true }, 'OK, 60 days left, Paused · Example Trust'],
  [
    { label: 'Shop', issuer: 'DigiCert, Inc.', tags: ['Acme', 'EU'] },
    'OK, 60 days left, Shop · DigiCert · Acme, EU',
  ],
  [{ issuer: 'example.org' }, 'OK, 60 days left'],
  [{ failureReason: 'timeout' }, 'Error, Timed out · 60 days · Example Trust'],
  [
    { findings: ['weakKey', 'legacyTls'] },
    'OK, 60 days left, Weak key · Outdated TLS · Example Trust',
  ],
])('the row of %j reads "%s"', async (fields, expected) => {
  await renderApp({ certificates: [buildCertificate(fields)] });

  expect(
    screen.getByLabelText(`example.org:443, ${expected}`),
  ).toBeOnTheScreen();
});

test('a row opens its Details', async () => {
  const certificate = buildCertificate();
  const { getCurrentRoute } = await renderApp({ certificates: [certificate] });

  await pressLabel(/^example.org:443/);

  await screen.findByText('Trust chain');
  expect(getCurrentRoute().params).toEqual({ certificateId: certificate.id });
});

test('offline, the list shows when it last synced', async () => {
  await renderApp({ certificates: [buildCertificate()], isOnline: false });

  expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
});

test.each(['Add certificate', 'Import a list'])(
  'offline, "%s" is disabled',
  async label => {
    await renderApp({ certificates: [buildCertificate()], isOnline: false });

    expect(screen.getByLabelText(label)).toBeDisabled();
  },
);

test('a missed cloud check raises a warning', async () => {
  const certificate = buildCertificate({ nextCheckAt: NOW_MS - DAY_MS });

  await renderApp({ certificates: [certificate] });

  expect(screen.getByText('Cloud checks are overdue')).toBeOnTheScreen();
});

test('a certificate that lost its slot is explained', async () => {
  const certificate = buildCertificate({
    paused: true,
    pausedReason: 'slotLimit',
  });

  await renderApp({ certificates: [certificate] });

  expect(
    screen.getByText('1 certificate paused: not enough slots'),
  ).toBeOnTheScreen();
});

test('a failed sync keeps the rows and offers a retry', async () => {
  const { backend, syncNow } = await renderApp({
    certificates: [buildCertificate()],
  });
  backend.handlers.getInstallation = createErrorHandler('serverError');

  await syncNow();

  expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^example.org:443/)).toBeOnTheScreen();
});

describe('a widget link', () => {
  const certificate = buildCertificate();

  function openUrl(url) {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    return act(async () => listener({ url }));
  }

  test('of a row opens its Details', async () => {
    const app = await renderApp({ certificates: [certificate] });
    const [{ expiries }] = app.services.widgets.getPublishedSummary().entries;

    await openUrl(expiries[0].url);

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Details',
      params: { certificateId: certificate.id },
    });
  });

  describe('of a shared certificate', () => {
    const certificates = [
      buildCertificate({ host: 'a.example.org', daysLeft: 5 }),
      buildCertificate({ host: 'b.example.org', daysLeft: 5 }),
      buildCertificate({ host: 'other.example.org' }),
    ];
    const [{ expiries }] = buildWidgetSummary(
      { certificates, settings: DEFAULT_SETTINGS, lastSyncedAt: NOW_MS },
      NOW_MS,
    ).entries;

    test('lists its hosts, also the second time', async () => {
      await renderApp({ certificates });
      await openUrl(expiries[0].url);
      await pressLabel('Remove filter: a.example.org');

      await openUrl(expiries[0].url);

      expect(getRowNames()).toEqual(['a', 'b']);
    });

    test('lists its hosts when it launches the app', async () => {
      Linking.getInitialURL.mockResolvedValueOnce(expiries[0].url);

      await renderApp({ certificates });

      expect(getRowNames()).toEqual(['a', 'b']);
    });
  });

  test('to the list closes the screens above it', async () => {
    const app = await renderApp({
      certificates: [certificate],
      route: { name: 'Details', params: { certificateId: certificate.id } },
    });

    await openUrl(CERTIFICATE_LIST_URL);

    expect(app.getCurrentRoute().name).toBe('Certificates');
    expect(navigationRef.canGoBack()).toBe(false);
  });

  test('that launches the app has the list behind Details', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(
      `${CERTIFICATE_LIST_URL}/${certificate.id}`,
    );

    await renderApp({ certificates: [certificate] });

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Details', params: { certificateId: certificate.id } },
    ]);
  });
});
