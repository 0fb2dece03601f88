import net from 'node:net';

import { createCertificate } from '@certleaf/domain';

import { getServerCredentials } from '../../../../../dev/servers/certificates.js';
import { createTlsHandler } from '../../../../../dev/servers/connectionHandlers.js';
import {
  findClosedPort,
  LOOPBACK_ADDRESS,
  startLoopbackServer,
} from '../../../../../dev/servers/loopbackServer.js';
import { createProber } from '../../../../../functions/adapters/tls/index.js';
import { evaluateDefaultCheck } from '../../../support/checkResults.js';
import { HOST, root } from './chains.js';

/** For tests whose servers never answer. */
export const SHORT_TIMEOUT_MS = 200;
export const IPV4_TEST_ADDRESS = '198.51.100.1';
export const IPV6_TEST_ADDRESS = '2001:db8::ffff';
export const SELF_TEST_HOST = 'self-test.example.com';

export function serveChain(chain, serverOptions) {
  return serveChains([chain], serverOptions);
}

/** Serves one chain per key type. */
export function serveChains(chains, serverOptions) {
  return createTlsHandler({
    ...getServerCredentials(...chains),
    ...serverOptions,
  });
}

/** Puts the prober's deadlines under the control of t.mock.timers. */
export function mockDeadlines(t) {
  t.mock.timers.enable({ apis: ['setInterval'] });
}

/** Makes every connection of network to failingAddress fail with code. */
export function failConnections(network, failingAddress, code) {
  const { connectSocket } = network;
  network.connectSocket = target =>
    target.address === failingAddress
      ? new net.Socket().destroy(Object.assign(new Error(code), { code }))
      : connectSocket(target);
}

/** Returns a certificate record that has not been checked. */
export function createRecord(fields) {
  return createCertificate({ id: 'id', host: HOST, ...fields }, Date.now());
}

/**
 * Starts a loopback server for each connection handler; null is a closed port.
 * A name resolves to addresses, by default 203.0.113.1, .2 and so on, which lead
 * to those servers. Port 80 leads to repository. Returns the prober, the sockets
 * that it has opened, and checkHost(options), which checks the same record at each
 * call and returns the result of evaluateCheck.
 */
export async function startProber(t, connectionHandlers, options = {}) {
  const {
    addresses = connectionHandlers.map((_, index) => `203.0.113.${index + 1}`),
    roots = [root],
    repository,
    timeoutMs,
    trafficLimits,
    maxLeakedByteCount,
  } = options;
  const portsByAddress = new Map();
  for (const [index, handleConnection] of connectionHandlers.entries()) {
    const server =
      handleConnection && (await startLoopbackServer(handleConnection));
    t.after(() => server?.stop());
    portsByAddress.set(addresses[index], server?.port);
  }
  const closedPort = await findClosedPort();

  const sockets = [];
  const network = {
    trustedRoots: roots,
    dnsTestHosts: [SELF_TEST_HOST],
    routeTestHosts: [SELF_TEST_HOST],
    resolver: {
      resolve4: async host =>
        host === SELF_TEST_HOST
          ? [IPV4_TEST_ADDRESS]
          : addresses.filter(net.isIPv4),
      resolve6: async host =>
        host === SELF_TEST_HOST
          ? [IPV6_TEST_ADDRESS]
          : addresses.filter(net.isIPv6),
    },
    isAllowedAddress: address => !address.startsWith('10.'),
    connectSocket({ address, port }) {
      const target = portsByAddress.has(address) ? address : addresses[0];
      const serverPort =
        port === 80 ? repository.port : portsByAddress.get(target);
      sockets.push(net.connect(serverPort ?? closedPort, LOOPBACK_ADDRESS));
      return sockets.at(-1);
    },
  };
  const prober = createProber(network, {
    timeoutMs,
    trafficLimits,
    maxLeakedByteCount,
  });

  let certificate = createRecord();
  async function checkHost({ nowMs = Date.now(), trigger } = {}) {
    const probeResult = await prober.probeEndpoint(certificate, nowMs, {
      trigger,
    });
    const checkResult = evaluateDefaultCheck(certificate, probeResult, nowMs);
    ({ certificate } = checkResult);
    return checkResult;
  }

  return { prober, network, sockets, checkHost };
}

/** Returns the result of one check of a host with one address per handler. */
export async function probeServers(t, connectionHandlers, options = {}) {
  const { host = HOST, port = 443, nowMs = Date.now() } = options;
  const { prober } = await startProber(t, connectionHandlers, options);
  return prober.probeEndpoint(createRecord({ host, port }), nowMs);
}

/** Returns the result of one check of a server that sends chain. */
export function probeChain(t, chain, options = {}) {
  return probeServers(t, [serveChain(chain, options.serverOptions)], options);
}
