import { SECOND_MS } from '@certleaf/domain';
import axios from 'axios';

import { ApiError } from '../domain/errors/ApiError.js';

// Longer than the 60 s after which a callable function times out.
const REQUEST_TIMEOUT_MS = 70 * SECOND_MS;
// Every sync starts with this small call, so it detects a stalled connection.
const TIMEOUT_MS_BY_FUNCTION = { getInstallation: 20 * SECOND_MS };

function isNetworkError(error) {
  return axios.isAxiosError(error)
    ? error.response === undefined
    : ['auth/network-request-failed', 'auth/timeout'].includes(error.code);
}

function toApiError(error) {
  const { message = error.message, details } =
    error.response?.data?.error ?? {};
  const reason =
    details?.reason ?? (isNetworkError(error) ? 'offline' : 'serverError');
  return new ApiError(reason, message, details);
}

/** A client for Firebase's callable protocol. It rejects only with ApiError. */
export function createApi({ auth, functionsUrl }) {
  async function callFunction(functionName, request = {}) {
    try {
      const idToken = await auth.getIdToken();
      const { data } = await axios.post(
        `${functionsUrl}/${functionName}`,
        { data: request },
        {
          headers: { Authorization: `Bearer ${idToken}` },
          timeout: TIMEOUT_MS_BY_FUNCTION[functionName] ?? REQUEST_TIMEOUT_MS,
        },
      );
      if (data?.result === undefined) {
        throw new Error('the response has no result field');
      }
      return data.result;
    } catch (error) {
      throw toApiError(error);
    }
  }

  return { callFunction };
}
