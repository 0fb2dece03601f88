import { formatChatText } from './chatText.js';
import { getHttpFailureCause } from './responses.js';

const MAX_TEXT_LENGTH = 4000;

function escapeText(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function buildRequest({ url }, message) {
  const text = formatChatText(message, {
    maxSize: MAX_TEXT_LENGTH,
    getSize: ({ length }) => length,
    escapeText,
  });
  const body = {
    text,
    mrkdwn: false,
    unfurl_links: false,
    unfurl_media: false,
  };

  return { url, body: JSON.stringify(body) };
}

function parseResponse({ httpCode, body }) {
  const httpFailureCause = getHttpFailureCause(httpCode);

  switch (body.trim()) {
    case 'ok':
      return { failureCause: httpFailureCause };
    case 'channel_is_archived':
      return { failureCause: 'channelArchived' };
    default:
      return { failureCause: httpFailureCause ?? 'unexpectedResponse' };
  }
}

export const slack = { buildRequest, parseResponse };
