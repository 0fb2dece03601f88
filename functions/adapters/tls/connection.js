import { isIPv6 } from 'node:net';

import { createCheckerError } from '@certleaf/domain';

import { waitWithDeadline, waitWithTimeout } from './deadline.js';
import { EndpointError, NoIpv6RouteError } from './errors.js';

const NO_ROUTE_CODES = ['ENETUNREACH', 'EADDRNOTAVAIL', 'EAFNOSUPPORT'];
const RESOURCE_ERROR_CODES = [
  'EADDRNOTAVAIL',
  'EMFILE',
  'ENFILE',
  'ENOBUFS',
  'ENOMEM',
];
// With the full timeout, 300 names on one silent address would take 500 s.
const SILENT_PORT_TIMEOUT_RATIO = 0.2;

/**
 * Every outbound connection of the prober starts here. Waits for a slot,
 * connects to target, {address, port, host}, returns the non-null value of
 * handleSocket(socket) and closes the socket. context.deadline runs only while
 * the socket is open, and rejects with an EndpointError.
 */
export async function runWithConnection(context, target, handleSocket) {
  const { network, acquireSlot, deadline, timeoutMs } = context;
  const slot = await acquireSlot(target, context);
  let socket;
  let value;
  try {
    socket = network.connectSocket(target);
    const pendingValue = waitWithTimeout(
      waitForConnection(socket, target.address).then(handleSocket),
      slot.isPortSilent ? timeoutMs * SILENT_PORT_TIMEOUT_RATIO : Infinity,
    );
    value = await waitWithDeadline(pendingValue, deadline);
  } finally {
    socket?.destroy();
    slot.release(value === null);
  }
  if (value === null) {
    throw new EndpointError('timeout');
  }
  return value;
}

function waitForConnection(socket, address) {
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    // Stays attached, so that the socket never emits an unhandled error.
    socket.on('error', error => reject(convertConnectError(error, address)));
  });
}

function convertConnectError(cause, address) {
  if (isIPv6(address) && NO_ROUTE_CODES.includes(cause.code)) {
    return new NoIpv6RouteError(address, { cause });
  }
  if (RESOURCE_ERROR_CODES.includes(cause.code)) {
    return createCheckerError(`it cannot open a socket (${cause.code})`);
  }
  // The server accepted the connection and reset it before connect() returned.
  const isReset = cause.code === 'ECONNRESET';
  return new EndpointError(isReset ? 'handshake' : 'connection', { cause });
}
