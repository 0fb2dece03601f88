import { once } from 'node:events';
import net from 'node:net';

import pLimit from 'p-limit';

import { createProber } from '../../functions/adapters/tls/index.js';
import { memoizeByJson } from '../memoizeByJson.js';
import { LOOPBACK_ADDRESS } from '../servers/loopbackServer.js';
import {
  getAddressScenarios,
  readServerInfo,
} from '../servers/standInState.js';

const MAX_CONCURRENT_PREPARATION_COUNT = 4;

// The stand-ins share their addresses, and their traffic stays on this machine.
export const STAND_IN_TRAFFIC_LIMITS = {
  maxConnectionsPerAddress: 128,
  connectionRates: [],
  dnsLookupRates: [],
  secondAttemptDelayMs: 0,
  secondAttemptRates: [],
};

/**
 * Returns the production prober, except that the check of a stand-in has
 * STAND_IN_TRAFFIC_LIMITS, and first waits until the stand-in server has signed
 * the host's certificates. Signing takes several milliseconds a host, which would
 * add up to timeouts in a large import.
 */
export function createDevProber(network, options) {
  const prober = createProber(network, options);
  const standInProber = createProber(network, {
    ...options,
    trafficLimits: STAND_IN_TRAFFIC_LIMITS,
  });
  const { port } = readServerInfo();

  // A handshake waits behind every preparation that the server has received.
  const runLimited = pLimit(MAX_CONCURRENT_PREPARATION_COUNT);

  const prepareHost = memoizeByJson(header =>
    runLimited(() => {
      const socket = net.connect(port, LOOPBACK_ADDRESS).resume();
      socket.write(`${JSON.stringify(header)}\n`);
      return once(socket, 'close');
    }),
  );

  return {
    ...prober,
    async probeEndpoint(certificate, ...parameters) {
      const { host } = certificate;
      const targetHost = certificate.connectHost ?? host;
      const preparedScenarios = getAddressScenarios(targetHost);
      if (!preparedScenarios || network.isInHostsFile(targetHost)) {
        return prober.probeEndpoint(certificate, ...parameters);
      }
      await prepareHost({ host, preparedScenarios });
      return standInProber.probeEndpoint(certificate, ...parameters);
    },
  };
}
