import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../dev/fakes/notifications.js';
import {
  buildCertificate,
  buildPendingCertificate,
} from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import {
  enterText,
  pressLabel,
  pressText,
  setSwitch,
} from './support/userActions.js';

const OVERRIDE = { reminderDays: [5], expiryDayAlert: false };

async function renderReminders(certificate) {
  const { backend } = await renderApp({
    certificates: [certificate],
    route: { name: 'Reminders', params: { certificateId: certificate.id } },
  });
  return { getSavedCertificate: () => backend.records.certificates[0] };
}

test('a certificate without an override shows the global reminders', async () => {
  await renderReminders(buildCertificate());

  expect(screen.getByLabelText('Same as Settings')).toBeChecked();
  expect(
    screen.getByText('30, 14, 7, 3 and 1 day before · Expiry day'),
  ).toBeOnTheScreen();
});

test('Custom starts from the global reminders', async () => {
  const { getSavedCertificate } = await renderReminders(buildCertificate());

  await pressText('Custom for this certificate');

  expect(getSavedCertificate()).toMatchObject({
    reminderDays: [30, 14, 7, 3, 1],
    expiryDayAlert: true,
  });
});

test('an added day is saved on the certificate', async () => {
  const { getSavedCertificate } = await renderReminders(
    buildCertificate(OVERRIDE),
  );
  await pressLabel('Add reminder');
  await enterText('Days before expiry', '20');

  await pressText('Save reminder');

  expect(getSavedCertificate().reminderDays).toEqual([20, 5]);
});

test('Same as Settings clears the override', async () => {
  const { getSavedCertificate } = await renderReminders(
    buildCertificate(OVERRIDE),
  );

  await pressText('Same as Settings');

  expect(getSavedCertificate()).toMatchObject({
    reminderDays: null,
    expiryDayAlert: null,
  });
});

test('Undo restores a cleared override', async () => {
  const { getSavedCertificate } = await renderReminders(
    buildCertificate(OVERRIDE),
  );
  await pressText('Same as Settings');

  await pressText('Undo');

  expect(getSavedCertificate()).toMatchObject(OVERRIDE);
});

test('automatic renewal moves the first reminder of a 90-day certificate to 22 days', async () => {
  await renderReminders(buildCertificate());

  await setSwitch('Renews automatically', true);

  expect(screen.getByText('22 days before')).toBeOnTheScreen();
  expect(screen.queryByText('30 days before')).toBeNull();
});

test('a pending certificate lists its reminders without dates', async () => {
  await renderReminders(buildPendingCertificate());

  expect(screen.getByText('30 days before')).toBeOnTheScreen();
  expect(screen.queryByText(/^Due /)).toBeNull();
});

describe('the question about automatic renewal', () => {
  const TITLE = 'Does it renew by itself?';

  function renderUnanswered(options) {
    return renderApp({
      certificates: [buildCertificate()],
      settings: { autoRenewEnabled: null },
      ...options,
    });
  }

  test('gives the lifetime of a certificate that was already there', async () => {
    await renderUnanswered();

    expect(
      screen.getByText(/^This certificate lasts 90 days/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Remind me only if renewal is late', true],
    ['Keep every reminder', false],
  ])('saves "%s" as %s, and closes', async (label, expected) => {
    const { backend } = await renderUnanswered();

    await pressLabel(label);

    expect(backend.records.settings.autoRenewEnabled).toBe(expected);
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test.each([
    [
      'for a long-lived certificate',
      { certificates: [buildCertificate({ daysLeft: 200 })] },
    ],
    ['after an answer', { settings: { autoRenewEnabled: false } }],
    [
      'while the notification prompt is open',
      {
        adapters: {
          notifications: {
            ...createFakeNotifications(),
            requestPermission: () => new Promise(() => {}),
          },
        },
      },
    ],
  ])('is not asked %s', async (_situation, options) => {
    await renderUnanswered(options);

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});
