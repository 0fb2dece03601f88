const CAUSE_BY_HTTP_CODE = {
  401: 'accessDenied',
  403: 'accessDenied',
  404: 'webhookNotFound',
  410: 'webhookNotFound',
  413: 'messageTooLarge',
  429: 'rateLimited',
};

/** Returns the failure cause of httpCode, or null for 2xx. */
export function getHttpFailureCause(httpCode) {
  if (httpCode >= 500) {
    return 'receiverError';
  }
  if (httpCode >= 400) {
    return CAUSE_BY_HTTP_CODE[httpCode] ?? 'messageRejected';
  }
  return httpCode >= 300 ? 'redirect' : null;
}

/** Returns null when body is not JSON. */
export function parseJsonBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/**
 * Returns the result of a service that reports failures inside an HTTP 200:
 * only a bodyCode of 0 or "0" means that it took the message.
 */
export function getBodyCodeResult(httpCode, bodyCode, causeByCode) {
  const httpFailureCause = getHttpFailureCause(httpCode);
  const hasCode =
    ['number', 'string'].includes(typeof bodyCode) &&
    /^-?\d{1,10}$/.test(bodyCode);
  if (!hasCode) {
    return { failureCause: httpFailureCause ?? 'unexpectedResponse' };
  }

  const providerCode = Number(bodyCode);
  if (providerCode === 0) {
    return { failureCause: httpFailureCause };
  }
  return {
    failureCause:
      causeByCode[providerCode] ?? httpFailureCause ?? 'messageRejected',
    providerCode,
  };
}
