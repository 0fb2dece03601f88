import { URL } from 'whatwg-url-minimum';

import { isIpAddress, isIpv6Address, isPublicAddress } from './addresses.js';

export const DEFAULT_PORT = 443;

const MAX_PORT = 65535;
const MAX_HOST_LENGTH = 253;
const PORT_BY_SCHEME = new Map([
  ['amqps', 5671],
  ['ftps', 990],
  ['imaps', 993],
  ['ldaps', 636],
  ['mqtts', 8883],
  ['pop3s', 995],
  ['smtps', 465],
]);

// The second alternative accepts a mistyped "https:/" or "https//".
const SCHEME_PATTERN =
  /^(?:([a-z][a-z\d+-]*):)?\/\/|^https?(?::\/|\/\/|:(?!\d))/i;
const AUTHORITY_PATTERN = /^(\[[^\]]*\]|[^:]*)(?::([^:]*))?$/;
const IPV6_ZONE_PATTERN = /^(\[?fe80:[\da-f:]+)%\w+/i;
const DNS_LABEL_PATTERN = /^(?!-)[a-z\d_-]{0,62}[a-z\d_]$/;
const PRIVATE_NAME_PATTERN =
  /(^|\.)(localhost|localdomain|local|internal|lan|home\.arpa)$/;
const EMAIL_ADDRESS_PATTERN = /^(mailto:)?[^\s:/?#@]+@/i;
const SECOND_URL_PATTERN = /[\s,;]https?:\/\//i;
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

/** Returns the host and port texts of a URL, "host" or "host:port", or null. */
function splitInput(text) {
  const [schemePrefix = '', scheme = ''] = SCHEME_PATTERN.exec(text) ?? [];
  const [authority] = text.slice(schemePrefix.length).split(/[/\\?#]/, 1);
  const hostAndPort = authority
    .slice(authority.lastIndexOf('@') + 1)
    .replace(IPV6_ZONE_PATTERN, '$1');
  const match = AUTHORITY_PATTERN.exec(
    isIpv6Address(hostAndPort) ? `[${hostAndPort}]` : hostAndPort,
  );
  return (
    match && {
      hostText: match[1],
      portText: match[2] || PORT_BY_SCHEME.get(scheme.toLowerCase()),
    }
  );
}

function parseHost(hostText) {
  if (hostText.includes('*')) {
    return { error: 'wildcard' };
  }
  // The URL parser would delete a tab or line break and join two names.
  const isParsable =
    hostText.length <= MAX_HOST_LENGTH + 1 && !/\s/.test(hostText);
  const url = isParsable ? URL.parse(`https://${hostText}`) : null;
  if (!url) {
    return { error: 'invalidHost' };
  }

  const host = url.hostname.replace(/^\[|[\].]$/g, '');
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
 * Reduces a host name, IP address or URL to {host, port}, or returns {error}:
 * empty, invalidHost, invalidPort, wildcard or notPublic. A port in input
 * overrides defaultPort, which is a number or a string of digits.
 */
export function parseEndpoint(input, defaultPort = DEFAULT_PORT) {
  const text = removeFormatCharacters(input)
    .replace(JOINER_PATTERN, '')
    .normalize('NFKC')
    .trim();
  if (text === '') {
    return { error: 'empty' };
  }
  const parts = splitInput(text);
  if (!parts || isEmailAddress(text) || SECOND_URL_PATTERN.test(text)) {
    return { error: 'invalidHost' };
  }

  const { host, error } = parseHost(parts.hostText);
  if (error) {
    return { error };
  }
  const portText = String(parts.portText ?? defaultPort).trim();
  const port = Number(portText);
  if (!/^\d+$/.test(portText) || port < 1 || port > MAX_PORT) {
    return { error: 'invalidPort' };
  }
  return { host, port };
}

/** Returns "host:port", with an IPv6 host in brackets. Equal for duplicates. */
export function formatEndpoint({ host, port }) {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
