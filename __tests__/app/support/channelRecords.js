import { NOW_MS } from './records.js';

export const EMAIL = {
  id: 'email-1',
  kind: 'email',
  enabled: true,
  name: null,
  tags: [],
  failure: null,
  createdAt: 1,
  address: 'ops@example.com',
  verified: true,
  verifyCodeSentAt: NOW_MS,
};

export const WEBHOOK = {
  id: 'webhook-1',
  kind: 'webhook',
  enabled: true,
  name: null,
  tags: [],
  failure: null,
  createdAt: 2,
  url: 'https://oapi.dingtalk.com/…k9Qz',
  format: 'dingtalk',
  hasSecret: true,
};

export function buildDelivery({ id = 'delivery-1', ...fields } = {}) {
  return {
    id,
    channelId: WEBHOOK.id,
    channelName: 'DingTalk',
    maskedUrl: WEBHOOK.url,
    messageId: `message-of-${id}`,
    eventId: 'event-1',
    eventCount: 1,
    summary: 'shop.example.com expiring',
    status: 'sent',
    failureCause: null,
    httpCode: 200,
    providerCode: null,
    attemptNumber: 1,
    nextAttemptAt: null,
    at: NOW_MS,
    ...fields,
  };
}

export function buildDeliveryPage(ids, pageCursor) {
  return { deliveries: ids.map(id => buildDelivery({ id })), pageCursor };
}
