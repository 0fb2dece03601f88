import { randomUUID } from 'node:crypto';

import {
  getChannelName,
  maskWebhookUrl,
  summarizeItems,
} from '@certleaf/domain';

import { buildAlertMail, buildTestMail } from './mail/alertMail.js';
import { PROVIDER_BY_FORMAT } from './webhooks/index.js';

function sendEmail({ mailer }, channel, message) {
  const unsubscribeUrl = mailer.getUnsubscribeUrl(channel.unsubscribeToken);
  const content = message.isTest
    ? buildTestMail(unsubscribeUrl)
    : buildAlertMail(message, unsubscribeUrl);

  return mailer.sendMail({
    id: message.id,
    address: channel.address,
    unsubscribeUrl,
    ...content,
  });
}

async function sendWebhook({ clock, webhookClient }, channel, message) {
  const provider = PROVIDER_BY_FORMAT[channel.format];
  const response = await webhookClient.postJson(
    provider.buildRequest(channel, message, clock.getNowMs()),
  );

  return response.failureCause
    ? response
    : { httpCode: response.httpCode, ...provider.parseResponse(response) };
}

/**
 * Makes one attempt to send message, {id, createdAt, events, items, isTest?}.
 * Returns its unsaved Delivery, whether another attempt could succeed, and
 * whether the SMTP server asked for a lower rate.
 */
export async function sendMessage(adapters, channel, message, attemptNumber) {
  const at = adapters.clock.getNowMs();
  const sendToChannel = channel.kind === 'email' ? sendEmail : sendWebhook;
  const {
    failureCause,
    httpCode = null,
    providerCode = null,
    errorCode = null,
    isPermanent = false,
    isThrottled = false,
  } = await sendToChannel(adapters, channel, message);

  if (failureCause) {
    adapters.logger.warn('Delivery attempt failed', {
      channelId: channel.id,
      failureCause,
      httpCode,
      providerCode,
      errorCode,
    });
  }
  const delivery = {
    id: randomUUID(),
    channelId: channel.id,
    channelName: getChannelName(channel),
    maskedUrl: channel.kind === 'webhook' ? maskWebhookUrl(channel.url) : null,
    messageId: message.id,
    eventId: message.events[0]?.id ?? null,
    eventCount: message.events.length,
    summary: message.isTest ? 'Test message' : summarizeItems(message.items),
    status: failureCause ? 'failed' : 'sent',
    failureCause,
    httpCode,
    providerCode,
    attemptNumber,
    nextAttemptAt: null,
    at,
  };
  return {
    delivery,
    isRetryable: failureCause !== null && !isPermanent,
    isThrottled,
  };
}
