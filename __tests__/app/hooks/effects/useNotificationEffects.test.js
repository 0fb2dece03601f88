import { act, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../../dev/fakes/notifications.js';
import { FAKE_PUSH_TOKEN } from '../../../../dev/fakes/pushGateway.js';
import { createFakeStorage } from '../../../../dev/fakes/storage.js';
import { buildInactivityTrigger } from '../../../../src/domain/notifications/inactivityTrigger.js';
import { emitAppState } from '../../support/emitAppState.js';
import { buildCertificate, buildEvent } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';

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

async function renderWithNotifications(notificationOptions, appOptions) {
  const notifications = createFakeNotifications(notificationOptions);
  const app = await renderApp({
    certificates: [certificate],
    events: [event],
    adapters: { notifications },
    ...appOptions,
  });
  return {
    ...app,
    systemState: notifications.state,
    pressNotification: notification =>
      act(() => notifications.pressNotification(notification)),
  };
}

test('the app registers with the push gateway at start', async () => {
  const { backend } = await renderWithNotifications();

  expect(backend.records.installation.pushToken).toBe(FAKE_PUSH_TOKEN);
});

test('the app registers again on return from the system settings', async () => {
  const { services } = await renderWithNotifications();
  await emitAppState('background');
  jest.spyOn(services.pushGateway, 'register');

  await emitAppState('active');

  expect(services.pushGateway.register).toHaveBeenCalledTimes(1);
});

describe('permission', () => {
  test('is not requested before there is a certificate', async () => {
    const { systemState } = await renderWithNotifications(
      {},
      { certificates: [], events: [] },
    );

    expect(systemState.promptCount).toBe(0);
  });

  test('is requested after the first certificate, and reminders follow', async () => {
    const app = await renderWithNotifications(
      {},
      { certificates: [], events: [] },
    );
    app.backend.records.certificates = [certificate];

    await app.syncNow();

    expect(app.systemState.promptCount).toBe(1);
    expect(app.systemState.scheduled).toHaveLength(6);
  });

  test('is read again on return from the system settings', async () => {
    const { systemState } = await renderWithNotifications(
      { permissionStatus: 'denied' },
      { route: { name: 'Settings' } },
    );
    await emitAppState('background');
    systemState.permissionStatus = 'granted';

    await emitAppState('active');

    expect(screen.getByLabelText('Notifications, Allowed')).toBeOnTheScreen();
  });
});

describe('a press', () => {
  test('opens Details and marks the alert read', async () => {
    const app = await renderWithNotifications();

    await app.pressNotification(event);

    expect(app.getCurrentRoute()).toMatchObject(DETAILS_ROUTE);
    expect(app.backend.records.events).toMatchObject([{ read: true }]);
  });

  test.each([
    ['a summary', null],
    ['the alert of a deleted certificate', 'deleted-certificate'],
  ])('on %s opens the alerts center', async (_, certificateId) => {
    const app = await renderWithNotifications({}, { route: DETAILS_ROUTE });

    await app.pressNotification({ id: 'notification-1', certificateId });

    expect(app.getCurrentRoute().name).toBe('Alerts');
  });

  test('on the inactivity notification opens Settings', async () => {
    const app = await renderWithNotifications();

    await app.pressNotification(buildInactivityTrigger(0).notification);

    expect(app.getCurrentRoute().name).toBe('Settings');
  });

  test('that launched the app opens Details', async () => {
    const app = await renderWithNotifications({ initialPress });

    expect(app.getCurrentRoute()).toMatchObject(DETAILS_ROUTE);
  });

  test('that the system reports again on the next launch is ignored', async () => {
    const storage = createFakeStorage();
    const firstLaunch = await renderWithNotifications(
      { initialPress },
      { storage },
    );
    firstLaunch.unmount();

    const secondLaunch = await renderWithNotifications(
      { initialPress },
      { storage },
    );

    expect(secondLaunch.getCurrentRoute().name).toBe('Certificates');
  });
});
