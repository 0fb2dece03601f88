import { isIPv6 } from 'node:net';

import { EndpointError, NoIpv6RouteError } from './errors.js';

const RESOURCE_ERROR_CODES = ['EMFILE', 'ENFILE', 'ENOBUFS', 'ENOMEM'];
const NO_ROUTE_CODES = ['ENETUNREACH', 'EADDRNOTAVAIL', 'EAFNOSUPPORT'];

/**
 * Every outbound connection of the prober starts here. Connects to target,
 * {address, port, host}, returns the non-null value of handleSocket(socket) and
 * closes the socket. Rejects with an EndpointError at deadline.
 */
export async function runWithConnection(
  { network, deadline },
  target,
  handleSocket,
) {
  const socket = network.connectSocket(target);
  try {
    const value = await Promise.race([
      waitForConnection(socket, target.address).then(() =>
        handleSocket(socket),
      ),
      deadline.promise,
    ]);
    if (value === null) {
      throw new EndpointError('timeout');
    }
    return value;
  } finally {
    socket.destroy();
  }
}

function waitForConnection(socket, address) {
  return new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    // Stays attached, so that the socket never emits an unhandled error.
    socket.on('error', error => reject(convertConnectError(error, address)));
  });
}

function convertConnectError(cause, address) {
  if (RESOURCE_ERROR_CODES.includes(cause.code)) {
    return cause;
  }
  if (isIPv6(address) && NO_ROUTE_CODES.includes(cause.code)) {
    return new NoIpv6RouteError(address, { cause });
  }
  // The server accepted the connection and reset it before connect() returned.
  const isReset = cause.code === 'ECONNRESET';
  return new EndpointError(isReset ? 'handshake' : 'connection', { cause });
}
