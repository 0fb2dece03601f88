import { createHmac } from 'node:crypto';

import {
  formatChatText,
  getJsonByteCount,
  replaceMarkupCharacters,
} from './chatText.js';
import { getBodyCodeResult, parseJsonBody } from './responses.js';

// The limit is 20,000 bytes for the whole body.
const MAX_CONTENT_BYTE_COUNT = 19_000;

const CAUSE_BY_CODE = {
  '-1': 'receiverError',
  90030: 'quotaExceeded',
  130101: 'rateLimited',
  300001: 'webhookNotFound',
  300005: 'webhookNotFound',
  310000: 'securityRejected',
  400013: 'webhookNotFound',
  400101: 'webhookNotFound',
  400102: 'botDisabled',
  400106: 'webhookNotFound',
  410100: 'rateLimited',
  460101: 'messageTooLarge',
};

// Every security setting fails with code 310000; errmsg names which one.
const SECURITY_CAUSES = [
  { pattern: /keyword|关键词/i, cause: 'keywordMissing' },
  { pattern: /sign|timestamp|签名/i, cause: 'signatureRejected' },
  { pattern: /\bip\b/i, cause: 'ipNotAllowed' },
];

function signUrl(url, secret, nowMs) {
  const signature = createHmac('sha256', secret)
    .update(`${nowMs}\n${secret}`)
    .digest('base64');
  const signedUrl = new URL(url);
  signedUrl.searchParams.set('timestamp', nowMs);
  signedUrl.searchParams.set('sign', signature);

  return signedUrl.href;
}

function buildRequest({ url, secret }, message, nowMs) {
  const content = formatChatText(message, {
    maxSize: MAX_CONTENT_BYTE_COUNT,
    getSize: getJsonByteCount,
    escapeText: replaceMarkupCharacters,
  });
  const body = { msgtype: 'text', text: { content }, msgUuid: message.id };

  return {
    url: secret ? signUrl(url, secret, nowMs) : url,
    body: JSON.stringify(body),
  };
}

function parseResponse({ httpCode, body }) {
  const { errcode } = parseJsonBody(body) ?? {};
  const outcome = getBodyCodeResult(httpCode, errcode, CAUSE_BY_CODE);
  if (outcome.failureCause !== 'securityRejected') {
    return outcome;
  }

  const match = SECURITY_CAUSES.find(({ pattern }) => pattern.test(body));
  return match ? { ...outcome, failureCause: match.cause } : outcome;
}

export const dingtalk = { buildRequest, parseResponse };
