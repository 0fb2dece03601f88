import { getChannelFailure } from '@certleaf/domain';

import {
  getQueryId,
  upsertQueryResult,
} from '../../domain/sync/queryResults.js';

/** Replaces the cached response of functionName with getNextResponse(it). */
function updateCachedResponse(
  { clock, localStore },
  functionName,
  getNextResponse,
) {
  const request = {};

  return localStore.updateData(data => {
    const cachedResult = data.queryResults.find(
      queryResult => queryResult.id === getQueryId(functionName, request),
    );
    const response = getNextResponse(cachedResult?.response ?? {});
    return upsertQueryResult(
      data,
      { functionName, request, response },
      clock.getNowMs(),
    );
  });
}

function omitRecord(records, recordId) {
  return records.filter(record => record.id !== recordId);
}

/** Calls a function that returns {channel}; caches and returns the channel. */
async function saveChannel(services, functionName, request) {
  const { channel } = await services.api.callFunction(functionName, request);
  await updateCachedResponse(services, 'listChannels', ({ channels = [] }) => ({
    channels: [...omitRecord(channels, channel.id), channel].sort(
      (first, second) => first.createdAt - second.createdAt,
    ),
  }));
  return channel;
}

export function addEmail(services, request) {
  return saveChannel(services, 'addEmail', request);
}

export function changeEmailAddress(services, request) {
  return saveChannel(services, 'changeEmailAddress', request);
}

export function sendVerificationCode(services, request) {
  return saveChannel(services, 'sendVerificationCode', request);
}

export function verifyEmail(services, request) {
  return saveChannel(services, 'verifyEmail', request);
}

export function addWebhook(services, request) {
  return saveChannel(services, 'addWebhook', request);
}

export function updateChannel(services, request) {
  return saveChannel(services, 'updateChannel', request);
}

export function fetchDeliveryPage({ api }, pageCursor) {
  return api.callFunction('listDeliveries', { pageCursor });
}

export async function deleteChannel(services, channelId) {
  await services.api.callFunction('deleteChannel', { channelId });
  await updateCachedResponse(services, 'listChannels', ({ channels = [] }) => ({
    channels: omitRecord(channels, channelId),
  }));
}

function cacheChannelFailure(services, delivery) {
  return updateCachedResponse(
    services,
    'listChannels',
    ({ channels = [] }) => ({
      channels: channels.map(channel =>
        channel.id === delivery.channelId
          ? { ...channel, failure: getChannelFailure(delivery) }
          : channel,
      ),
    }),
  );
}

/**
 * Returns the Delivery of a test message, and caches it. targetChanges has the
 * unsaved url, format and secret of a webhook.
 */
export async function sendTestMessage(services, channel, targetChanges = {}) {
  const { delivery } = await services.api.callFunction(
    channel.kind === 'email' ? 'sendTestEmail' : 'sendTestWebhook',
    { id: services.createId(), channelId: channel.id, ...targetChanges },
  );
  await updateCachedResponse(
    services,
    'listDeliveries',
    ({ deliveries = [], pageCursor = null }) => ({
      deliveries: [delivery, ...omitRecord(deliveries, delivery.id)],
      pageCursor,
    }),
  );
  if (Object.keys(targetChanges).length === 0) {
    await cacheChannelFailure(services, delivery);
  }
  return delivery;
}
