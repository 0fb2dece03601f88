import { once } from 'node:events';
import net from 'node:net';

import pLimit from 'p-limit';

import { createProber } from '../../functions/adapters/tls/index.js';
import { LOOPBACK_ADDRESS } from '../servers/loopbackServer.js';
import { memoizeByJson } from '../servers/standInChains.js';
import {
  getAddressScenarios,
  readServerInfo,
} from '../servers/standInState.js';

const MAX_CONCURRENT_PREPARATION_COUNT = 4;

/**
 * Returns the production prober, except that a check first waits until the
 * stand-in server has signed the host's certificates. Signing takes several
 * milliseconds a host, which would add up to timeouts in a large import.
 */
export function createDevProber(network, options) {
  const prober = createProber(network, options);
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
      const preparedScenarios = getAddressScenarios(host);
      if (preparedScenarios) {
        await prepareHost({ host, preparedScenarios });
      }
      return prober.probeEndpoint(certificate, ...parameters);
    },
  };
}
