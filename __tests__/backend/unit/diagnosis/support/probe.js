import net from 'node:net';

import { getServerCredentials } from '../../../../../dev/servers/certificates.js';
import { createTlsHandler } from '../../../../../dev/servers/connectionHandlers.js';
import {
  findClosedPort,
  LOOPBACK_ADDRESS,
  startLoopbackServer,
} from '../../../../../dev/servers/loopbackServer.js';
import { createProber } from '../../../../../functions/adapters/tls/index.js';
import { HOST, root } from './chains.js';

/** For tests whose servers never answer. */
export const SHORT_TIMEOUT_MS = 200;

export function serveChain(chain, serverOptions) {
  return createTlsHandler({ ...getServerCredentials(chain), ...serverOptions });
}

/**
 * Starts a loopback server for each connection handler; null is a closed port.
 * Every name resolves to 203.0.113.1, .2 and so on, which lead to those servers.
 * Returns the prober and the sockets that it has opened.
 */
export async function startProber(t, connectionHandlers, options = {}) {
  const { roots = [root], timeoutMs } = options;
  const portsByAddress = new Map();
  for (const [index, handleConnection] of connectionHandlers.entries()) {
    const server =
      handleConnection && (await startLoopbackServer(handleConnection));
    t.after(() => server?.stop());
    portsByAddress.set(`203.0.113.${index + 1}`, server?.port);
  }
  const closedPort = await findClosedPort();
  const addresses = [...portsByAddress.keys()];

  const sockets = [];
  const network = {
    trustedRoots: roots.map(certificate => certificate.pem),
    resolver: { resolve4: async () => addresses },
    isAllowedAddress: () => true,
    connectSocket({ address }) {
      const target = portsByAddress.has(address) ? address : addresses[0];
      const port = portsByAddress.get(target) ?? closedPort;
      sockets.push(net.connect(port, LOOPBACK_ADDRESS));
      return sockets.at(-1);
    },
  };
  return { prober: createProber(network, { timeoutMs }), network, sockets };
}

/** Returns the result of one check of a host with one address per handler. */
export async function probeServers(t, connectionHandlers, options = {}) {
  const { host = HOST, port = 443, nowMs = Date.now() } = options;
  const { prober } = await startProber(t, connectionHandlers, options);
  return prober.probeEndpoint({ host, port }, nowMs);
}

/** Returns the result of one check of a server that sends chain. */
export function probeChain(t, chain, options = {}) {
  return probeServers(t, [serveChain(chain, options.serverOptions)], options);
}
