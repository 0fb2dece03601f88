import { getChatService } from '@certleaf/domain';

import { formatChatText, replaceMarkupCharacters } from './chatText.js';
import { getHttpFailureCause, parseJsonBody } from './responses.js';

const SLACK_DIALECT = {
  maxTextLength: 4000,
  escapeText: text =>
    text
      .replaceAll('&', '&amp;')
      .replaceAll('<', '&lt;')
      .replaceAll('>', '&gt;'),
  extraFields: { mrkdwn: false, unfurl_links: false, unfurl_media: false },
};

// What every other receiver takes: Discord rejects a longer text, Google Chat
// any other field, and most turn @everyone, @here or @name into a mention.
const COMPATIBLE_DIALECT = {
  maxTextLength: 2000,
  escapeText: text => replaceMarkupCharacters(text).replaceAll('@', '＠'),
  extraFields: {},
};

/** Discord takes this format under /slack, which its copied URL lacks. */
function addSlackPath(discordUrl) {
  const url = new URL(discordUrl);
  url.pathname = url.pathname.replace(/(\/slack)?\/?$/, '/slack');

  return url.href;
}

function buildRequest({ url }, message) {
  const serviceName = getChatService(url)?.name;
  const { maxTextLength, escapeText, extraFields } =
    serviceName === 'Slack' ? SLACK_DIALECT : COMPATIBLE_DIALECT;
  const text = formatChatText(message, {
    maxSize: maxTextLength,
    getSize: ({ length }) => length,
    escapeText,
  });

  return {
    url: serviceName === 'Discord' ? addSlackPath(url) : url,
    body: JSON.stringify({ text, ...extraFields }),
  };
}

/** Returns whether body is a web page, or JSON that reports an error. */
function isFailureBody(body) {
  const { success, ok, error, errcode, code } = parseJsonBody(body) ?? {};

  return (
    body.startsWith('<') ||
    success === false ||
    ok === false ||
    Boolean(error || Number(errcode ?? code))
  );
}

/** Each receiver confirms with a body of its own, so only a failure is matched. */
function parseResponse({ httpCode, body }) {
  const trimmedBody = body.trim();
  if (trimmedBody === 'channel_is_archived') {
    return { failureCause: 'channelArchived' };
  }
  return {
    failureCause:
      getHttpFailureCause(httpCode) ??
      (isFailureBody(trimmedBody) ? 'unexpectedResponse' : null),
  };
}

export const slack = { buildRequest, parseResponse };
