import { fork } from 'node:child_process';
import { pipeline } from 'node:stream';

import { createCheckerError } from '@certleaf/domain';
import pLimit from 'p-limit';

import { EndpointError } from '../errors.js';

const ENTRY_URL = new URL('chainProcessEntry.js', import.meta.url);
const STANDARD_STDIO = ['ignore', 'inherit', 'inherit', 'ipc'];
const HANDSHAKES_PER_PROCESS = 32;

/**
 * Lists served certificates in a child process, whose exit frees what Node leaks
 * for them. Returns runWithChainProcess(task), which waits for a process and
 * resolves as task(readChain) does. readChain(socket, {host, keyType}) works
 * once; it performs a handshake on socket and resolves to its chain.
 */
export function createChainProcess(trustedRoots) {
  const runExclusively = pLimit(1);
  const queue = [];

  async function runBatch() {
    if (queue.length === 0) {
      return;
    }
    const pendingChild = startChild(trustedRoots);
    // More tasks arrive while the process starts.
    const [{ value: startedChild }] = await Promise.allSettled([pendingChild]);
    await Promise.all(
      queue
        .splice(0, HANDSHAKES_PER_PROCESS)
        .map(({ task, resolve, reject }, index) =>
          pendingChild
            .then(child =>
              task((socket, options) =>
                readChain(
                  child,
                  STANDARD_STDIO.length + index,
                  socket,
                  options,
                ),
              ),
            )
            .then(resolve, reject),
        ),
    );
    startedChild?.kill();
  }

  return function runWithChainProcess(task) {
    return new Promise((resolve, reject) => {
      queue.push({ task, resolve, reject });
      runExclusively(runBatch);
    });
  };
}

async function startChild(trustedRoots) {
  const child = fork(ENTRY_URL, {
    execArgv: [],
    serialization: 'advanced',
    stdio: [...STANDARD_STDIO, ...Array(HANDSHAKES_PER_PROCESS).fill('pipe')],
  }).setMaxListeners(HANDSHAKES_PER_PROCESS + 1);
  await sendRequest(child, trustedRoots, reply => reply.isReady);
  return child;
}

/** The child speaks TLS through its pipe fd, so this process keeps the socket. */
async function readChain(child, fd, socket, options) {
  pipeline(socket, child.stdio[fd], socket, () => socket.destroy());
  const { chain } = await sendRequest(
    child,
    { ...options, fd },
    reply => reply.fd === fd,
  );
  if (!chain) {
    throw new EndpointError('handshake');
  }
  return chain;
}

/** Resolves to the first reply of child that passes isReply. */
function sendRequest(child, request, isReply) {
  return new Promise((resolve, reject) => {
    const rejectRequest = cause =>
      reject(createCheckerError(`its chain process ended (${cause})`));
    child
      .on('message', reply => isReply(reply) && resolve(reply))
      .on('error', rejectRequest)
      .on('exit', (exitCode, signal) => rejectRequest(signal ?? exitCode))
      .send(request);
  });
}
