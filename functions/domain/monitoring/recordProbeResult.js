import {
  getSanMatch,
  isValidEntry,
  listSuccessfulHandshakes,
} from '../diagnosis/index.js';
import {
  applyAcceptedFindings,
  removeAcceptedIncidents,
} from './acceptedFindings.js';
import { mergeHistoryEntries, updateCheckState } from './checkState.js';
import { recordKeyTypes } from './keyTypes.js';
import {
  getLastKnownLeaves,
  getNextKnownLeaves,
  getPreviousLeaves,
  getReplacedSha256s,
  isEntryOutdated,
} from './knownLeaves.js';
import { recordLeafHistory } from './leafHistory.js';
import { restoreRemindedDaysLeft } from './reminders.js';
import { recordSnapshots } from './snapshots.js';

/**
 * Returns {certificate, snapshots}: the record with what the check saw, and the
 * snapshots to write. A failed check keeps the fields of the last known leaf.
 */
export function recordProbeResult(certificate, probeResult, nowMs) {
  const hasFailed = probeResult.servedLeaf === null;
  const checkedCertificate = applyAcceptedFindings({
    ...updateCheckState(removeAcceptedIncidents(certificate), {
      probeStartedAt: probeResult.startedAt,
      failureHeldSince: null,
    }),
    failureReason: probeResult.failureReason,
    findings: probeResult.findings,
    findingDetails: probeResult.findingDetails,
    addresses: probeResult.handshakes.map(createAddressEntry),
    uncheckedAddresses: probeResult.uncheckedAddresses,
    hasIpv6LookupFailed: probeResult.hasIpv6LookupFailed,
    lastCheckedAt: nowMs,
    consecutiveFailureCount: hasFailed
      ? certificate.consecutiveFailureCount + 1
      : 0,
  });
  if (hasFailed) {
    return { certificate: checkedCertificate, snapshots: [] };
  }

  const { acceptedFindings } = certificate;
  const handshakes = listSuccessfulHandshakes(
    probeResult.handshakes,
    acceptedFindings,
  );
  const previousLeaves = getPreviousLeaves(certificate);
  const lastKnownLeaves = getLastKnownLeaves(
    checkedCertificate,
    previousLeaves,
  );
  const knownLeaves = getNextKnownLeaves({
    previousLeaves,
    handshakes,
    lastKnownLeaves,
  });
  const snapshotUpdate = recordSnapshots({
    certificate: recordKeyTypes(checkedCertificate, probeResult, nowMs),
    handshakes,
    getReplacedSha256s: sha256 =>
      getReplacedSha256s(sha256, previousLeaves, knownLeaves),
    nowMs,
  });
  const validEntries = checkedCertificate.addresses.filter(entry =>
    isValidEntry(entry, acceptedFindings),
  );
  const getSnapshotId = handshake =>
    snapshotUpdate.snapshotIds[handshakes.indexOf(handshake)] ?? null;
  const servingCertificate = updateCheckState(
    {
      ...snapshotUpdate.certificate,
      ...getLeafFields(certificate, probeResult.firstToExpire),
      ...getRevocationFields(handshakes),
      lastKnownLeaves,
      addresses: checkedCertificate.addresses.map((entry, index) => ({
        ...entry,
        snapshotId: getSnapshotId(probeResult.handshakes[index]),
        isOutdated: isEntryOutdated(entry, validEntries, knownLeaves),
      })),
    },
    { knownLeaves, provenFindings: getProvenFindings(certificate, handshakes) },
  );
  return {
    certificate: recordLeafHistory(
      restoreRemindedDaysLeft(servingCertificate),
      previousLeaves,
      nowMs,
    ),
    snapshots: snapshotUpdate.snapshots,
  };
}

function createAddressEntry({ address, failureReason, findings, servedLeaf }) {
  return {
    address,
    keyType: servedLeaf?.keyAlgorithm ?? null,
    failureReason,
    findings,
    sha256: servedLeaf?.sha256 ?? null,
    notAfter: servedLeaf?.notAfter ?? null,
    snapshotId: null,
    isOutdated: false,
  };
}

function getLeafName(host, { sans, subjectCN }) {
  const wildcardName = sans.find(san => getSanMatch(host, san) === 'wildcard');
  return wildcardName ?? subjectCN ?? sans[0] ?? null;
}

function getPreviousSha256({ sha256, previousSha256, notAfter }, servedLeaf) {
  if (servedLeaf.sha256 === sha256) {
    return previousSha256;
  }
  return servedLeaf.notAfter > notAfter ? sha256 : null;
}

function getLeafFields(
  certificate,
  { servedLeaf, expiresAt, expiringIntermediate },
) {
  return {
    sha256: servedLeaf.sha256,
    previousSha256: getPreviousSha256(certificate, servedLeaf),
    leafName: getLeafName(certificate.host, servedLeaf),
    issuer: servedLeaf.issuerOrganization ?? servedLeaf.issuerCN,
    notBefore: servedLeaf.notBefore,
    notAfter: servedLeaf.notAfter,
    expiresAt,
    expiringIntermediate,
    keyAlgorithm: servedLeaf.keyAlgorithm,
    keyCurve: servedLeaf.keyCurve,
    keyBits: servedLeaf.keyBits,
    publicKeySha256: servedLeaf.publicKeySha256,
    signatureAlgorithm: servedLeaf.signatureAlgorithm,
  };
}

function getRevocationFields(handshakes) {
  if (handshakes.some(({ findings }) => findings.includes('revoked'))) {
    return { revocationStatus: 'revoked', notRevokedAsOf: null };
  }
  const answerTimes = handshakes.map(({ notRevokedAsOf }) => notRevokedAsOf);
  return answerTimes.includes(null)
    ? { revocationStatus: 'unknown', notRevokedAsOf: null }
    : { revocationStatus: 'good', notRevokedAsOf: Math.min(...answerTimes) };
}

function getProvenFindings({ checkState }, handshakes) {
  return mergeHistoryEntries(
    checkState.provenFindings,
    handshakes.flatMap(({ provenFindings }) => provenFindings),
    ({ sha256, code }) => `${sha256} ${code}`,
  );
}
