import { truncateText } from '@certleaf/domain';

export const ZERO_WIDTH_SPACE = '\u200b';
const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

// A longer host, up to 253 characters, would make its row half a screen high.
const MAX_HOST_LENGTH = 80;
const KEPT_SUFFIX_LENGTH = 36;
const MAX_PORT_LENGTH = ':65535'.length;

// Also matches an email address.
const HOST_PATTERN = /(?:[\w*@-]+\.)+[a-z][\w-]+/gi;
const LONG_IPV6_PATTERN = /(?:[\da-f]{1,4}::?){4,}/gi;
const MONTH_AND_DAY_PATTERN = /\b([A-Z][a-z]{2}) (\d\d?)\b/g;

function fitsWithPort(text, lineLength) {
  return text.length + MAX_PORT_LENGTH <= lineLength;
}

function allowBreaksAfterColons(address) {
  return address.replace(/:+/g, `$&${ZERO_WIDTH_SPACE}`);
}

/** Returns the parts of host between which a line may break. */
function splitHost(host, lineLength) {
  const parts = host.split(/(?=[.@])/);
  // ".example.com" moves to the next line, rather than ".com" alone.
  const domain = parts.slice(-2).join('');
  return fitsWithPort(domain, lineLength)
    ? [...parts.slice(0, -2), domain]
    : parts;
}

/** A line can break before a dot, and at a hyphen only in a part that no line holds. */
function allowBreaksBeforeDots(host, lineLength) {
  return splitHost(host, lineLength)
    .map(part =>
      part.length > lineLength ? part : part.replaceAll('-', `-${WORD_JOINER}`),
    )
    .join(ZERO_WIDTH_SPACE);
}

/**
 * Returns host as it is shown before ":port", on lines of about lineLength
 * characters. No line breaks at the port or inside it.
 */
export function formatWrappableHost(host, lineLength) {
  if (host.includes(':')) {
    return `[${allowBreaksAfterColons(host)}]`;
  }
  if (fitsWithPort(host, lineLength)) {
    return host;
  }
  const shortHost = truncateText(host, MAX_HOST_LENGTH, KEPT_SUFFIX_LENGTH);
  return allowBreaksBeforeDots(shortHost, lineLength);
}

/**
 * Returns text for lines of about lineLength characters. A long host in it can
 * break before its dots, and within a sentence also at its hyphens. An IPv6
 * address can break after its colons, and "Mar 28" not at all.
 */
export function formatWrappableText(text, lineLength) {
  function formatHost(host) {
    if (fitsWithPort(host, lineLength)) {
      return host;
    }
    return host === text
      ? allowBreaksBeforeDots(host, lineLength)
      : splitHost(host, lineLength).join(ZERO_WIDTH_SPACE);
  }

  return text
    .replace(HOST_PATTERN, formatHost)
    .replace(LONG_IPV6_PATTERN, allowBreaksAfterColons)
    .replace(MONTH_AND_DAY_PATTERN, `$1${NO_BREAK_SPACE}$2`);
}
