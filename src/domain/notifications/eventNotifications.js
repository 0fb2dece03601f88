import {
  getAlertType,
  MINUTE_MS,
  sortByUrgency,
  summarizeEvents,
} from '@certleaf/domain';

import { formatShortEndpoint } from '../format.js';
import {
  formatNotificationTitle,
  formatSummaryLines,
} from './notificationContent.js';

const MAX_SEPARATE_NOTIFICATION_COUNT = 3;
const MAX_IMPORT_WAIT_MS = 2 * MINUTE_MS;

/** Returns whether first checks of a recent import are still pending. */
export function isImportInProgress(certificates, nowMs) {
  return certificates.some(
    ({ createdAt, paused, status }) =>
      status === 'pending' && !paused && nowMs - createdAt < MAX_IMPORT_WAIT_MS,
  );
}

function isSilentEvent(event) {
  return getAlertType(event).isSilent === true;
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
    sortByUrgency(events),
    event => `${formatShortEndpoint(event)}: ${event.summary}`,
  );
  return {
    id: `summary-${id}`,
    title: summarizeEvents(events),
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
