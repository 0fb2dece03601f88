import { truncateText } from '@certleaf/domain';

const ZERO_WIDTH_SPACE = '\u200b';
const WORD_JOINER = '\u2060';

// A longer host, up to 253 characters, would make its row half a screen high.
const MAX_HOST_LENGTH = 80;
const KEPT_SUFFIX_LENGTH = 36;
const MAX_PORT_LENGTH = ':65535'.length;

/**
 * Returns host as it is shown before ":port", on lines of about lineLength
 * characters. A line can break before a dot, after a colon of an IPv6 address,
 * and at a hyphen only in a DNS label that no line holds; never at the port.
 */
export function formatWrappableHost(host, lineLength) {
  const fitsWithPort = text => text.length + MAX_PORT_LENGTH <= lineLength;
  if (host.includes(':')) {
    return `[${host.replace(/:+/g, `$&${ZERO_WIDTH_SPACE}`)}]`;
  }
  if (fitsWithPort(host)) {
    return host;
  }
  const shortHost = truncateText(host, MAX_HOST_LENGTH, KEPT_SUFFIX_LENGTH);
  const parts = shortHost.split(/(?=\.)/);
  // ".example.com" moves to the next line, rather than ".com" alone.
  const domain = parts.slice(-2).join('');
  return (fitsWithPort(domain) ? [...parts.slice(0, -2), domain] : parts)
    .map(part =>
      part.length > lineLength ? part : part.replaceAll('-', `-${WORD_JOINER}`),
    )
    .join(ZERO_WIDTH_SPACE);
}
