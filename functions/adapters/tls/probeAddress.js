import { isIPv6 } from 'node:net';
import { setImmediate } from 'node:timers/promises';

import { createFailedHandshake, hasSecondKeyType } from '@certleaf/domain';

import { EndpointError, NoIpv6RouteError } from './errors.js';
import { isAlert } from './handshake.js';
import { createHandshakeResult } from './handshakeResult.js';
import { readPeer } from './readPeer.js';
import { runLookups } from './runLookups.js';

const UNCHECKED_RESULT = { handshakes: [] };

/**
 * Returns {handshakes, isKeyTypeUnanswered}. handshakes has one result per
 * certificate that address serves, or one failed handshake, or none when the
 * checker has no route to address. isKeyTypeUnanswered is true when the second
 * handshake ended with neither a certificate nor an alert, as under overload.
 */
export async function probeAddress(address, check) {
  if (isIPv6(address) && !(await check.selfTest.hasIpv6Route(check.nowMs))) {
    return UNCHECKED_RESULT;
  }
  const previousEntries = check.certificate.addresses.filter(
    entry => entry.address === address,
  );
  try {
    const { peers, isKeyTypeUnanswered } = await readPeers(
      address,
      previousEntries,
      check,
    );
    // Results that are built together, not between handshakes, cost less CPU.
    await setImmediate();
    const handshakes = await Promise.all(
      peers.map(async peer =>
        createHandshakeResult(address, peer, await runLookups(peer, check)),
      ),
    );
    return { handshakes, isKeyTypeUnanswered };
  } catch (error) {
    if (error instanceof NoIpv6RouteError) {
      return UNCHECKED_RESULT;
    }
    if (!(error instanceof EndpointError)) {
      throw error;
    }
    const { failureReason, findings } = error;
    const isNewIpv6Failure =
      isIPv6(address) && previousEntries[0]?.failureReason !== failureReason;
    if (
      isNewIpv6Failure &&
      !(await check.selfTest.retestIpv6Route(check.nowMs))
    ) {
      return UNCHECKED_RESULT;
    }
    return {
      handshakes: [createFailedHandshake(address, failureReason, findings)],
    };
  }
}

async function readPeers(address, previousEntries, check) {
  const firstPeer = await readPeer(address, null, check);
  if (!check.checksKeyTypes && !hasLeafChanged(firstPeer, previousEntries)) {
    return { peers: [firstPeer] };
  }

  const otherKeyType = firstPeer.keyType === 'RSA' ? 'ECDSA' : 'RSA';
  try {
    const secondPeer = await readPeer(address, otherKeyType, {
      ...check,
      hasPriority: true,
    });
    return {
      peers: isForSameSite(firstPeer, secondPeer)
        ? [firstPeer, secondPeer]
        : [firstPeer],
    };
  } catch (error) {
    // A lost connection does not show that a known second certificate is gone.
    const isInconclusive =
      hasSecondKeyType(check.certificate, address) &&
      error.failureReason !== 'handshake';
    if (isInconclusive || !(error instanceof EndpointError)) {
      throw error;
    }
    return { peers: [firstPeer], isKeyTypeUnanswered: !isAlert(error.cause) };
  }
}

/**
 * A second certificate for another name is the server's default one. When the
 * first does not cover the host either, which the user can accept, its names count.
 */
function isForSameSite(firstPeer, secondPeer) {
  const hasSharedName = secondPeer.leaf.dnsNames.some(name =>
    firstPeer.leaf.dnsNames.includes(name),
  );
  return secondPeer.coversHost || (!firstPeer.coversHost && hasSharedName);
}

/** A known leaf on a new address is no change, since CDNs rotate addresses. */
function hasLeafChanged({ leaf }, previousEntries) {
  return previousEntries.length === 0
    ? !leaf.knownLeaf
    : previousEntries.every(entry => entry.sha256 !== leaf.sha256);
}
