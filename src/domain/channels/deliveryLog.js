import {
  DELIVERY_RETRY_DELAYS_MS,
  isChannelActive,
  MINUTE_MS,
} from '@certleaf/domain';

import { formatTime, formatTimeOrDate, joinParts } from '../format.js';
import { describeFailureCause } from './failureCauses.js';
import { formatDateTime } from '../localTimes.js';

const BADGE_BY_STATUS = {
  sent: { label: 'Sent', tone: 'ok' },
  retrying: { label: 'Retrying', tone: 'warning' },
  retried: { label: 'Retried', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'danger' },
};

/**
 * Continues the newest page with loadedPages, everything that was listed before
 * it was refreshed. Without an overlap there is a gap, so they are dropped.
 */
export function mergeDeliveryPages(newestPage, loadedPages) {
  const lastId = newestPage.deliveries.at(-1)?.id;
  const overlapIndex = loadedPages.deliveries.findIndex(
    ({ id }) => id === lastId,
  );
  if (overlapIndex === -1) {
    return newestPage;
  }
  return {
    deliveries: [
      ...newestPage.deliveries,
      ...loadedPages.deliveries.slice(overlapIndex + 1),
    ],
    pageCursor: loadedPages.pageCursor,
  };
}

/**
 * A stored status describes the moment of its attempt. This replaces 'retrying'
 * with 'retried' once a later attempt was made, and with 'failed' if none will
 * be. deliveries are newest first.
 */
export function resolveRetryStatuses(deliveries, channels) {
  const activeChannelIds = channels.filter(isChannelActive).map(({ id }) => id);
  const seenMessageIds = new Set();

  return deliveries.map(delivery => {
    const hasLaterAttempt = seenMessageIds.has(delivery.messageId);
    seenMessageIds.add(delivery.messageId);
    if (delivery.status !== 'retrying') {
      return delivery;
    }
    if (hasLaterAttempt) {
      return { ...delivery, status: 'retried' };
    }
    return activeChannelIds.includes(delivery.channelId)
      ? delivery
      : { ...delivery, status: 'failed' };
  });
}

export function getDeliveryBadge({ status }) {
  return BADGE_BY_STATUS[status];
}

function formatNextAttempt({ nextAttemptAt, at }, nowMs) {
  const minuteCount = Math.ceil(
    (nextAttemptAt - Math.max(nowMs, at)) / MINUTE_MS,
  );

  return minuteCount > 0 ? `next try in ${minuteCount} min` : 'next try is due';
}

export function formatDeliverySubtitle(delivery, nowMs) {
  const { failureCause, status, summary } = delivery;

  return joinParts([
    failureCause ? describeFailureCause(failureCause).title : summary,
    status === 'retrying'
      ? formatNextAttempt(delivery, nowMs)
      : formatTimeOrDate(delivery.at, nowMs),
  ]);
}

/** Returns the {label, value} rows of a delivery's details. */
export function getDeliveryFields(delivery) {
  const { at, attemptNumber, eventCount, httpCode, providerCode, status } =
    delivery;
  const maxAttemptCount = DELIVERY_RETRY_DELAYS_MS.length + 1;

  return [
    { label: 'Message', value: delivery.summary },
    { label: 'Webhook', value: delivery.maskedUrl },
    { label: 'Time', value: formatDateTime(at) },
    {
      label: 'Attempt',
      value: eventCount > 0 && `${attemptNumber} of ${maxAttemptCount}`,
    },
    {
      label: 'Answer',
      value: joinParts([
        httpCode && `HTTP ${httpCode}`,
        providerCode && `${httpCode ? 'error' : 'SMTP'} ${providerCode}`,
      ]),
    },
    {
      label: 'Next try',
      value: status === 'retrying' && formatTime(delivery.nextAttemptAt),
    },
  ].filter(field => field.value);
}

export function formatTestResult({ channelName, failureCause }) {
  if (failureCause === null) {
    return `Test sent to ${channelName}`;
  }
  const { title, hint } = describeFailureCause(failureCause);
  return `Test failed. ${title}. ${hint}`;
}
