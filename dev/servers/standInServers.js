import { getStartTlsProtocol } from '@certleaf/domain';

import { getServerCredentials } from './certificates.js';
import {
  createTlsHandler,
  discardInput,
  forwardConnection,
  resetConnection,
  serveHttp,
} from './connectionHandlers.js';
import { findClosedPort, startLoopbackServer } from './loopbackServer.js';
import {
  createChainFactory,
  getChainSpecification,
  memoizeByJson,
} from './standInChains.js';
import { resetStandInHosts, writeServerInfo } from './standInState.js';
import { serveStartTls } from './startTlsHandler.js';

const FAILURE_HANDLERS = {
  timeout: discardInput,
  handshake: resetConnection,
  nonTlsResponse: serveHttp,
};

/**
 * Starts the loopback server that answers for every stand-in host. A client
 * first sends one line of JSON, {host, port, scenario}, so that one unprivileged
 * port can play any address and port.
 */
export async function startStandInServers() {
  const startedAt = Date.now();
  const { root, getChain } = createChainFactory();

  const getTlsHandler = memoizeByJson(
    ({ specification, omitsIntermediate, tlsOptions, forwardPort }) => {
      const chain = getChain(specification);
      const servedChain = omitsIntermediate ? chain.slice(0, 1) : chain;
      return createTlsHandler(
        { ...getServerCredentials(servedChain), ...tlsOptions },
        forwardPort
          ? socket => forwardConnection(socket, forwardPort)
          : serveHttp,
      );
    },
  );

  function getHandler(host, scenario) {
    return (
      FAILURE_HANDLERS[scenario.failure] ??
      getTlsHandler({
        specification: getChainSpecification(host, scenario, startedAt),
        omitsIntermediate: scenario.omitsIntermediate,
        tlsOptions: scenario.tlsOptions,
        forwardPort: scenario.forwardPort,
      })
    );
  }

  function serveScenario(socket, { host, port, scenario }) {
    const handleConnection = getHandler(host, scenario);
    const protocol = getStartTlsProtocol(port);
    if (protocol === null) {
      handleConnection(socket);
    } else {
      const isRefused = scenario.failure === 'startTlsRefused';
      serveStartTls(socket, protocol, isRefused ? null : handleConnection);
    }
  }

  const server = await startLoopbackServer(socket =>
    readHeader(socket, header => serveScenario(socket, header)),
  );
  resetStandInHosts();
  writeServerInfo({
    port: server.port,
    closedPort: await findClosedPort(),
    rootPem: root.pem,
  });
  return { stop: server.stop };
}

/** Reads the first line as JSON and leaves the bytes after it on socket. */
function readHeader(socket, handleHeader) {
  let received = Buffer.alloc(0);
  socket.on('data', function handleData(chunk) {
    received = Buffer.concat([received, chunk]);
    const endIndex = received.indexOf('\n');
    if (endIndex === -1) {
      return;
    }
    socket.off('data', handleData).pause();
    socket.unshift(received.subarray(endIndex + 1));
    try {
      handleHeader(JSON.parse(received.subarray(0, endIndex)));
    } catch (error) {
      console.error('Stand-in server cannot serve the scenario:', error);
      socket.destroy();
    }
  });
}
