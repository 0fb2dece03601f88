import { DAY_MS } from '@certleaf/domain';
import { act, screen } from '@testing-library/react-native';

import { buildEvent, NOW_MS } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import {
  buildSharedCertificates,
  toRenewedCertificate,
} from '../support/sharedLeaf.js';
import { pressLabel } from './support/userActions.js';

const certificates = buildSharedCertificates(4);
const events = certificates.map(certificate =>
  buildEvent(certificate, {
    leafName: certificate.leafName,
    createdAt: NOW_MS - DAY_MS,
  }),
);

function renderAlerts({ renewedCount = 0, params, ...options } = {}) {
  return renderApp({
    certificates: certificates.map((certificate, index) =>
      index < renewedCount ? toRenewedCertificate(certificate) : certificate,
    ),
    events,
    route: { name: 'Alerts', params },
    ...options,
  });
}

function listHostLabels() {
  return screen
    .getAllByLabelText(/^site/)
    .map(row => row.props.accessibilityLabel);
}

test('the hosts of one certificate are one unread row', async () => {
  await renderAlerts();

  expect(screen.getByText('Expires in 7 days · 4 hosts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alerts, 1 unread')).toBeOnTheScreen();
});

test('a tap lists the hosts, those that are left first', async () => {
  await renderAlerts({ renewedCount: 2 });

  await pressLabel(/2 of 4 hosts left/);

  expect(listHostLabels()).toEqual([
    'site2.example.com:443',
    'site3.example.com:443',
    'site0.example.com:443, Resolved',
    'site1.example.com:443, Resolved',
  ]);
});

test('a tap marks the event of every host read', async () => {
  await renderAlerts();

  await pressLabel(/4 hosts/);

  expect(screen.getByText('All read')).toBeOnTheScreen();
});

test('a listed host opens its Details', async () => {
  const app = await renderAlerts();
  await pressLabel(/4 hosts/);

  await pressLabel('site2.example.com:443');

  expect(app.getCurrentRoute().params).toEqual({
    certificateId: certificates[2].id,
  });
});

test('a later reminder counts the hosts that were renewed before it', async () => {
  const laterEvent = buildEvent(certificates[3], {
    threshold: 3,
    summary: 'Expires in 3 days',
  });

  await renderAlerts({ renewedCount: 3, events: [laterEvent, ...events] });

  expect(
    screen.getByText('Expires in 3 days · 1 of 4 hosts left'),
  ).toBeOnTheScreen();
});

test('the row is resolved with its last host', async () => {
  await renderAlerts({ renewedCount: 4 });

  expect(screen.getByLabelText(/, 4 hosts, .*Resolved/)).toBeOnTheScreen();
});

test('the filter for one certificate shows its own alert', async () => {
  await renderAlerts({ params: { certificateId: certificates[1].id } });

  expect(screen.getByLabelText(/^Unread, site1/)).not.toHaveTextContent(
    /hosts/,
  );
});

test('a press on its notification opens the row with its hosts', async () => {
  const { services } = await renderAlerts({ route: { name: 'Settings' } });

  await act(() =>
    services.notifications.pressNotification({
      id: events[0].id,
      certificateId: null,
    }),
  );

  expect(listHostLabels()).toHaveLength(4);
});
