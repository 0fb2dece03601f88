import axios from 'axios';
import pTimeout, { TimeoutError } from 'p-timeout';

import { ApiError } from '../domain/errors/ApiError.js';
import {
  DEFAULT_TIMEOUT_MS,
  getTimeoutMs,
} from '../domain/sync/requestTimeouts.js';

const AUTH_NETWORK_CODES = ['auth/network-request-failed', 'auth/timeout'];

function isNetworkError(error) {
  return axios.isAxiosError(error)
    ? error.response === undefined
    : error instanceof TimeoutError || AUTH_NETWORK_CODES.includes(error.code);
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
  async function postRequest(functionName, request, timeoutMs) {
    // The Firebase SDK would wait 60 s for a new token.
    const idToken = await pTimeout(auth.getIdToken(), {
      milliseconds: DEFAULT_TIMEOUT_MS,
    });
    const { data } = await axios.post(
      `${functionsUrl}/${functionName}`,
      { data: request },
      { headers: { Authorization: `Bearer ${idToken}` }, timeout: timeoutMs },
    );
    if (data?.result === undefined) {
      throw new Error('the response has no result field');
    }
    return data.result;
  }

  async function callFunction(
    functionName,
    request = {},
    { responseRecordCount } = {},
  ) {
    const timeoutMs = getTimeoutMs(functionName, request, responseRecordCount);
    try {
      return await postRequest(functionName, request, timeoutMs);
    } catch (error) {
      throw toApiError(error);
    }
  }

  return { callFunction };
}
