import { DAY_MS, MINUTE_MS } from '@certleaf/domain';
import { act, screen } from '@testing-library/react-native';

import { createFakeBackgroundLimits } from '../../../dev/fakes/backgroundLimits.js';
import { emitAppState } from '../support/emitAppState.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { renderSettings } from './support/renderSettings.js';
import { pressLabel, pressText } from './support/userActions.js';

test('a denied permission leads to the system settings', async () => {
  const { services } = await renderSettings({ permissionStatus: 'denied' });

  await pressLabel('Notifications, Turn on');

  expect(services.notifications.state.settingsOpenCount).toBe(1);
});

test('an undetermined permission is requested', async () => {
  await renderSettings();

  await pressLabel('Notifications, Turn on');

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('a test notification is displayed', async () => {
  const { services } = await renderSettings();

  await pressText('Send a test notification');

  expect(services.notifications.state.displayed).toMatchObject([
    { title: 'Notifications are working' },
  ]);
});

test('a test notification without the permission says why it cannot appear', async () => {
  await renderSettings({ permissionStatus: 'denied' });

  await pressText('Send a test notification');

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

  await pressLabel(/^Email and webhooks/);

  expect(app.getCurrentRoute().name).toBe(name);
});

test.each([
  [42 * MINUTE_MS, 'On, Last one 42 min ago'],
  [5 * DAY_MS, 'Delayed, Last one 5 days ago'],
])(
  '%i ms after a background sync, its row reads "%s"',
  async (durationMs, expected) => {
    const { services, syncNow } = await renderSettings();
    await act(() => services.pushGateway.emitMessage({ type: 'poll' }));
    services.clock.advance(durationMs);

    await syncNow();

    expect(
      screen.getByLabelText(`Background updates, ${expected}`),
    ).toBeOnTheScreen();
  },
);

test('a phone without hibernation has no row for it', async () => {
  const backgroundLimits = createFakeBackgroundLimits({
    hibernationStatus: 'unavailable',
  });

  await renderSettings({ adapters: { backgroundLimits } });

  expect(screen.queryByText('Paused when unused')).toBeNull();
});

test('Turn off leads to the hibernation setting', async () => {
  const backgroundLimits = createFakeBackgroundLimits({
    hibernationStatus: 'enabled',
  });
  await renderSettings({ adapters: { backgroundLimits } });

  await pressLabel('Paused when unused, Turn off');
  await pressLabel('Open system settings');

  expect(backgroundLimits.state.openedSettings).toEqual(['hibernation']);
});

describe('the banner on the list', () => {
  const HIBERNATION_TITLE = 'Alerts could stop in a few months';

  async function renderListWithLimits({ permissionStatus, ...systemSettings }) {
    const { services } = await renderApp({
      certificates: [buildCertificate()],
      permissionStatus,
      adapters: {
        backgroundLimits: createFakeBackgroundLimits(systemSettings),
      },
    });
    return services;
  }

  test('leads to a denied notification permission first', async () => {
    const { notifications } = await renderListWithLimits({
      permissionStatus: 'denied',
      refreshStatus: 'denied',
    });

    await pressLabel('Open system settings');

    expect(notifications.state.settingsOpenCount).toBe(1);
  });

  test.each(['batteryRestricted', 'denied', 'managed'])(
    'leads to the setting behind the refreshStatus %s',
    async refreshStatus => {
      const { backgroundLimits } = await renderListWithLimits({
        refreshStatus,
      });

      await pressLabel('Open system settings');

      expect(backgroundLimits.state.openedSettings).toEqual(['refresh']);
    },
  );

  test('disappears on return from turning hibernation off', async () => {
    const { backgroundLimits } = await renderListWithLimits({
      hibernationStatus: 'enabled',
    });
    expect(screen.getByText(HIBERNATION_TITLE)).toBeOnTheScreen();
    await emitAppState('background');
    backgroundLimits.state.hibernationStatus = 'disabled';

    await emitAppState('active');

    expect(screen.queryByText(HIBERNATION_TITLE)).toBeNull();
  });

  test('about hibernation can be dismissed', async () => {
    await renderListWithLimits({ hibernationStatus: 'enabled' });

    await pressLabel(`Dismiss: ${HIBERNATION_TITLE}`);

    expect(screen.queryByText(HIBERNATION_TITLE)).toBeNull();
  });
});
