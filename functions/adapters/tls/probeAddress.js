import { isIPv6 } from 'node:net';

import {
  createFailureResult,
  getStartTlsProtocol,
  sortFindings,
} from '@certleaf/domain';

import { EndpointError } from './errors.js';
import { performHandshake } from './handshake.js';
import { inspectPeer } from './inspectPeer.js';
import { negotiateStartTls } from './startTls/index.js';

const RESOURCE_ERROR_CODES = ['EMFILE', 'ENFILE', 'ENOBUFS', 'ENOMEM'];

/**
 * Returns the result of one address and closes its socket. check.deadline is a
 * promise that resolves to null when the time is up.
 */
export async function probeAddress(address, check) {
  const { host, port } = check;
  const socket = check.connectSocket({ address, port, host });
  try {
    const handshake = await Promise.race([
      readCertificate(socket, address, check),
      check.deadline,
    ]);
    if (handshake === null) {
      return createFailureResult('timeout');
    }
    const { result, clientRejection } = handshake;
    if (await Promise.race([clientRejection, check.deadline])) {
      const findings = [...result.findings, 'clientCertificateRequired'];
      return { ...result, findings: sortFindings(findings) };
    }
    return result;
  } catch (error) {
    if (error instanceof EndpointError) {
      return createFailureResult(error.failureReason, error.findings);
    }
    throw error;
  } finally {
    socket.destroy();
  }
}

async function readCertificate(socket, address, check) {
  const { host, port } = check;
  await waitForConnection(socket, address);
  const protocol = getStartTlsProtocol(port);
  if (protocol !== null) {
    await negotiateStartTls(socket, protocol);
  }
  return performHandshake(
    { socket, host, secureContext: check.secureContext },
    peer => inspectPeer(peer, check),
  );
}

function waitForConnection(socket, address) {
  return new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    // Stays attached, so that the socket never emits an unhandled error.
    socket.on('error', error => reject(convertConnectError(error, address)));
  });
}

function convertConnectError(error, address) {
  if (RESOURCE_ERROR_CODES.includes(error.code)) {
    return error;
  }
  // The server accepted the connection and reset it before connect() returned.
  if (error.code === 'ECONNRESET') {
    return new EndpointError('handshake', { cause: error });
  }
  return new EndpointError('connection', {
    finding: isIPv6(address) ? 'ipv6Only' : null,
    cause: error,
  });
}
