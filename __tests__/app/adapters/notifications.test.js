// These tests run the library's own JavaScript, validators included, on a
// mock of its native module.

const NOTIFICATION = {
  id: 'event-1',
  title: 'shop.example.com · <b>R&D</b>',
  body: 'Expires in 7 days\nRenew it.',
  isSilent: false,
  certificateId: 'certificate-1',
};
const NATIVE_NOTIFICATION = {
  id: 'event-1',
  data: { certificateId: 'certificate-1' },
};
const PRESS = { notificationId: 'event-1', certificateId: 'certificate-1' };

function createNativeModule() {
  const createMethod = result => jest.fn().mockResolvedValue(result);
  return {
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: createMethod(),
    createTriggerNotification: createMethod(),
    displayNotification: createMethod(),
    getInitialNotification: createMethod(null),
    getNotificationSettings: createMethod({ authorizationStatus: 1 }),
    isChannelBlocked: createMethod(false),
  };
}

/** The library reads Platform.OS on import, so each test imports it anew. */
function loadAdapter(platform) {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const nativeModule = createNativeModule();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const library = require('react-native-notify-kit');
  const adapter = require('../../../src/adapters/notifications.js');
  return {
    notifications: adapter.createNotifications(),
    library,
    nativeModule,
    nativeEmitter: DeviceEventEmitter,
  };
}

test.each([
  [false, 'HIGH', 'default'],
  [true, 'LOW', undefined],
])(
  'isSilent %s uses an Android channel of %s importance',
  async (isSilent, importance, sound) => {
    const { notifications, library, nativeModule } = loadAdapter('android');

    await notifications.displayNotification({ ...NOTIFICATION, isSilent });

    const [{ android }] = nativeModule.displayNotification.mock.lastCall;
    const [channels] = nativeModule.createChannels.mock.lastCall;
    const channel = channels.find(({ id }) => id === android.channelId);
    expect([channel.importance, channel.sound]).toEqual([
      library.AndroidImportance[importance],
      sound,
    ]);
  },
);

test.each([
  [false, 'default'],
  [true, undefined],
])('isSilent %s has the iOS sound %s', async (isSilent, sound) => {
  const { notifications, nativeModule } = loadAdapter('ios');

  await notifications.displayNotification({ ...NOTIFICATION, isSilent });

  const [{ ios }] = nativeModule.displayNotification.mock.lastCall;
  expect(ios.sound).toBe(sound);
});

test('text is escaped for the HTML parser on Android', async () => {
  const { notifications, nativeModule } = loadAdapter('android');

  await notifications.displayNotification(NOTIFICATION);

  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'shop.example.com · &lt;b&gt;R&amp;D&lt;&#x2F;b&gt;',
    body: 'Expires in 7 days<br>Renew it.',
  });
});

test('text is passed unchanged on iOS', async () => {
  const { notifications, nativeModule } = loadAdapter('ios');

  await notifications.displayNotification(NOTIFICATION);

  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: NOTIFICATION.title,
    body: NOTIFICATION.body,
  });
});

test('a trigger uses an inexact alarm on Android', async () => {
  const { notifications, library, nativeModule } = loadAdapter('android');
  const triggerAt = Date.parse('2100-01-01T00:00:00Z');

  await notifications.scheduleNotification(NOTIFICATION, triggerAt);

  const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(trigger).toMatchObject({
    timestamp: triggerAt,
    alarmManager: { type: library.AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorizationStatus %i is %s', async (authorizationStatus, expected) => {
  const { notifications, nativeModule } = loadAdapter('ios');
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  });

  expect(await notifications.getPermissionStatus()).toBe(expected);
});

test('a blocked alerts channel counts as denied on Android', async () => {
  const { notifications, nativeModule } = loadAdapter('android');
  nativeModule.isChannelBlocked.mockResolvedValue(true);

  expect(await notifications.getPermissionStatus()).toBe('denied');
});

test.each([
  ['foreground', 'app.notifee.notification-event'],
  ['background', 'app.notifee.notification-event-background'],
])('of the %s events, only a press reaches the listener', (_, eventName) => {
  const { notifications, library, nativeEmitter } = loadAdapter('ios');
  const detail = { notification: NATIVE_NOTIFICATION };
  const listener = jest.fn();
  notifications.onPress(listener);

  nativeEmitter.emit(eventName, { type: library.EventType.DELIVERED, detail });
  nativeEmitter.emit(eventName, { type: library.EventType.PRESS, detail });

  expect(listener.mock.calls).toEqual([[PRESS]]);
});

test('getInitialPress returns the press that launched the app', async () => {
  const { notifications, nativeModule } = loadAdapter('android');
  nativeModule.getInitialNotification.mockResolvedValue({
    notification: NATIVE_NOTIFICATION,
  });

  expect(await notifications.getInitialPress()).toEqual(PRESS);
});
