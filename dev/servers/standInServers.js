import { DAY_MS, getStartTlsProtocol } from '@certleaf/domain';

import { memoizeByJson } from '../memoizeByJson.js';
import { getServerCredentials } from './certificates.js';
import {
  createTlsHandler,
  discardInput,
  forwardConnection,
  resetConnection,
  serveHttp,
} from './connectionHandlers.js';
import { findClosedPort, startLoopbackServer } from './loopbackServer.js';
import { createChainFactory, getChainSpecification } from './standInChains.js';
import {
  createRepositoryHandler,
  REPOSITORY_HOST,
} from './standInRepository.js';
import { resetStandInHosts, writeServerInfo } from './standInState.js';
import { serveStartTls } from './startTlsHandler.js';

const HTTP_PORT = 80;
const RSA_KEY = { type: 'rsa', modulusLength: 2048 };
const FAILURE_HANDLERS = {
  timeout: discardInput,
  handshake: resetConnection,
  nonTlsResponse: serveHttp,
};

/**
 * Starts the loopback server that answers for every stand-in host. A client
 * first sends one line of JSON, {host, port, scenario}, so that one unprivileged
 * port can play any address and port. The line {host, preparedScenarios} only
 * has their certificates signed. certificateDirectory keeps the certificates
 * for the next start.
 */
export async function startStandInServers({ certificateDirectory } = {}) {
  const { createdAt, authorityBySha256, getRoot, getChain } =
    createChainFactory(certificateDirectory);
  const serveRepository = createRepositoryHandler(
    authorityBySha256,
    createdAt - DAY_MS,
  );

  const getTlsHandler = memoizeByJson(({ chains, tlsOptions, forwardPort }) => {
    const servedChains = chains.map(
      ({ specification, omitsIntermediate, sendsUnusedRoot }) => [
        ...getChain(specification).slice(0, omitsIntermediate ? 1 : undefined),
        ...(sendsUnusedRoot ? [getRoot('private')] : []),
      ],
    );
    return createTlsHandler(
      { ...getServerCredentials(...servedChains), ...tlsOptions },
      forwardPort
        ? socket => forwardConnection(socket, forwardPort)
        : serveHttp,
    );
  });

  function getHandler(host, scenario) {
    const { failure, rsaCertificate, tlsOptions, forwardPort } = scenario;
    const chainScenarios = rsaCertificate
      ? [scenario, { ...scenario, leaf: { key: RSA_KEY }, ...rsaCertificate }]
      : [scenario];
    const chains = chainScenarios.map(chainScenario => ({
      specification: getChainSpecification(host, chainScenario, createdAt),
      omitsIntermediate: chainScenario.omitsIntermediate,
      sendsUnusedRoot: chainScenario.sendsUnusedRoot,
    }));
    return (
      FAILURE_HANDLERS[failure] ??
      getTlsHandler({ chains, tlsOptions, forwardPort })
    );
  }

  function serveRequest(socket, { host, port, scenario, preparedScenarios }) {
    const protocol = getStartTlsProtocol(port);
    if (preparedScenarios) {
      preparedScenarios.forEach(preparedScenario =>
        getHandler(host, preparedScenario),
      );
      socket.destroy();
    } else if (host === REPOSITORY_HOST && port === HTTP_PORT) {
      serveRepository(socket);
    } else if (protocol === null) {
      getHandler(host, scenario)(socket);
    } else {
      const isRefused = scenario.failure === 'startTlsRefused';
      serveStartTls(
        socket,
        protocol,
        isRefused ? null : getHandler(host, scenario),
      );
    }
  }

  const server = await startLoopbackServer(socket =>
    readHeader(socket, header => serveRequest(socket, header)),
  );
  resetStandInHosts();
  writeServerInfo({
    port: server.port,
    closedPort: await findClosedPort(),
    rootPem: getRoot('trusted').pem,
    distrustedRootPem: getRoot('distrusted').pem,
  });
  return { stop: server.stop };
}

/** Reads the first line as JSON and leaves the bytes after it on socket. */
function readHeader(socket, handleHeader) {
  let receivedBytes = Buffer.alloc(0);
  socket.on('data', function handleData(chunk) {
    receivedBytes = Buffer.concat([receivedBytes, chunk]);
    const endIndex = receivedBytes.indexOf('\n');
    if (endIndex === -1) {
      return;
    }
    socket.off('data', handleData).pause();
    socket.unshift(receivedBytes.subarray(endIndex + 1));
    try {
      handleHeader(JSON.parse(receivedBytes.subarray(0, endIndex)));
    } catch (error) {
      console.error('Stand-in server cannot serve the scenario:', error);
      socket.destroy();
    }
  });
}
