import { truncateText } from '@certleaf/domain';

const ZERO_WIDTH_SPACE = '\u200b';
const WORD_JOINER = '\u2060';

// A longer host, up to 253 characters, would make its row half a screen high.
const MAX_HOST_LENGTH = 80;
const KEPT_SUFFIX_LENGTH = 36;
const MAX_PORT_LENGTH = ':65535'.length;
const HOST_PATTERN = /[\w*-]+(?:\.[\w-]+)+/g;

function fitsWithPort(text, lineLength) {
  return text.length + MAX_PORT_LENGTH <= lineLength;
}

/**
 * Returns host as it is shown before ":port", on lines of about lineLength
 * characters. A line can break before a dot, after a colon of an IPv6 address,
 * and at a hyphen only in a DNS label that no line holds; never at the port.
 */
export function formatWrappableHost(host, lineLength) {
  if (host.includes(':')) {
    return `[${host.replace(/:+/g, `$&${ZERO_WIDTH_SPACE}`)}]`;
  }
  if (fitsWithPort(host, lineLength)) {
    return host;
  }
  const shortHost = truncateText(host, MAX_HOST_LENGTH, KEPT_SUFFIX_LENGTH);
  const parts = shortHost.split(/(?=\.)/);
  // ".example.com" moves to the next line, rather than ".com" alone.
  const domain = parts.slice(-2).join('');
  return (
    fitsWithPort(domain, lineLength) ? [...parts.slice(0, -2), domain] : parts
  )
    .map(part =>
      part.length > lineLength ? part : part.replaceAll('-', `-${WORD_JOINER}`),
    )
    .join(ZERO_WIDTH_SPACE);
}

/**
 * Lets each host in text that may not fit in lineLength characters break before
 * its dots. A text that is only a host is laid out like the title of a row.
 */
export function formatWrappableText(text, lineLength) {
  return text.replace(HOST_PATTERN, host => {
    if (host === text) {
      return formatWrappableHost(host, lineLength);
    }
    return fitsWithPort(host, lineLength)
      ? host
      : host.replaceAll('.', `${ZERO_WIDTH_SPACE}.`);
  });
}
