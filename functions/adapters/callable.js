import { RequestError } from '@certleaf/domain';
import { HttpsError, onCall } from 'firebase-functions/https';

import {
  assertAuthenticated,
  assertProOwned,
  assertWithinRateLimit,
  parseRequest,
} from '../application/guards.js';

const MAX_REQUEST_DEPTH = 20;

function toHttpsError({ code, message, details, reason }) {
  return new HttpsError(code, message, { ...details, reason });
}

function isDecodable(value, maxDepth) {
  if (value === null || typeof value !== 'object') {
    return true;
  }
  return (
    maxDepth > 0 &&
    !('@type' in value) &&
    Object.values(value).every(child => isDecodable(child, maxDepth - 1))
  );
}

/**
 * The SDK decodes a request before any handler runs, and answers 500 when deep
 * nesting overflows its stack or an "@type" is unknown. This answers 400 first.
 */
function addDecodingGuard(callable) {
  function handleHttpRequest(request, response) {
    if (isDecodable(request.body?.data, MAX_REQUEST_DEPTH)) {
      return callable(request, response);
    }
    const error = toHttpsError({
      code: 'invalid-argument',
      reason: 'invalidRequest',
      message: `request: more than ${MAX_REQUEST_DEPTH} levels deep, or has an "@type" key`,
    });
    response.status(400).json({ error });
  }

  // The properties of callable tell the Firebase CLI what to deploy.
  return Object.assign(handleHttpRequest, callable);
}

/**
 * Wraps an entry of CALLABLES in a callable function. The installation id is
 * the uid of the verified ID token, and never comes from the request body.
 */
export function createCallable(
  adapters,
  { schema, handleRequest, requiresPro, getRateLimitName, createsInstallation },
  options,
) {
  const callable = onCall(options, async ({ auth, data }) => {
    try {
      const installationId = auth?.uid;
      assertAuthenticated(installationId);
      const request = parseRequest(schema, data);
      if (requiresPro) {
        await assertProOwned(adapters, installationId);
      }
      if (getRateLimitName) {
        const limitName = getRateLimitName(request);
        await assertWithinRateLimit(
          adapters,
          installationId,
          limitName,
          request,
        );
      }
      if (createsInstallation) {
        await adapters.installations.finishDeletion(installationId);
      }
      return await handleRequest(adapters, installationId, request);
    } catch (error) {
      throw error instanceof RequestError ? toHttpsError(error) : error;
    }
  });
  return addDecodingGuard(callable);
}
