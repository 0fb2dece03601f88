const ENDPOINT_PATTERNS = [
  /[.。．]\p{L}[\p{L}\p{M}\d-]/u,
  /:\/\//,
  /\d\.\d{1,3}\.\d{1,3}\.\d/,
  /^[a-z][\w-]*:\d+$/i,
  /^\[?[\da-f]{0,4}(:[\da-f]{1,4}){0,6}::|^\[?([\da-f]{1,4}:){7}/i,
  /^localhost$/i,
];
const FILE_NAME_PATTERN = /^[\w-]+\.(csv|html?|js|json|pdf|txt|xlsx?)$/i;

const MARKDOWN_LINK_PATTERN = /\[([^[\]]*)\]\(([^\s()]+)\)/g;
const SLACK_LINK_PATTERN = /<(https?:[^\s<>|]+)\|[^<>]*>/g;
const TOKEN_SEPARATOR_PATTERN = /[\s"“”„‘’«»「」`<>(){}（）|，；、]+/;
const IPV6_LITERAL_PATTERN = /\[[\da-f]*:[\da-f:.]*\]/i;
const BRACKET_PATTERN = /^\[|\]$/g;
const PUNCTUATION_PATTERN = /^['•]|('s)?['.:!?…。！？]{0,4}$/g;
const EMPHASIS_PATTERN = /^(\*{1,3}|_{1,3})(.+)\1$/;
const LABEL_START_PATTERN = /^\p{L}[^=&#/]*$/u;

/**
 * Returns whether token has the form of a host name, IP address, URL or email
 * address rather than of a word or a number. It may still be invalid.
 */
export function isEndpointLike(token) {
  return (
    ENDPOINT_PATTERNS.some(pattern => pattern.test(token)) &&
    !FILE_NAME_PATTERN.test(token)
  );
}

/** Splits text at delimiter, except inside the query string of a URL. */
export function splitOutsideUrls(text, delimiter) {
  const parts = [];
  let isInQuery = false;
  text.split(delimiter).forEach((part, index, allParts) => {
    const isPortBeforeLabel =
      /^\d{3,5}$/.test(part) &&
      LABEL_START_PATTERN.test(allParts[index + 1] ?? '');
    if (
      isInQuery &&
      /^\S+$/.test(part) &&
      !isEndpointLike(part) &&
      !isPortBeforeLabel
    ) {
      parts[parts.length - 1] += delimiter + part;
    } else {
      parts.push(part);
      isInQuery = /^\s*[^\s?]+\?\S+$/.test(part);
    }
  });
  return parts;
}

function trimToken(token) {
  const unbracketed = IPV6_LITERAL_PATTERN.test(token)
    ? token
    : token.replace(BRACKET_PATTERN, '');
  return unbracketed
    .replace(PUNCTUATION_PATTERN, '')
    .replace(EMPHASIS_PATTERN, '$2');
}

/** Returns the words of text without quotes, punctuation and link markup. */
export function splitTokens(text) {
  return text
    .replace(MARKDOWN_LINK_PATTERN, ' $2 ')
    .replace(SLACK_LINK_PATTERN, ' $1 ')
    .split(TOKEN_SEPARATOR_PATTERN)
    .flatMap(word => splitOutsideUrls(word, ','))
    .flatMap(word => splitOutsideUrls(word, ';'))
    .map(trimToken)
    .filter(token => /[\p{L}\p{N}]/u.test(token));
}

/** Returns the title if text is one Markdown link not titled with a URL. */
export function getLinkTitle(text) {
  const [, title] = /^\[([^[\]]+)\]\([^\s()]+\)$/.exec(text.trim()) ?? [];
  return title && !isEndpointLike(title) ? title : null;
}
