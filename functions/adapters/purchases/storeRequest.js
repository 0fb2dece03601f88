import { RequestError, SECOND_MS } from '@certleaf/domain';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The store gave no verdict, so the app verifies the purchase again later. */
export function createUnavailableError(message) {
  return new RequestError('unavailable', 'storeUnavailable', message);
}

/** Resolves the response whatever its status. */
export async function sendStoreRequest({
  method = 'GET',
  url,
  params,
  accessToken,
}) {
  try {
    return await axios.request({
      method,
      url,
      params,
      data: method === 'POST' ? {} : undefined,
      headers: { Authorization: `Bearer ${accessToken}` },
      timeout: REQUEST_TIMEOUT_MS,
      maxRedirects: 0,
      validateStatus: null,
    });
  } catch (error) {
    // An axios error holds the Authorization header and must not be logged.
    throw createUnavailableError(
      `The store request failed with ${error.code}.`,
    );
  }
}
