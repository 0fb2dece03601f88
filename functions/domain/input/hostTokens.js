import { isEmailAddress } from './endpoint.js';

// A Markdown link with its title and URL as groups, or a word.
const TOKEN_PATTERN =
  /\[([^[\]]*)\]\(([^\s()]+)\)?|[^\s"“”„‘’«»「」`<>{}|,;，；、]+/g;
// Brackets, emphasis and punctuation, except the brackets of an IPv6 address.
const OPENING_MARKUP_PATTERN = /^(?:[('•]|\*(?!\.)|\[(?![\da-f]*:)|DNS:)+/i;
const CLOSING_MARKUP_PATTERN = /[)'*.!?…。\]]{1,4}$/;
// A dotted name, an IPv4 address, an IPv6 address or localhost.
const HOST_PATTERN =
  /[.。．]\p{L}[\p{L}\p{M}\d-]|\d\.\d+\.\d+\.\d|::|(:[\da-f]{1,4}){7}|^localhost$/iu;
const FILE_NAME_PATTERN = /^[\w-]+\.(csv|html?|js|json|pdf|txt|xlsx?)$/i;
const CONJUNCTION_PATTERN = /^(and|or|[&/+-]?)$/;
// In "?ids=1,2" the comma separates no cells.
const QUERY_LIST_PATTERN = /(=\w+)(,\d\d?(?![\w.]))+/g;

function removeMarkup(word) {
  const text = word.replace(OPENING_MARKUP_PATTERN, '');
  return text.includes('[') ? text : text.replace(CLOSING_MARKUP_PATTERN, '');
}

function isHostLike(text) {
  return (
    HOST_PATTERN.test(text) &&
    !FILE_NAME_PATTERN.test(text) &&
    !isEmailAddress(text)
  );
}

/** Returns whether a word of text has the form of a host or URL, valid or not. */
export function containsHost(text) {
  const words = text.match(TOKEN_PATTERN) ?? [];
  return words.some(word => isHostLike(removeMarkup(word)));
}

/** Returns [{input, labelText?}] if text has only hosts and URLs, else null. */
export function readHostList(text) {
  const hosts = [];
  const tokens = text.replace(QUERY_LIST_PATTERN, '$1').matchAll(TOKEN_PATTERN);
  for (const [word, title, url] of tokens) {
    const input = url ?? removeMarkup(word);
    if (isHostLike(input)) {
      const hasLabel = title && !isHostLike(title);
      hosts.push(hasLabel ? { input, labelText: title } : { input });
    } else if (!CONJUNCTION_PATTERN.test(input)) {
      return null;
    }
  }
  return hosts.length > 0 ? hosts : null;
}
