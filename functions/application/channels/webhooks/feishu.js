import { createHmac } from 'node:crypto';

import {
  formatChatText,
  getJsonByteCount,
  replaceMarkupCharacters,
} from './chatText.js';
import { getBodyCodeResult, parseJsonBody } from './responses.js';

// The limit is 20 KB for the whole body, including the signature.
const MAX_TEXT_BYTE_COUNT = 19_000;

const CAUSE_BY_CODE = {
  11232: 'rateLimited',
  19001: 'webhookNotFound',
  19021: 'signatureRejected',
  19022: 'ipNotAllowed',
  19024: 'keywordMissing',
};

function createSignature(secret, nowMs) {
  const timestamp = String(Math.floor(nowMs / 1000));
  // Feishu uses this string as the HMAC key and signs an empty message.
  const sign = createHmac('sha256', `${timestamp}\n${secret}`).digest('base64');

  return { timestamp, sign };
}

function buildRequest({ url, secret }, message, nowMs) {
  const text = formatChatText(message, {
    maxSize: MAX_TEXT_BYTE_COUNT,
    getSize: getJsonByteCount,
    escapeText: replaceMarkupCharacters,
  });
  const signature = secret ? createSignature(secret, nowMs) : {};
  const body = { ...signature, msg_type: 'text', content: { text } };

  return { url, body: JSON.stringify(body) };
}

function parseResponse({ httpCode, body }) {
  const { code } = parseJsonBody(body) ?? {};

  return getBodyCodeResult(httpCode, code, CAUSE_BY_CODE);
}

export const feishu = { buildRequest, parseResponse };
