import {
  formatNotificationTitle,
  formatShortEndpoint,
  formatSummaryLines,
} from './notificationContent.js';

const MAX_SEPARATE_NOTIFICATION_COUNT = 3;

const TYPES_BY_URGENCY = [
  'expired',
  'invalid',
  'expiryDay',
  'checkFailing',
  'renewalStalled',
  'expiryReminder',
  'recovered',
  'renewed',
];

function compareUrgency(left, right) {
  return (
    TYPES_BY_URGENCY.indexOf(left.type) -
      TYPES_BY_URGENCY.indexOf(right.type) || left.daysLeft - right.daysLeft
  );
}

function isSilentEvent(event) {
  return event.type === 'renewed';
}

function buildEventNotification(event) {
  return {
    id: event.id,
    title: formatNotificationTitle(event),
    body: event.hint ? `${event.summary}\n${event.hint}` : event.summary,
    isSilent: isSilentEvent(event),
    certificateId: event.certificateId,
  };
}

function buildSummaryNotification(events) {
  const [{ id, certificateId }] = events;
  const hasOneCertificate = events.every(
    event => event.certificateId === certificateId,
  );
  const lines = formatSummaryLines(
    [...events].sort(compareUrgency),
    event => `${formatShortEndpoint(event)}: ${event.summary}`,
  );
  return {
    id: `summary-${id}`,
    title: `${events.length} new certificate alerts`,
    body: lines.join('\n'),
    isSilent: events.every(isSilentEvent),
    certificateId: hasOneCertificate ? certificateId : null,
  };
}

/**
 * Returns the notifications for events (newest first) in display order: one
 * for each event, or one summary when there are many.
 */
export function buildEventNotifications(events) {
  return events.length > MAX_SEPARATE_NOTIFICATION_COUNT
    ? [buildSummaryNotification(events)]
    : events.map(buildEventNotification).reverse();
}
