import { formatChatText, replaceMarkupCharacters } from './chatText.js';
import { getBodyCodeResult, parseJsonBody } from './responses.js';

const MAX_CONTENT_BYTE_COUNT = 2048;

const CAUSE_BY_CODE = {
  '-1': 'receiverError',
  40058: 'messageTooLarge',
  45009: 'rateLimited',
  45033: 'rateLimited',
  93000: 'webhookNotFound',
  93004: 'botDisabled',
};

function buildRequest({ url }, message) {
  const content = formatChatText(message, {
    maxSize: MAX_CONTENT_BYTE_COUNT,
    getSize: Buffer.byteLength,
    escapeText: replaceMarkupCharacters,
  });

  return { url, body: JSON.stringify({ msgtype: 'text', text: { content } }) };
}

function parseResponse({ httpCode, body }) {
  const { errcode } = parseJsonBody(body) ?? {};

  return getBodyCodeResult(httpCode, errcode, CAUSE_BY_CODE);
}

export const wecom = { buildRequest, parseResponse };
