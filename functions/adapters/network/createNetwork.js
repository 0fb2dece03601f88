import { Resolver } from 'node:dns/promises';
import net from 'node:net';
import tls from 'node:tls';

import { isPublicAddress } from '@certleaf/domain';

// c-ares shortens its timeout after fast answers. With six tries it still keeps
// asking for a slow name until the deadline of the check.
const RESOLVER_OPTIONS = { timeout: 1000, tries: 6 };

/**
 * Returns the DNS resolver, address guard, socket factory and trust store for
 * outbound connections. trustedRoots is an array of PEM certificates.
 */
export function createNetwork(trustedRoots = tls.rootCertificates) {
  return {
    // dns.lookup would block the thread pool on each unanswered name.
    resolver: new Resolver(RESOLVER_OPTIONS),
    isAllowedAddress: isPublicAddress,
    connectSocket: ({ address, port }) => net.connect({ host: address, port }),
    trustedRoots,
    secureContext: tls.createSecureContext({ ca: trustedRoots }),
  };
}
