import { deriveUuid } from '../ids.js';
import { createRecord, EVENT_DEFAULTS } from '../records/index.js';
import { describeAlert } from './alertTypes.js';
import { updateCheckState } from './checkState.js';
import { getDaysLeft } from './thresholds.js';

/** An invalid alert is about the worst leaf, which need not expire first. */
function getAlertSha256(alert, { addresses, currentSnapshotId, sha256 }) {
  return alert.type === 'invalid'
    ? addresses.find(entry => entry.snapshotId === currentSnapshotId).sha256
    : sha256;
}

/** Returns the AlertEvent of alert, without an id. */
function buildEventFields(alert, certificate, nowMs) {
  const { host, port, label, failureReason, expiresAt } = certificate;
  return createRecord(EVENT_DEFAULTS, {
    certificateId: certificate.id,
    type: alert.type,
    ...describeAlert(alert, certificate, nowMs),
    host,
    port,
    label,
    failureReason,
    sha256: getAlertSha256(alert, certificate),
    leafName: certificate.leafName,
    expiresAt,
    threshold: alert.type === 'expired' ? null : (alert.threshold ?? null),
    daysLeft: getDaysLeft(expiresAt, nowMs),
    createdAt: nowMs,
  });
}

/**
 * Turns alerts into AlertEvents. Ids follow a per-certificate sequence number,
 * so two evaluations of the same record write the same documents.
 */
export function createEvents(certificate, alerts, nowMs) {
  const { id, createdAt } = certificate;
  const { eventCount } = certificate.checkState;
  return {
    certificate: updateCheckState(certificate, {
      eventCount: eventCount + alerts.length,
    }),
    events: alerts.map((alert, index) => ({
      ...buildEventFields(alert, certificate, nowMs),
      id: deriveUuid('event', id, createdAt, eventCount + index),
    })),
  };
}
