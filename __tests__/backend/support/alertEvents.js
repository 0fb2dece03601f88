import { randomBytes, randomUUID } from 'node:crypto';

import {
  buildAlertItems,
  DAY_MS,
  readEvent,
  sortItemsByUrgency,
} from '@certleaf/domain';

const EVENT_TIME_MS = Date.parse('2027-01-09T06:00:00Z');

/** Returns a reminder about a leaf of its own. */
export function createEvent({
  host = 'shop.example.com',
  daysLeft = 7,
  ...fields
} = {}) {
  return readEvent({
    id: randomUUID(),
    certificateId: randomUUID(),
    type: 'expiryReminder',
    message: `The certificate for ${host}:443 expires in ${daysLeft} days.`,
    summary: `Expires in ${daysLeft} days`,
    hint: 'Renew the certificate, install it and reload the server.',
    host,
    sha256: randomBytes(32).toString('hex'),
    expiresAt: EVENT_TIME_MS + daysLeft * DAY_MS,
    threshold: daysLeft,
    daysLeft,
    createdAt: EVENT_TIME_MS,
    ...fields,
  });
}

export function createExpiredEvent(fields = {}) {
  return createEvent({
    host: 'old.example.com',
    daysLeft: -1,
    type: 'expired',
    message: 'The certificate for old.example.com:443 expired.',
    summary: 'Expired on Jan 8, 2027',
    threshold: null,
    ...fields,
  });
}

/** Returns reminders with multi-byte labels; only the last event is urgent. */
export function createEventBurst(eventCount) {
  const reminders = Array.from({ length: eventCount - 1 }, (_, index) =>
    createEvent({
      host: `host-${index}.example.com`,
      label: '生产环境 "A" & <B> '.repeat(4),
    }),
  );
  return [...reminders, createExpiredEvent()];
}

/** Returns a reminder for each of hostCount hosts that serve one wildcard leaf. */
export function createSharedEvents(hostCount, fields = {}) {
  return Array.from({ length: hostCount }, (_, index) =>
    createEvent({
      host: `host-${index}.example.com`,
      sha256: 'ab'.repeat(32),
      leafName: '*.example.com',
      ...fields,
    }),
  );
}

export function createItems(events) {
  return sortItemsByUrgency(buildAlertItems({ events, certificates: [] }));
}

export function createMessage(events) {
  return {
    id: randomUUID(),
    createdAt: EVENT_TIME_MS,
    events,
    items: createItems(events),
  };
}
