import { maskWebhookUrl } from '@certleaf/domain';

import { EMAIL, WEBHOOK } from '../../support/channelRecords.js';
import { NOW_MS } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';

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
    addWebhook: ({ id, format, url }) =>
      storeChannel(id, { ...WEBHOOK, format, url: maskWebhookUrl(url) }),
    updateChannel: ({ channelId, ...changes }) =>
      storeChannel(channelId, changes),
    deleteChannel({ channelId }) {
      channelById.delete(channelId);
      return {};
    },
  };
}

export function renderChannels({
  certificates = [],
  channels = [],
  deliveries = [],
  handlers,
  routeName = 'Channels',
} = {}) {
  return renderApp({
    certificates,
    installation: { proOwned: true },
    route: { name: routeName },
    handlers: {
      ...createChannelHandlers(channels),
      listDeliveries: () => ({ deliveries, pageCursor: null }),
      ...handlers,
    },
  });
}
