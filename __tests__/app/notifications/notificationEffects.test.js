import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../dev/fakes/notifications.js';
import { FAKE_PUSH_TOKEN } from '../../../dev/fakes/pushGateway.js';
import { createFakeStorage } from '../../../dev/fakes/storage.js';
import { emitAppState } from '../support/emitAppState.js';
import { buildCertificate, buildEvent } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';

const certificate = buildCertificate();
const event = buildEvent(certificate);
const initialPress = {
  notificationId: event.id,
  certificateId: certificate.id,
};
const DETAILS_ROUTE = {
  name: 'Details',
  params: { certificateId: certificate.id },
};
const SETTINGS_OPTIONS = { route: { name: 'Settings' } };

async function renderPhone(notificationOptions, appOptions) {
  const notifications = createFakeNotifications(notificationOptions);
  const app = await renderApp({
    certificates: [certificate],
    events: [event],
    adapters: { notifications },
    ...appOptions,
  });
  return {
    ...app,
    system: notifications.state,
    pressNotification: notification =>
      act(() => notifications.pressNotification(notification)),
  };
}

test('the app registers with the push gateway at start', async () => {
  const { backend } = await renderPhone();

  expect(backend.records.installation.pushToken).toBe(FAKE_PUSH_TOKEN);
});

describe('permission', () => {
  test('is not requested before there is a certificate', async () => {
    const { system } = await renderPhone({}, { certificates: [], events: [] });

    expect(system.promptCount).toBe(0);
  });

  test('is requested after the first certificate, and reminders follow', async () => {
    const app = await renderPhone({}, { certificates: [], events: [] });
    app.backend.records.certificates = [certificate];

    await app.syncNow();

    expect(app.system.promptCount).toBe(1);
    expect(app.system.scheduled).toHaveLength(6);
  });

  test('is read again on return from the system settings', async () => {
    const { system } = await renderPhone(
      { permissionStatus: 'denied' },
      SETTINGS_OPTIONS,
    );
    await emitAppState('background');
    system.permissionStatus = 'granted';

    await emitAppState('active');

    expect(screen.getByLabelText('Notifications, Allowed')).toBeOnTheScreen();
  });
});

describe('a press', () => {
  test('opens Details and marks the alert read', async () => {
    const app = await renderPhone();

    await app.pressNotification(event);

    expect(app.getCurrentRoute()).toMatchObject(DETAILS_ROUTE);
    expect(app.backend.records.events).toMatchObject([{ read: true }]);
  });

  test.each([
    ['a summary', null],
    ['the alert of a deleted certificate', 'deleted-certificate'],
  ])('on %s opens the alerts center', async (_, certificateId) => {
    const app = await renderPhone({}, { route: DETAILS_ROUTE });

    await app.pressNotification({ id: 'notification-1', certificateId });

    expect(app.getCurrentRoute().name).toBe('Alerts');
  });

  test('that launched the app opens Details', async () => {
    const app = await renderPhone({ initialPress });

    expect(app.getCurrentRoute()).toMatchObject(DETAILS_ROUTE);
  });

  test('that the system reports again on the next launch is ignored', async () => {
    const storage = createFakeStorage();
    const firstLaunch = await renderPhone({ initialPress }, { storage });
    firstLaunch.unmount();

    const secondLaunch = await renderPhone({ initialPress }, { storage });

    expect(secondLaunch.getCurrentRoute().name).toBe('Certificates');
  });
});

describe('the Settings card', () => {
  test('opens the system settings while the permission is denied', async () => {
    const { system } = await renderPhone(
      { permissionStatus: 'denied' },
      SETTINGS_OPTIONS,
    );

    fireEvent.press(screen.getByLabelText('Notifications, Off'));

    expect(system.settingsOpenCount).toBe(1);
  });

  test('requests the permission while it is undetermined', async () => {
    await renderPhone({}, { ...SETTINGS_OPTIONS, certificates: [] });

    fireEvent.press(screen.getByLabelText('Notifications, Turn on'));

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });

  test('displays a test notification', async () => {
    const { system } = await renderPhone({}, SETTINGS_OPTIONS);

    fireEvent.press(screen.getByText('Send a test notification'));

    await screen.findByText('Test notification sent');
    expect(system.displayed).toMatchObject([
      { title: 'Notifications are working' },
    ]);
  });

  test('says why a test notification cannot appear', async () => {
    await renderPhone({ permissionStatus: 'denied' }, SETTINGS_OPTIONS);

    fireEvent.press(screen.getByText('Send a test notification'));

    expect(
      await screen.findByText('Notifications are off for Certleaf'),
    ).toBeOnTheScreen();
  });

  test.each([
    [false, 'Store'],
    [true, 'Channels'],
  ])(
    'with proOwned %s, Email and webhooks opens %s',
    async (proOwned, name) => {
      const handlers = {
        listChannels: () => ({ channels: [] }),
        listDeliveries: () => ({ deliveries: [], pageCursor: null }),
      };
      const app = await renderPhone(
        {},
        { ...SETTINGS_OPTIONS, installation: { proOwned }, handlers },
      );

      await act(async () =>
        fireEvent.press(screen.getByLabelText(/^Email and webhooks/)),
      );

      expect(app.getCurrentRoute().name).toBe(name);
    },
  );
});
