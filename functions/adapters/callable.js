import { RequestError } from '@certleaf/domain';
import { HttpsError, onCall } from 'firebase-functions/https';

import {
  assertAuthenticated,
  assertProOwned,
  assertWithinRateLimit,
  parseRequest,
} from '../application/guards.js';

/**
 * Wraps a use case in a callable function. The installation id is the uid of
 * the verified ID token, and never comes from the request body.
 */
export function createCallable(
  adapters,
  { schema, handleRequest, requiresPro, isRateLimited },
  options,
) {
  return onCall(options, async ({ auth, data }) => {
    try {
      const installationId = auth?.uid;
      assertAuthenticated(installationId);
      const request = parseRequest(schema, data);
      if (requiresPro) {
        await assertProOwned(adapters, installationId);
      }
      if (isRateLimited) {
        await assertWithinRateLimit(adapters, installationId);
      }
      return await handleRequest(adapters, installationId, request);
    } catch (error) {
      throw error instanceof RequestError
        ? new HttpsError(error.code, error.message, {
            ...error.details,
            reason: error.reason,
          })
        : error;
    }
  });
}
