import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp.js';

function renderSettings(options) {
  return renderApp({ route: { name: 'Settings' }, ...options });
}

test('a denied permission leads to the system settings', async () => {
  const { services } = await renderSettings({ permissionStatus: 'denied' });

  await fireEventAsync.press(screen.getByLabelText('Notifications, Off'));

  expect(services.notifications.state.settingsOpenCount).toBe(1);
});

test('an undetermined permission is requested', async () => {
  await renderSettings();

  await fireEventAsync.press(screen.getByLabelText('Notifications, Turn on'));

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('a test notification is displayed', async () => {
  const { services } = await renderSettings();

  await fireEventAsync.press(screen.getByText('Send a test notification'));

  expect(services.notifications.state.displayed).toMatchObject([
    { title: 'Notifications are working' },
  ]);
});

test('a test notification without the permission says why it cannot appear', async () => {
  await renderSettings({ permissionStatus: 'denied' });

  await fireEventAsync.press(screen.getByText('Send a test notification'));

  expect(
    screen.getByText('Notifications are off for Certleaf'),
  ).toBeOnTheScreen();
});

test.each([
  [false, 'Store'],
  [true, 'Channels'],
])('with proOwned %s, Email and webhooks opens %s', async (proOwned, name) => {
  const app = await renderSettings({
    installation: { proOwned },
    handlers: {
      listChannels: () => ({ channels: [] }),
      listDeliveries: () => ({ deliveries: [], pageCursor: null }),
    },
  });

  await fireEventAsync.press(screen.getByLabelText(/^Email and webhooks/));

  expect(app.getCurrentRoute().name).toBe(name);
});
