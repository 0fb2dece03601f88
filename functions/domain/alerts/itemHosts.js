import { isLeafServed } from '../diagnosis/index.js';
import { getAlertType, listReminders } from '../monitoring/index.js';
import { getLeafKey } from '../sharedLeaves.js';
import { ALERT_GROUP_WINDOW_MS, isReminder } from './alertGroups.js';
import { getAlertResolution, isReminderResolved } from './alertResolution.js';
import { findMissedRenewalIds, MISSED_RENEWAL_HINT } from './missedRenewals.js';

// The alerts whose hosts need nothing but the renewed leaf.
const RENEWAL_ALERT_TYPES = [
  'expiryReminder',
  'expiryDay',
  'expired',
  'renewed',
];

/**
 * Returns {certificateById, certificatesBySha256, missedRenewalIds}. The second
 * has the Set of certificates that serve a leaf or have renewed it.
 */
export function indexCertificates(certificates) {
  const certificateById = new Map();
  const certificatesBySha256 = new Map();
  function addLeaf(sha256, certificate) {
    if (sha256 !== null) {
      const leafCertificates = certificatesBySha256.get(sha256) ?? new Set();
      certificatesBySha256.set(sha256, leafCertificates.add(certificate));
    }
  }

  for (const certificate of certificates) {
    certificateById.set(certificate.id, certificate);
    addLeaf(certificate.sha256, certificate);
    addLeaf(certificate.previousSha256, certificate);
  }
  return {
    certificateById,
    certificatesBySha256,
    missedRenewalIds: findMissedRenewalIds(certificates),
  };
}

/**
 * Returns the SHA-256 of the leaf that every host has to replace: that of a
 * reminder, or the predecessor of a renewed one. null for any other event.
 */
export function getOldLeafSha256(event, certificate) {
  if (isReminder(event)) {
    return event.sha256;
  }
  const watch = certificate?.renewalWatch;
  return event.type === 'renewed' && watch?.newSha256 === event.sha256
    ? watch.oldSha256
    : null;
}

/** record is a certificate or an event. */
function createHost(certificateId, record, state) {
  const { host, port, connectHost, label, leafName } = record;
  return {
    certificateId,
    host,
    port,
    connectHost,
    label,
    leafName,
    event: null,
    hint: null,
    resolution: null,
    ...state,
  };
}

function createEventHost(event, certificate) {
  const resolution = getAlertResolution(event, certificate);
  const isLeft = resolution === null && getAlertType(event).severity !== 'ok';
  return createHost(event.certificateId, event, {
    event,
    hint: event.hint,
    resolution,
    isLeft,
  });
}

/** Returns null for a certificate whose reminder days lack that of reminder. */
function getReminderState(reminder, certificate, settings) {
  if (isReminderResolved(reminder, certificate)) {
    return { isLeft: false, resolution: 'resolved' };
  }
  const hasReminder =
    getLeafKey(certificate) === getLeafKey(reminder) &&
    listReminders(certificate, settings).some(
      ({ threshold }) => threshold === reminder.threshold,
    );
  return hasReminder ? { isLeft: true } : null;
}

/** Returns null for a certificate that serves neither leaf. */
function getRenewalState(renewal, certificate, oldSha256) {
  const isLeft = isLeafServed(oldSha256, certificate);
  return isLeft || isLeafServed(renewal.sha256, certificate)
    ? { isLeft }
    : null;
}

/** Returns the hosts of the old leaf of a reminder or a renewal that raised none of events. */
function listOtherLeafHosts(events, certificateIndex, settings) {
  const { certificateById, certificatesBySha256 } = certificateIndex;
  const [newestEvent] = events;
  const oldSha256 = getOldLeafSha256(
    newestEvent,
    certificateById.get(newestEvent.certificateId),
  );
  const eventCertificateIds = new Set(events.map(event => event.certificateId));

  return [...(certificatesBySha256.get(oldSha256) ?? [])]
    .filter(
      ({ id, paused, createdAt, endpointChangedAt }) =>
        !eventCertificateIds.has(id) &&
        !paused &&
        (endpointChangedAt ?? createdAt) <=
          newestEvent.createdAt + ALERT_GROUP_WINDOW_MS,
    )
    .flatMap(certificate => {
      const state = isReminder(newestEvent)
        ? getReminderState(newestEvent, certificate, settings)
        : getRenewalState(newestEvent, certificate, oldSha256);
      return state ? createHost(certificate.id, certificate, state) : [];
    });
}

/**
 * Returns the hosts of a group of events. A reminder or a renewal also has the
 * other hosts of its old leaf, as of their last check: theirs can be a day later.
 * Once no host is left, a reminder has only those that raised it.
 */
export function listItemHosts(events, certificateIndex, settings) {
  const { certificateById, missedRenewalIds } = certificateIndex;
  const [newestEvent] = events;
  const eventHosts = events.map(event =>
    createEventHost(event, certificateById.get(event.certificateId)),
  );
  const hosts = [
    ...eventHosts,
    ...listOtherLeafHosts(events, certificateIndex, settings),
  ];
  if (isReminder(newestEvent) && !hosts.some(({ isLeft }) => isLeft)) {
    return eventHosts;
  }
  const hasMissedRenewal = ({ certificateId, isLeft }) =>
    isLeft &&
    RENEWAL_ALERT_TYPES.includes(newestEvent.type) &&
    missedRenewalIds.has(certificateId);
  return hosts.map(host =>
    hasMissedRenewal(host) ? { ...host, hint: MISSED_RENEWAL_HINT } : host,
  );
}
