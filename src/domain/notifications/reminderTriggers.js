import { DAY_MS, getAlertKey, groupItems, isReminder } from '@certleaf/domain';
import moment from 'moment';

import { memoizeByObject } from '../memoize.js';
import { listLocalReminders } from './localReminders.js';
import { getReminderContent } from './reminderContent.js';

/** Android accepts 50 triggers per app, and iOS 64. */
export const MAX_TRIGGER_COUNT = 50;

export function getTriggerId({ triggerAt }) {
  return `reminders-${triggerAt}`;
}

export function collectReminderKeys(triggers) {
  return new Set(triggers.flatMap(trigger => trigger.reminderKeys));
}

/** Returns the alertKey of each reminder event and the key of each fired reminder. */
const getDeliveredKeys = memoizeByObject(
  (events, firedTriggers) =>
    new Set([
      ...events.filter(isReminder).map(getAlertKey),
      ...collectReminderKeys(firedTriggers),
    ]),
);

/** Returns one array of undelivered reminders per UTC day, earliest day first. */
const groupRemindersByDay = memoizeByObject(
  (certificates, settings, deliveredKeys) => {
    const reminders = listLocalReminders(certificates, settings).filter(
      ({ key, alertKey }) =>
        !deliveredKeys.has(key) && !deliveredKeys.has(alertKey),
    );
    return groupItems(reminders, ({ dueAt }) =>
      Math.floor(dueAt / DAY_MS),
    ).sort((left, right) => left[0].dueAt - right[0].dueAt);
  },
);

/** A group fires with its last reminder, which must precede every expiry in it. */
function canJoinGroup(group, { dueAt }) {
  return (
    group.at(-1).dueAt === dueAt ||
    group.every(({ certificate }) => dueAt < certificate.expiresAt)
  );
}

/** Splits the reminders of one day into the groups that share a trigger. */
function splitIntoGroups(reminders) {
  const groups = [];
  for (const reminder of reminders.sort(
    (left, right) => left.dueAt - right.dueAt,
  )) {
    const group = groups.at(-1);
    if (group && canJoinGroup(group, reminder)) {
      group.push(reminder);
    } else {
      groups.push([reminder]);
    }
  }
  return groups;
}

function buildTrigger(reminders, lastSyncedAt) {
  const triggerAt = reminders.at(-1).dueAt;
  return {
    triggerAt,
    notification: {
      id: getTriggerId({ triggerAt }),
      ...getReminderContent(reminders, triggerAt, lastSyncedAt),
    },
    reminderKeys: reminders.map(({ key }) => key),
  };
}

/** Each reminder is a parameter, so only a day whose reminders changed is rebuilt. */
const buildDayTriggers = memoizeByObject(
  (firstReminder, syncDayStartsAt, ...otherReminders) =>
    splitIntoGroups([firstReminder, ...otherReminders]).map(group =>
      buildTrigger(group, syncDayStartsAt),
    ),
);

/**
 * Returns the next local notifications, as {triggerAt, notification,
 * reminderKeys}: one per day, after that day's last cloud check with a reminder.
 */
export function planReminderTriggers(data, firedTriggers, nowMs) {
  const { certificates, events, settings, lastSyncedAt } = data;
  const syncDayStartsAt = moment(lastSyncedAt).startOf('day').valueOf();
  const days = groupRemindersByDay(
    certificates,
    settings,
    getDeliveredKeys(events, firedTriggers),
  );
  const triggers = [];
  for (const reminders of days) {
    const dayTriggers = buildDayTriggers(
      reminders[0],
      syncDayStartsAt,
      ...reminders.slice(1),
    );
    triggers.push(...dayTriggers.filter(({ triggerAt }) => triggerAt > nowMs));
    if (triggers.length >= MAX_TRIGGER_COUNT) {
      break;
    }
  }
  return triggers;
}
