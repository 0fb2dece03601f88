import { isIPv6 } from 'node:net';
import { setImmediate } from 'node:timers/promises';

import { createFailedHandshake, getStartTlsProtocol } from '@certleaf/domain';

import { runWithConnection } from './connection.js';
import { EndpointError, NoIpv6RouteError } from './errors.js';
import { performHandshake } from './handshake.js';
import { createHandshakeResult } from './handshakeResult.js';
import { inspectPeer } from './inspectPeer.js';
import { runLookups } from './runLookups.js';
import { negotiateStartTls } from './startTls/index.js';

/**
 * Returns one handshake result per certificate that address serves, or one
 * failed handshake. The array is empty when the checker has no route to it.
 */
export async function probeAddress(address, check) {
  if (isIPv6(address) && !(await check.hasIpv6Route(check.nowMs))) {
    return [];
  }
  try {
    const peers = await readPeers(address, check);
    // Results that are built together, not between handshakes, cost less CPU.
    await setImmediate();
    return await Promise.all(
      peers.map(async peer =>
        createHandshakeResult(address, peer, await runLookups(peer, check)),
      ),
    );
  } catch (error) {
    if (error instanceof NoIpv6RouteError) {
      return [];
    }
    if (error instanceof EndpointError) {
      return [
        createFailedHandshake(address, error.failureReason, error.findings),
      ];
    }
    throw error;
  }
}

async function readPeers(address, check) {
  const previousEntries = check.certificate.addresses.filter(
    entry => entry.address === address,
  );
  const firstPeer = await readPeer(address, null, check);
  if (!check.checksKeyTypes && !hasLeafChanged(firstPeer, previousEntries)) {
    return [firstPeer];
  }

  const otherKeyType = firstPeer.keyType === 'RSA' ? 'ECDSA' : 'RSA';
  try {
    const secondPeer = await readPeer(address, otherKeyType, check);
    // A certificate for another name is the server's default one.
    return secondPeer.coversHost ? [firstPeer, secondPeer] : [firstPeer];
  } catch (error) {
    // A lost connection does not show that a known second certificate is gone.
    const isInconclusive =
      previousEntries.length > 1 && error.failureReason !== 'handshake';
    if (isInconclusive || !(error instanceof EndpointError)) {
      throw error;
    }
    return [firstPeer];
  }
}

/** A known leaf on a new address is no change, since CDNs rotate addresses. */
function hasLeafChanged({ leaf }, previousEntries) {
  return previousEntries.length === 0
    ? !leaf.knownLeaf
    : previousEntries.every(entry => entry.sha256 !== leaf.sha256);
}

/** Offers only keyType, or every key type when it is null. */
async function readPeer(address, keyType, check) {
  const { host, port } = check.certificate;
  const protocol = getStartTlsProtocol(port);
  const secureContext = check.getSecureContext(keyType);
  let peer = null;

  async function handleSocket(socket) {
    if (protocol !== null) {
      await negotiateStartTls(socket, protocol);
    }
    const { inspection, clientRejection } = await performHandshake(
      { socket, host, secureContext },
      session => inspectPeer(session, check),
    );
    peer = inspection;
    if (await clientRejection) {
      peer.connectionFindings.push('clientCertificateRequired');
    }
    return peer;
  }

  try {
    return await runWithConnection(
      check,
      { address, port, host },
      handleSocket,
    );
  } catch (error) {
    // The deadline can pass while only clientRejection is outstanding.
    if (peer === null) {
      throw error;
    }
    return peer;
  }
}
