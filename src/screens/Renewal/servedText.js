import {
  formatList,
  getOutdatedAddresses,
  getProblemScope,
  listDistinct,
} from '@certleaf/domain';

import {
  formatExpiry,
  isFaultStatus,
} from '../../domain/certificates/certificateText.js';
import { formatDate } from '../../domain/format.js';

function listServingEntries({ addresses }) {
  return addresses.filter(({ sha256 }) => sha256 !== null);
}

function describePartialRenewal(certificateView, outdatedEntries, nowMs) {
  const addresses = listDistinct(outdatedEntries, 'address');
  const otherEntries = listServingEntries(certificateView).filter(
    ({ address }) => !addresses.includes(address),
  );
  const otherCount = listDistinct(otherEntries, 'address').length;
  // Otherwise some of them have a certificate of their own, and not the new one.
  const doOthersAgree =
    otherCount > 0 &&
    listDistinct(otherEntries, 'sha256').length ===
      listDistinct(otherEntries, 'keyType').length;
  const expiry = formatExpiry(outdatedEntries[0].notAfter, nowMs).toLowerCase();
  return [
    doOthersAgree
      ? `${otherCount} of ${otherCount + addresses.length} servers ${otherCount === 1 ? 'has' : 'have'} the new certificate.`
      : 'Not every server has the new certificate.',
    `${formatList(addresses)} still ${addresses.length === 1 ? 'serves' : 'serve'} the one that ${expiry}.`,
  ].join(' ');
}

/** Returns why a leaf other than the watched one confirms nothing, or null. */
function describeUnconfirmedLeaf(certificateView) {
  const { status, lastKnownLeaves, openIncidents, renewalWatch } =
    certificateView;
  const unverifiedLeaf = lastKnownLeaves.find(
    ({ sha256 }) => sha256 === renewalWatch.oldSha256,
  );
  if (unverifiedLeaf) {
    return `${formatList(unverifiedLeaf.addresses)} last served the old certificate and can’t be checked now.`;
  }
  if (isFaultStatus(status)) {
    return 'Another certificate is served, but it has a problem. The renewal counts once that is fixed.';
  }
  return openIncidents.length > 0
    ? 'A new certificate is served, but an earlier problem isn’t confirmed as fixed yet.'
    : null;
}

/** Returns what the last check found that keeps a watch from being confirmed. */
export function describeAwaitedRenewal(certificateView, nowMs) {
  const { status, notAfter, renewalWatch } = certificateView;
  if (status === 'error' || status === 'pending') {
    return 'Certleaf can’t confirm the renewal until a check gets a certificate from this host.';
  }
  const outdatedEntries = getOutdatedAddresses(certificateView);
  if (outdatedEntries.length > 0) {
    return describePartialRenewal(certificateView, outdatedEntries, nowMs);
  }
  const oldEntry = listServingEntries(certificateView).find(
    ({ sha256 }) => sha256 === renewalWatch.oldSha256,
  );
  const obstacle = oldEntry ? null : describeUnconfirmedLeaf(certificateView);
  const scope = getProblemScope('renewalDue', certificateView);
  const expiry = formatExpiry(notAfter, nowMs).toLowerCase();
  return (
    obstacle ??
    `The last check found the certificate that ${expiry}${scope ? ` (${scope.text})` : ''}.`
  );
}

/** Returns who serves the leaf that confirmed the watch, and until when it lasts. */
export function describeConfirmedRenewal(certificateView) {
  const { status, renewalWatch } = certificateView;
  const entries = listServingEntries(certificateView);
  const newEntries = entries.filter(
    ({ sha256 }) => sha256 === renewalWatch.newSha256,
  );
  if (newEntries.length === 0) {
    return `The new certificate was served on ${formatDate(renewalWatch.confirmedAt)}, but the last check didn’t get it.`;
  }
  const addresses = listDistinct(newEntries, 'address');
  const senders =
    addresses.length === listDistinct(entries, 'address').length
      ? 'Every server that answered'
      : formatList(addresses);
  const date = formatDate(newEntries[0].notAfter);
  return isFaultStatus(status)
    ? `${senders} sent the new certificate, with the expiry date ${date}, but there’s a problem.`
    : `${senders} sent the new certificate. It’s valid until ${date}.`;
}
