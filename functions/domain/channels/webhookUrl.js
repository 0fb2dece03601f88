import { URL } from 'whatwg-url-minimum';

import { parseEndpoint, removeFormatCharacters } from '../input/endpoint.js';

const MAX_URL_LENGTH = 2048;
const VISIBLE_SUFFIX_LENGTH = 4;
const MIN_LENGTH_WITH_VISIBLE_SUFFIX = 20;

const MESSAGE_BY_ERROR = {
  empty: 'Paste the webhook URL',
  urlTooLong: `A URL has at most ${MAX_URL_LENGTH} characters`,
  httpsRequired: 'The URL must start with https://',
  invalidUrl: 'Not a valid URL. Copy it again, in one piece',
  notPublic:
    'Not publicly reachable. LAN, VPN and private hosts can’t get alerts',
  slackWorkflow:
    'This starts a Slack workflow. Use an incoming webhook, whose URL has /services/ in it',
};

/** Returns the user's words for an error of parseWebhookUrl. */
export function getWebhookUrlErrorMessage(error) {
  return MESSAGE_BY_ERROR[error];
}

/** Credentials are decoded for Basic authentication, which a stray % prevents. */
function canDecodeCredentials({ username, password }) {
  try {
    decodeURIComponent(`${username}:${password}`);
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns {url, host, port} with url normalized, or {error}: empty, urlTooLong,
 * httpsRequired, invalidUrl, notPublic or slackWorkflow.
 */
export function parseWebhookUrl(input) {
  const text = removeFormatCharacters(input).trim();
  if (text === '') {
    return { error: 'empty' };
  }
  // Rejected before parsing, which takes quadratic time in a non-ASCII host.
  if (text.length > MAX_URL_LENGTH) {
    return { error: 'urlTooLong' };
  }
  if (!/^https:\/\//i.test(text)) {
    return { error: 'httpsRequired' };
  }
  const url = /\s/.test(text) ? null : URL.parse(text);
  if (!url || !canDecodeCredentials(url)) {
    return { error: 'invalidUrl' };
  }
  url.hash = '';
  if (/^https:\/\/hooks\.slack\.com\/(triggers|workflows)\//.test(url.href)) {
    return { error: 'slackWorkflow' };
  }

  const { host, port, error } = parseEndpoint(url.origin);
  if (error) {
    return { error: error === 'notPublic' ? error : 'invalidUrl' };
  }
  return { url: url.href, host, port };
}

/** Returns the origin and, of a long URL only, its last characters. */
export function maskWebhookUrl(url) {
  const { origin, pathname, search } = new URL(url);
  const secretPart = pathname + search;
  const suffix =
    secretPart.length >= MIN_LENGTH_WITH_VISIBLE_SUFFIX
      ? secretPart.slice(-VISIBLE_SUFFIX_LENGTH)
      : '';

  return `${origin}/…${suffix}`;
}
