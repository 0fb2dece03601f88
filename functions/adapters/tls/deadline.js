const STEP_COUNT = 10;

/**
 * Returns a timer whose promise resolves to null once it has run for durationMs
 * between start() and stop(). It counts STEP_COUNT intervals, so a stall of this
 * process, however long, uses up only one of them.
 */
export function createDeadline(durationMs) {
  const stepMs = durationMs / STEP_COUNT;
  let remainingStepCount = STEP_COUNT;
  let timer;
  let resolvePromise;

  function countStep() {
    remainingStepCount -= 1;
    if (remainingStepCount <= 0) {
      clearInterval(timer);
      resolvePromise(null);
    }
  }

  return {
    promise: new Promise(resolve => {
      resolvePromise = resolve;
    }),
    start() {
      timer = setInterval(countStep, stepMs);
    },
    stop: () => clearInterval(timer),
    getRemainingMs: () => remainingStepCount * stepMs,
  };
}

/** Runs deadline until promise settles. Resolves as it does, or to null. */
export async function waitWithDeadline(promise, deadline) {
  deadline.start();
  try {
    return await Promise.race([promise, deadline.promise]);
  } finally {
    deadline.stop();
  }
}

/** Resolves as promise does, or to null after timeoutMs. */
export function waitWithTimeout(promise, timeoutMs) {
  return timeoutMs === Infinity
    ? promise
    : waitWithDeadline(promise, createDeadline(Math.max(0, timeoutMs)));
}
