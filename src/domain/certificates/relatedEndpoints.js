import {
  formatEndpoint,
  getSanMatch,
  isDotlessName,
  parseEndpointFields,
} from '@certleaf/domain';

import { memoizeByObject } from '../memoize.js';

const WWW_PREFIX = 'www.';

const getEndpointTexts = memoizeByObject(
  certificates => new Set(certificates.map(formatEndpoint)),
);

export function isWatched(endpoint, certificates) {
  return getEndpointTexts(certificates).has(formatEndpoint(endpoint));
}

/**
 * Returns the endpoint that checks name with the port and connectHost of a
 * certificate, or null for a name that cannot be checked, such as a wildcard.
 */
export function getRelatedEndpoint(name, { port, connectHost }) {
  const endpoint = parseEndpointFields({ host: name, port, connectHost });
  return endpoint.error || isDotlessName(endpoint.host) ? null : endpoint;
}

/** Returns getRelatedEndpoint for certificate.host with "www." added or removed. */
export function getWwwCounterpart(certificate) {
  const { host } = certificate;
  const name = host.startsWith(WWW_PREFIX)
    ? host.slice(WWW_PREFIX.length)
    : WWW_PREFIX + host;
  return getRelatedEndpoint(name, certificate);
}

/** A wildcard does not count, because it does not show that the name exists. */
export function isWwwCounterpartNamed(certificate, { sans }) {
  const endpoint = getWwwCounterpart(certificate);
  return (
    endpoint !== null &&
    sans.some(san => getSanMatch(endpoint.host, san) === 'exact')
  );
}
