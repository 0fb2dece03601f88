import { isFaultFinding } from '../diagnosis/findings.js';
import { deriveUuid } from '../ids.js';
import { getDaysLeft } from '../time.js';

/** Returns the faults of the last leaf obtained, as far as the record has them. */
function getLastFaults(certificate) {
  const { checkState, findings, notAfter, lastCheckedAt } = certificate;
  const { failureReason = 'none' } =
    certificate.recentChecks.findLast(({ status }) => status !== 'error') ?? {};
  const faults =
    checkState.servedLeaf?.faults ?? findings.filter(isFaultFinding);
  const isExpired = notAfter !== null && notAfter < lastCheckedAt;
  // After a failed check, a record without checkState has only the reason.
  const hasOnlyReason = faults.length === 0 && failureReason !== 'none';
  return [
    ...new Set([
      ...(isExpired ? ['expired'] : []),
      ...(hasOnlyReason ? [failureReason] : faults),
    ]),
  ];
}

/**
 * Returns the codes for which version 1 had raised an alert. A record from the
 * device cache has no flags and raises no alert, so all of its faults count.
 */
function getAlertedCodes(certificate, flags) {
  const {
    isFailureAlertOpen = certificate.consecutiveFailureCount > 0,
    isValidityAlertOpen = true,
  } = flags;
  return [
    ...(isValidityAlertOpen ? getLastFaults(certificate) : []),
    ...(isFailureAlertOpen ? ['checkFailing'] : []),
  ];
}

/** openedAt is the last check without the fault, so it precedes the alert. */
function createIncident({ id, createdAt, recentChecks }, code) {
  const lastGoodCheck = recentChecks.findLast(({ status }) =>
    code === 'checkFailing'
      ? status !== 'error'
      : status === 'ok' || status === 'expiring',
  );
  return {
    id: deriveUuid('incident', id, code),
    code,
    openedAt: lastGoodCheck?.checkedAt ?? createdAt,
  };
}

function createFaultState({ addresses, sha256 }, code) {
  return {
    addresses: addresses
      .filter(({ findings }) => findings.includes(code))
      .map(({ address }) => address),
    sha256s: [sha256],
  };
}

/**
 * Returns the remindedLeaves entry of a sentExpiryAlerts entry. For the served
 * leaf of an unpaused record, every reminder due by lastCheckedAt was raised.
 * For any other leaf, those down to lowestThreshold were.
 */
function migrateSentAlert(certificate, { sha256, expiresAt, lowestThreshold }) {
  const isMonitored = sha256 === certificate.sha256 && !certificate.paused;
  const daysLeft = isMonitored
    ? getDaysLeft(expiresAt, certificate.lastCheckedAt)
    : lowestThreshold;
  return { sha256, expiresAt, remindedDaysLeft: [daysLeft] };
}

/** The device cache has no sentExpiryAlerts, but an expiring leaf has had one. */
function inferSentAlerts({ status, sha256, expiresAt, lastCheckedAt }) {
  const lowestThreshold = getDaysLeft(expiresAt, lastCheckedAt);
  return status === 'expiring' ? [{ sha256, expiresAt, lowestThreshold }] : [];
}

function createRenewalLog({ renewalWatch, notAfter }) {
  const { startedAt, startedBy, confirmedAt } = renewalWatch;
  return [
    { type: startedBy === 'user' ? 'marked' : 'started', createdAt: startedAt },
    { type: 'confirmed', createdAt: confirmedAt, notAfter },
  ].filter(({ createdAt }) => createdAt !== null);
}

/** Replaces the alert flags of version 1 with incidents, so that no alert repeats. */
export function migrateCertificateToVersion2(certificate) {
  const {
    isFailureAlertOpen,
    isValidityAlertOpen,
    wasInvalid,
    sentExpiryAlerts = inferSentAlerts(certificate),
    ...checkState
  } = certificate.checkState;
  const codes = getAlertedCodes(certificate, {
    isFailureAlertOpen,
    isValidityAlertOpen,
  });
  const remindedLeaves = sentExpiryAlerts.map(sentAlert =>
    migrateSentAlert(certificate, sentAlert),
  );
  const remindedLeaf = remindedLeaves.find(
    ({ sha256, expiresAt }) =>
      sha256 === certificate.sha256 && expiresAt === certificate.expiresAt,
  );
  return {
    ...certificate,
    openIncidents: codes.map(code => createIncident(certificate, code)),
    remindedDaysLeft: remindedLeaf?.remindedDaysLeft ?? [],
    renewalLog: createRenewalLog(certificate),
    checkState: {
      ...checkState,
      remindedLeaves,
      faultStateByCode: Object.fromEntries(
        codes.map(code => [code, createFaultState(certificate, code)]),
      ),
    },
  };
}
