import { getAlertType } from '@certleaf/domain';
import { Webhook } from 'standardwebhooks';

import { getHttpFailureCause } from './responses.js';

function formatIsoTime(timeMs) {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

function toPayloadEvent(event) {
  return {
    id: event.id,
    type: event.type,
    severity: getAlertType(event).severity,
    certificateId: event.certificateId,
    host: event.host,
    port: event.port,
    connectHost: event.connectHost,
    label: event.label,
    message: event.message,
    hint: event.hint,
    failureReason: event.failureReason,
    sha256: event.sha256,
    expiresAt: formatIsoTime(event.expiresAt),
    daysLeft: event.daysLeft,
    createdAt: formatIsoTime(event.createdAt),
  };
}

function buildRequest({ url, secret }, message, nowMs) {
  const body = JSON.stringify({
    type: message.isTest ? 'certleaf.test' : 'certleaf.alerts',
    timestamp: formatIsoTime(message.createdAt),
    data: { events: message.events.map(toPayloadEvent) },
  });
  const headers = {
    'webhook-id': message.id,
    'webhook-timestamp': String(Math.floor(nowMs / 1000)),
  };
  if (secret) {
    const signer = new Webhook(secret);
    headers['webhook-signature'] = signer.sign(
      message.id,
      new Date(nowMs),
      body,
    );
  }

  return { url, headers, body };
}

function parseResponse({ httpCode }) {
  return { failureCause: getHttpFailureCause(httpCode) };
}

export const generic = { buildRequest, parseResponse };
