import { getStartTlsProtocol } from '@certleaf/domain';

import { readChain } from './chain/selectPath.js';
import { runWithConnection } from './connection.js';
import { performHandshake } from './handshake.js';
import { inspectPeer } from './inspectPeer.js';
import { negotiateStartTls } from './startTls/index.js';

/**
 * Returns the inspectPeer value of a handshake with address that offers only
 * keyType, or every key type when it is null.
 */
export async function readPeer(address, keyType, check) {
  const session = await readSession(address, keyType, check);
  session.chain ??= await check.runWithChainProcess(readChainInProcess =>
    runWithEndpointSocket(address, { ...check, hasPriority: true }, socket =>
      readChainInProcess(socket, { host: check.host, keyType }),
    ),
  );
  return inspectPeer(session, check);
}

async function readSession(address, keyType, check) {
  const secureContext = check.getSecureContext(keyType);
  let session = null;

  async function handleSocket(socket) {
    const { inspection, clientRejection } = await performHandshake(
      { socket, host: check.host, secureContext },
      (tlsSocket, verifiedChain) => ({
        chain: readChain(tlsSocket, verifiedChain, check),
        tlsVersion: tlsSocket.getProtocol(),
        cipher: tlsSocket.getCipher().name,
        isClientRejected: false,
      }),
    );
    session = inspection;
    session.isClientRejected = await clientRejection;
    return session;
  }

  try {
    return await runWithEndpointSocket(address, check, handleSocket);
  } catch (error) {
    // The deadline can pass while only clientRejection is outstanding.
    if (session === null) {
      throw error;
    }
    return session;
  }
}

/** Calls handleSocket with a connection on which the server awaits TLS. */
function runWithEndpointSocket(address, check, handleSocket) {
  const { host, port, connectHost } = check.certificate;
  const target = { address, port, host, connectHost };
  const protocol = getStartTlsProtocol(port);
  return runWithConnection(check, target, socket =>
    protocol === null
      ? handleSocket(socket)
      : negotiateStartTls(socket, protocol).then(() => handleSocket(socket)),
  );
}
