/**
 * Returns a timer whose promise resolves to null after durationMs. stop()
 * suspends it, and restart() grants the whole durationMs again.
 */
export function createDeadline(durationMs) {
  let timer;
  let resolvePromise;
  const deadline = {
    promise: new Promise(resolve => {
      resolvePromise = resolve;
    }),
    stop: () => clearTimeout(timer),
    restart() {
      clearTimeout(timer);
      timer = setTimeout(resolvePromise, durationMs, null);
    },
  };
  deadline.restart();
  return deadline;
}

/** Resolves as promise does, or to null after timeoutMs. */
export async function waitWithTimeout(promise, timeoutMs) {
  const deadline = createDeadline(Math.max(0, timeoutMs));
  try {
    return await Promise.race([promise, deadline.promise]);
  } finally {
    deadline.stop();
  }
}
