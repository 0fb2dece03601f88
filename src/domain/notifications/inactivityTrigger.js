import { DAY_MS } from '@certleaf/domain';

// Android hibernates an app after about 90 days without use.
const INACTIVE_DAY_COUNT = 60;
const ID_PREFIX = 'inactivity-';

export function isInactivityNotification(notificationId) {
  return notificationId.startsWith(ID_PREFIX);
}

/** Returns the trigger that asks for a tap, which Android counts as use. */
export function buildInactivityTrigger(lastOpenedAt) {
  const triggerAt = lastOpenedAt + INACTIVE_DAY_COUNT * DAY_MS;
  return {
    triggerAt,
    notification: {
      id: `${ID_PREFIX}${triggerAt}`,
      title: 'Tap to keep your certificate alerts',
      body: `You haven’t opened Certleaf for ${INACTIVE_DAY_COUNT} days. Android will soon pause it, and its alerts would stop.`,
      isSilent: false,
      certificateId: null,
    },
  };
}
