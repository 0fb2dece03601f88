import { URL } from 'whatwg-url-minimum';

import { isIpAddress, isIpv6Address, isPublicAddress } from './addresses.js';
import { getServicePort } from './services.js';

export const DEFAULT_PORT = 443;

const MAX_PORT = 65535;
const MAX_HOST_LENGTH = 253;
// Web servers listen on any port, so these schemes leave defaultPort in effect.
const WEB_SCHEMES = ['http', 'https', 'ws', 'wss'];

// The second alternative accepts a mistyped "https:/" or "https//".
const SCHEME_PATTERN =
  /^(?:([a-z][a-z\d+-]*):)?\/\/|^https?(?::\/|\/\/|:(?!\d))/i;
// A URL pasted after a typed "https://".
const REPEATED_SCHEME_PATTERN = /^(https?:\/\/)+(?=\w+:?\/\/)/i;
const AUTHORITY_PATTERN = /^(\[[^\]]*\]|[^:]*)(?::([^:]*))?$/;
const IPV6_ZONE_PATTERN = /^(\[?fe80:[\da-f:]+)%\w+/i;
// The URL parser, a third of an import's time, would not change such a name.
const NORMALIZED_NAME_PATTERN = /^(?!.*xn--)[a-z\d.-]+\.[a-z]+$/;
const DNS_LABEL_PATTERN = /^(?!-)[a-z\d_-]{0,62}[a-z\d_]$/;
const PRIVATE_NAME_PATTERN =
  /(^|\.)(localhost|localdomain|local|internal|lan|home\.arpa)$/;
const EMAIL_ADDRESS_PATTERN = /^(mailto:)?[^\s:/?#@]+@/i;
const SECOND_URL_PATTERN = /[\s,;]https?:\/\/|^[^/?#]*:\//i;
const FORMAT_CHARACTER_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const JOINER_PATTERN = /\u200c|\u200d/g;

/** Removes the BOM, zero-width spaces, soft hyphens and direction marks. */
export function removeFormatCharacters(text) {
  return text.replace(FORMAT_CHARACTER_PATTERN, '');
}

export function isEmailAddress(input) {
  return EMAIL_ADDRESS_PATTERN.test(input);
}

/** Returns whether host is a single DNS label, such as "nas". */
export function isDotlessName(host) {
  return !/[.:]/.test(host);
}

/** Returns the parts of a URL, "host" or "host:port", or null if malformed. */
function splitUrl(url) {
  const text = url.replace(REPEATED_SCHEME_PATTERN, '');
  const [schemePrefix = '', scheme = ''] = SCHEME_PATTERN.exec(text) ?? [];
  const textAfterScheme = text.slice(schemePrefix.length);
  const [authority] = textAfterScheme.split(/[/\\?#]/, 1);
  const hostAndPort = authority
    .slice(authority.lastIndexOf('@') + 1)
    .replace(IPV6_ZONE_PATTERN, '$1');
  const match = AUTHORITY_PATTERN.exec(
    isIpv6Address(hostAndPort) ? `[${hostAndPort}]` : hostAndPort,
  );
  if (!match || SECOND_URL_PATTERN.test(textAfterScheme)) {
    return null;
  }
  return {
    hostText: match[1],
    portText: match[2] ?? '',
    serviceName: WEB_SCHEMES.includes(scheme.toLowerCase()) ? '' : scheme,
  };
}

/** Returns hostText as the URL standard normalizes it, or undefined. */
function normalizeHost(hostText) {
  // The URL parser would delete a tab or line break and join two names.
  if (hostText.length > MAX_HOST_LENGTH + 1 || /\s/.test(hostText)) {
    return undefined;
  }
  return NORMALIZED_NAME_PATTERN.test(hostText)
    ? hostText
    : URL.parse(`https://${hostText}`)?.hostname.replace(/^\[|[\].]$/g, '');
}

function parseHost(hostText) {
  if (hostText.includes('*')) {
    return { error: 'wildcard' };
  }
  const host = normalizeHost(hostText);
  if (!host) {
    return { error: 'invalidHost' };
  }
  if (isIpAddress(host)) {
    if (!isPublicAddress(host)) {
      return { error: 'notPublic' };
    }
    // "1.2.3" parses as 1.2.0.3, but is a typing error or a version number.
    const isCanonical = isIpv6Address(host) || hostText.startsWith(host);
    return isCanonical ? { host } : { error: 'invalidHost' };
  }
  if (PRIVATE_NAME_PATTERN.test(host)) {
    return { error: 'notPublic' };
  }
  const isValidName =
    host.length <= MAX_HOST_LENGTH &&
    host.split('.').every(label => DNS_LABEL_PATTERN.test(label));
  return isValidName ? { host } : { error: 'invalidHost' };
}

/**
 * Returns {host, portText, serviceName}, or {error} if the host is invalid.
 * portText and serviceName are unvalidated, and empty if input has none.
 */
export function splitEndpoint(input) {
  const text = removeFormatCharacters(input)
    .replace(JOINER_PATTERN, '')
    .normalize('NFKC')
    .trim();
  if (text === '') {
    return { error: 'empty' };
  }
  const urlParts = splitUrl(text);
  if (!urlParts || isEmailAddress(text)) {
    return { error: 'invalidHost' };
  }
  const { hostText, portText, serviceName } = urlParts;
  const { host, error } = parseHost(hostText);
  return error ? { error } : { host, portText, serviceName };
}

/** Turns a result of splitEndpoint into {host, port} or {error}. */
export function completeEndpoint(parts, defaultPort = DEFAULT_PORT) {
  const { host, portText, serviceName, error } = parts;
  if (error) {
    return { error };
  }
  const text = String(portText || serviceName || defaultPort)
    .normalize('NFKC')
    .trim();
  const port = /^\d+$/.test(text) ? Number(text) : getServicePort(text);
  if (port >= 1 && port <= MAX_PORT) {
    return { host, port };
  }
  return { error: serviceName && !portText ? 'unknownService' : 'invalidPort' };
}

/**
 * Reduces a host name, IP address or URL to {host, port}, or returns {error}:
 * empty, invalidHost, invalidPort, unknownService, wildcard or notPublic. A
 * port or scheme in input overrides defaultPort, a number or its text.
 */
export function parseEndpoint(input, defaultPort = DEFAULT_PORT) {
  return completeEndpoint(splitEndpoint(input), defaultPort);
}

/**
 * Returns the error of an endpoint that only a DNS lookup shows to be unusable,
 * or null. The second parameter is a probe result or a checked certificate.
 */
export function getLookupError(host, { failureReason, findings }) {
  if (findings.includes('privateAddress')) {
    return 'notPublic';
  }
  return failureReason === 'dns' && isDotlessName(host) ? 'invalidHost' : null;
}

/** Returns "host:port", with an IPv6 host in brackets. */
export function formatHostPort({ host, port }) {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Returns " via connectHost", or an empty string without a connectHost. */
function formatConnectSuffix({ connectHost }) {
  return connectHost ? ` via ${connectHost}` : '';
}

/** Returns "host:port" or "host:port via connectHost". Equal for duplicates. */
export function formatEndpoint(endpoint) {
  return formatHostPort(endpoint) + formatConnectSuffix(endpoint);
}

/** Returns formatEndpoint(endpoint) without the default port. */
export function formatShortEndpoint(endpoint) {
  return endpoint.port === DEFAULT_PORT
    ? endpoint.host + formatConnectSuffix(endpoint)
    : formatEndpoint(endpoint);
}
