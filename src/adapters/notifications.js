import Mustache from 'mustache';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

const AUDIBLE_CHANNEL = {
  id: 'alerts',
  name: 'Certificate alerts',
  description: 'Expiry reminders, invalid certificates and failing checks',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const SILENT_CHANNEL = {
  id: 'renewals',
  name: 'Renewal confirmations',
  description: 'A silent note when a renewed certificate is being served',
  importance: AndroidImportance.LOW,
  vibration: false,
};

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/** On Android the library parses text as HTML, labels and CA names included. */
function encodeText(text) {
  return Platform.OS === 'android'
    ? Mustache.escape(text).replaceAll('\n', '<br>')
    : text;
}

function toNativeNotification({ id, title, body, isSilent, certificateId }) {
  const channel = isSilent ? SILENT_CHANNEL : AUDIBLE_CHANNEL;
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: certificateId === null ? {} : { certificateId },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: '#047857',
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
    },
    ios: isSilent ? { interruptionLevel: 'passive' } : { sound: 'default' },
  };
}

function getIds({ id, data }) {
  return { notificationId: id, certificateId: data?.certificateId ?? null };
}

function createChannels() {
  return notifee.createChannels([AUDIBLE_CHANNEL, SILENT_CHANNEL]);
}

/** Resolves to 'granted', 'denied' or 'undetermined'. */
async function getPermissionStatus() {
  // Android lets the user block the one channel and leave the app allowed.
  if (await notifee.isChannelBlocked(AUDIBLE_CHANNEL.id)) {
    return 'denied';
  }
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return PERMISSION_STATUSES[authorizationStatus];
}

function openSystemSettings() {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

async function displayNotification(notification) {
  await createChannels();
  await notifee.displayNotification(toNativeNotification(notification));
}

async function scheduleNotification(notification, triggerAt) {
  await createChannels();
  await notifee.createTriggerNotification(toNativeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: triggerAt,
    // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

async function getDisplayedNotifications() {
  const entries = await notifee.getDisplayedNotifications();
  return entries.map(({ notification }) => getIds(notification));
}

/**
 * A notification is {id, title, body, isSilent, certificateId}. Call this while
 * the entry point loads, because it registers the background event handler.
 */
export function createNotifications() {
  let pressListener = null;

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      await pressListener?.(getIds(detail.notification));
    }
  }

  function onPress(listener) {
    pressListener = listener;
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    return () => {
      pressListener = null;
      unsubscribe();
    };
  }

  /** Resolves to the press that launched the app, or null. */
  async function getInitialPress() {
    const launchEvent = await notifee.getInitialNotification();
    return launchEvent ? getIds(launchEvent.notification) : null;
  }

  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermissionStatus,
    requestPermission: () => notifee.requestPermission(),
    openSystemSettings,
    displayNotification,
    scheduleNotification,
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduledNotification: id => notifee.cancelTriggerNotification(id),
    getDisplayedNotifications,
    /** Without ids, it removes every displayed notification. */
    cancelDisplayedNotifications: ids =>
      notifee.cancelDisplayedNotifications(ids),
    setBadgeCount: count => notifee.setBadgeCount(count),
    onPress,
    getInitialPress,
  };
}
