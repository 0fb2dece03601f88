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
const TOKEN_SEPARATOR_PATTERN = /[\s"“”„‘’«»「」`<>(){}（）|，；、]+/;
const IPV6_LITERAL_PATTERN = /\[[\da-f]*:[\w:.%]*\]/i;
const BRACKET_PATTERN = /^\[|\]$/g;
const PUNCTUATION_PATTERN = /^['•]|('s)?['.:!?…。！？]{0,4}$/g;
const EMPHASIS_PATTERN = /^(\*{1,3}|_{1,3})(.+)\1$/;
// "DNS:a.example.org", "CN=a.example.org"
const KEY_PREFIX_PATTERN = /^(DNS:|\w+=(?=\D))/;
const QUERY_PATTERN = /\S[?#]\S|\/@/;
const PARAMETER_PATTERN = /^\w+=\S*$/;
const LABEL_PATTERN = /^[\p{Lu}\p{Lo}][^=&#/]*$/u;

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

function hasQuery(text) {
  return QUERY_PATTERN.test(text) && !/\s/.test(text.trimStart());
}

/** Returns whether part continues a query string rather than starts a cell. */
function isQueryContinuation(part, nextPart = '') {
  const isPortBeforeLabel = /^\d{3,5}$/.test(part) && /^\p{L}/u.test(nextPart);
  return (
    /^\S+$/.test(part) &&
    !isEndpointLike(part) &&
    !LABEL_PATTERN.test(part) &&
    !isPortBeforeLabel
  );
}

/**
 * Splits text at delimiter, except inside a URL's query string or parameters,
 * as long as minPartCount parts remain.
 */
export function splitOutsideUrls(text, delimiter, minPartCount = 0) {
  const allParts = text.split(delimiter);
  const parts = [];
  let isInQuery = false;
  allParts.forEach((part, index) => {
    const isInUrl = isInQuery
      ? isQueryContinuation(part, allParts[index + 1])
      : index > 0 &&
        PARAMETER_PATTERN.test(part) &&
        allParts[index - 1].includes('/');
    if (isInUrl && parts.length + allParts.length - index > minPartCount) {
      parts[parts.length - 1] += delimiter + part;
    } else {
      parts.push(part);
      isInQuery = hasQuery(part);
    }
  });
  return parts;
}

function trimToken(token) {
  if (token.endsWith('::')) {
    return token;
  }
  const unbracketed = IPV6_LITERAL_PATTERN.test(token)
    ? token
    : token.replace(BRACKET_PATTERN, '');
  return unbracketed
    .replace(PUNCTUATION_PATTERN, '')
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(KEY_PREFIX_PATTERN, '');
}

/** Returns the words of text without quotes, punctuation and link markup. */
export function splitTokens(text) {
  return text
    .replace(MARKDOWN_LINK_PATTERN, ' $2 ')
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
