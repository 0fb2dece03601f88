import { getAffectedEntries, getInvalidReason } from '../diagnosis/index.js';
import { deriveUuid } from '../ids.js';
import { listDistinct } from '../listDistinct.js';
import { createRecord, EVENT_DEFAULTS } from '../records/index.js';
import { getDaysLeft } from '../time.js';
import { describeAlert, getUrgencyRank } from './alertTypes.js';
import { updateCheckState } from './checkState.js';

/**
 * Returns the {sha256, expiresAt, failureReason} that alert is about. An invalid
 * or a renewed leaf need not be the one that expires first.
 */
function getAlertSubject(alert, certificate) {
  const { sha256, expiresAt, failureReason } = certificate;
  if (alert.type === 'invalid') {
    const codes = listDistinct(alert.incidents, 'code');
    const [entry] = getAffectedEntries(codes[0], certificate);
    return {
      sha256: entry?.sha256 ?? sha256,
      expiresAt,
      failureReason: getInvalidReason(codes),
    };
  }
  if (alert.type === 'renewed' && alert.newLeaf.sha256 !== sha256) {
    const { newLeaf } = alert;
    return {
      sha256: newLeaf.sha256,
      expiresAt: newLeaf.notAfter,
      failureReason,
    };
  }
  return { sha256, expiresAt, failureReason };
}

/** Returns the AlertEvent of alert, without its id and createdAt. */
function buildEventFields(alert, certificate, settings, nowMs) {
  const { host, port, connectHost, label, leafName } = certificate;
  const subject = getAlertSubject(alert, certificate);
  return createRecord(EVENT_DEFAULTS, {
    certificateId: certificate.id,
    type: alert.type,
    incidentIds: listDistinct(alert.incidents ?? [], 'id'),
    incidentCodes: listDistinct(alert.incidents ?? [], 'code'),
    ...describeAlert(alert, certificate, settings, nowMs),
    host,
    port,
    connectHost,
    label,
    leafName,
    ...subject,
    threshold: alert.threshold ?? null,
    daysLeft: getDaysLeft(subject.expiresAt, nowMs),
  });
}

/**
 * Turns alerts into AlertEvents, newest first; the most urgent is the newest. Ids
 * follow a per-certificate sequence number, so two evaluations of the same
 * record write the same documents.
 */
export function createEvents({ certificate, alerts }, settings, nowMs) {
  const { id, createdAt } = certificate;
  const { eventCount } = certificate.checkState;
  const sortedAlerts = [...alerts].sort(
    (first, second) => getUrgencyRank(first) - getUrgencyRank(second),
  );
  return {
    certificate: updateCheckState(certificate, {
      eventCount: eventCount + alerts.length,
    }),
    events: sortedAlerts.map((alert, index) => ({
      ...buildEventFields(alert, certificate, settings, nowMs),
      id: deriveUuid('event', id, createdAt, eventCount + index),
      createdAt: nowMs + alerts.length - 1 - index,
    })),
  };
}
