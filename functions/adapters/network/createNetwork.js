import { Resolver } from 'node:dns/promises';
import net from 'node:net';
import tls from 'node:tls';

import { isPublicAddress } from '@certleaf/domain';

import { MOZILLA_ROOTS } from './mozillaRoots.js';

// c-ares shortens its timeout after fast answers. With six tries it still keeps
// asking for a slow name until the deadline of the check.
const RESOLVER_OPTIONS = { timeout: 1000, tries: 6 };
// Each resolves, and accepts IPv4 and IPv6 connections on port 443. The second
// is tried only when the first fails, so that no one provider can stop the checks.
const SELF_TEST_HOSTS = ['example.com', 'wikipedia.org'];

/**
 * Returns the DNS resolver, address guard, socket factory and trust stores for
 * outbound connections. extraRoots are PEM certificates that are trusted too.
 */
export function createNetwork(extraRoots = []) {
  return {
    // dns.lookup would block the thread pool on each unanswered name.
    resolver: new Resolver(RESOLVER_OPTIONS),
    isAllowedAddress: isPublicAddress,
    connectSocket: ({ address, port }) => net.connect({ host: address, port }),
    dnsTestHosts: SELF_TEST_HOSTS,
    routeTestHosts: SELF_TEST_HOSTS,
    // For checks, which judge a chain as current browsers do.
    trustedRoots: [
      ...MOZILLA_ROOTS,
      ...extraRoots.map(pem => ({ pem, distrustAfter: null })),
    ],
    // For HTTPS requests.
    secureContext: tls.createSecureContext({
      ca: [...tls.rootCertificates, ...extraRoots],
    }),
  };
}
