import { isDotlessName, parseEndpoint } from './endpoint.js';

/** Returns the name or address that a check resolves and connects to. */
export function getTargetHost({ host, connectHost }) {
  return connectHost ?? host;
}

/**
 * Reduces input, which has the guards of a host, to {connectHost}: null when it
 * is empty or equals endpoint.host. Otherwise it returns {error, field} with an
 * error of parseEndpoint, or portMismatch for a port other than endpoint.port.
 */
export function parseConnectHost(input, endpoint) {
  const createError = error => ({ error, field: 'connectHost' });
  const { host, port, error } = parseEndpoint(input ?? '', endpoint.port);
  if (error) {
    return error === 'empty' ? { connectHost: null } : createError(error);
  }
  if (isDotlessName(host)) {
    return createError('invalidHost');
  }
  if (port !== endpoint.port) {
    return createError('portMismatch');
  }
  return { connectHost: host === endpoint.host ? null : host };
}

/**
 * Returns the normalized {host, port, connectHost} of a request or a backup
 * entry, or the error of parseEndpoint or parseConnectHost.
 */
export function parseEndpointFields({ host, port, connectHost }) {
  const endpoint = parseEndpoint(host, port);
  if (endpoint.error) {
    return endpoint;
  }
  const target = parseConnectHost(connectHost, endpoint);
  return target.error ? target : { ...endpoint, ...target };
}
