import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../../../src/domain/ApiError.js';
import { NOW_MS } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';

export const EMAIL = {
  id: 'email-1',
  kind: 'email',
  enabled: true,
  createdAt: 1,
  address: 'ops@example.com',
  verified: true,
  verifyCodeSentAt: NOW_MS,
};

export const WEBHOOK = {
  id: 'webhook-1',
  kind: 'webhook',
  enabled: true,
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

export function createRefusingHandler(reason, details) {
  return () => {
    throw new ApiError(reason, reason, details);
  };
}

export function pressButton(label) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

export function enterText(label, text) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Returns handlers whose listChannels follows the other channel functions. */
function createChannelHandlers(initialChannels) {
  const channelById = new Map(
    initialChannels.map(channel => [channel.id, channel]),
  );

  function storeChannel(id, fields) {
    channelById.set(id, { ...channelById.get(id), ...fields, id });
    return { channel: channelById.get(id) };
  }

  return {
    listChannels: () => ({ channels: [...channelById.values()] }),
    addEmail: ({ id, address }) =>
      storeChannel(id, { ...EMAIL, address, verified: false }),
    changeEmailAddress: ({ channelId, address }) =>
      storeChannel(channelId, { address, verified: false }),
    sendVerificationCode: ({ channelId }) =>
      storeChannel(channelId, { verifyCodeSentAt: NOW_MS }),
    verifyEmail: ({ channelId }) => storeChannel(channelId, { verified: true }),
    addWebhook: ({ id, format }) => storeChannel(id, { ...WEBHOOK, format }),
    updateChannel: ({ channelId, enabled = true }) =>
      storeChannel(channelId, { enabled }),
    deleteChannel({ channelId }) {
      channelById.delete(channelId);
      return {};
    },
  };
}

export function renderChannels({
  channels = [],
  deliveries = [],
  handlers,
} = {}) {
  return renderApp({
    installation: { proOwned: true },
    route: { name: 'Channels' },
    handlers: {
      ...createChannelHandlers(channels),
      listDeliveries: () => ({ deliveries, pageCursor: null }),
      ...handlers,
    },
  });
}
