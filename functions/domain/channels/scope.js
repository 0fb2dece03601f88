import { getSanMatch } from '../diagnosis/index.js';
import { hasTag } from '../input/index.js';

/** Returns whether channel gets the alerts of certificate. */
export function isInChannelScope(channel, certificate) {
  return (
    channel.tags.length === 0 ||
    channel.tags.some(tag => hasTag(certificate.tags, tag))
  );
}

/** A leafName that does not cover the record's host can be another client's host. */
function omitForeignLeafName(record) {
  const { host, leafName } = record;
  return leafName === null || getSanMatch(host, leafName)
    ? record
    : { ...record, leafName: null };
}

/**
 * Returns the events and certificates that channel may be told about. A channel
 * with tags gets no event whose certificate is missing from certificates.
 */
export function filterByChannelScope(channel, { events, certificates }) {
  if (channel.tags.length === 0) {
    return { events, certificates };
  }
  const taggedCertificates = certificates.filter(certificate =>
    isInChannelScope(channel, certificate),
  );
  const taggedIds = new Set(taggedCertificates.map(({ id }) => id));
  return {
    events: events
      .filter(({ certificateId }) => taggedIds.has(certificateId))
      .map(omitForeignLeafName),
    certificates: taggedCertificates.map(omitForeignLeafName),
  };
}
