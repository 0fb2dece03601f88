import { createCancelledError } from './errors.js';
import { createThrottle } from './throttle.js';

// A round is maxConnectionsPerAddress consecutive timeouts on one port. Every
// tenth round has the full timeout, in case the server is only slow.
const FULL_TIMEOUT_ROUND_INTERVAL = 10;

/**
 * Returns acquireSlot({address, port}, options), which waits until limits, a
 * TRAFFIC_LIMITS, allow a connection. It resolves to:
 * - isPortSilent, whether the connection is to have a short timeout because
 *   those before it in the queue have all timed out.
 * - release(hasTimedOut), to be called once when the connection is closed.
 */
export function createConnectionLimiter(limits) {
  const maxCount = limits.maxConnectionsPerAddress;
  const waitForConnectionTurn = createThrottle(limits.connectionRates);
  // Holds an address only while it has a connection.
  const queueByAddress = new Map();

  function getQueue(address) {
    if (!queueByAddress.has(address)) {
      queueByAddress.set(address, {
        connectionCount: 0,
        resolvers: [],
        timeoutCountByPort: new Map(),
        waitForSecondAttemptTurn: null,
      });
    }
    return queueByAddress.get(address);
  }

  function releaseSlot(address) {
    const queue = queueByAddress.get(address);
    if (queue.resolvers.length > 0) {
      queue.resolvers.shift()();
    } else if (--queue.connectionCount === 0) {
      queueByAddress.delete(address);
    }
  }

  return async function acquireSlot(
    { address, port },
    { hasPriority, isSecondAttempt, isCancelled },
  ) {
    const queue = getQueue(address);
    const { resolvers, timeoutCountByPort } = queue;
    if (queue.connectionCount < maxCount) {
      queue.connectionCount += 1;
    } else {
      await new Promise(resolve =>
        hasPriority ? resolvers.unshift(resolve) : resolvers.push(resolve),
      );
    }
    if (isCancelled?.()) {
      releaseSlot(address);
      throw createCancelledError();
    }
    if (isSecondAttempt) {
      queue.waitForSecondAttemptTurn ??= createThrottle(
        limits.secondAttemptRates,
      );
      await queue.waitForSecondAttemptTurn();
    }
    await waitForConnectionTurn();

    const getTimeoutCount = () => timeoutCountByPort.get(port) ?? 0;
    const roundIndex = Math.floor(getTimeoutCount() / maxCount);
    return {
      isPortSilent: roundIndex % FULL_TIMEOUT_ROUND_INTERVAL > 0,
      release(hasTimedOut) {
        timeoutCountByPort.set(port, hasTimedOut ? getTimeoutCount() + 1 : 0);
        releaseSlot(address);
      },
    };
  };
}
