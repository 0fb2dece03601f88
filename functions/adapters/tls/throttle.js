// Handshakes that start together take about 15% less CPU time than single ones.
export const BATCH_SIZE = 16;
export const MAX_ACTIVE_TASK_COUNT = 128;
// A task that runs this long is waiting for a silent peer and uses no CPU.
export const ACTIVE_PERIOD_MS = 1000;

/**
 * Returns runThrottled(task, {hasPriority}), which starts one batch of tasks per
 * event loop iteration and limits the active ones. Unthrottled handshakes compete
 * for the CPU until healthy endpoints miss their deadline.
 */
export function createThrottle() {
  const priorityQueue = [];
  const defaultQueue = [];
  const activeTasks = new Set();
  let isStartScheduled = false;

  function canStartTask() {
    const queuedCount = priorityQueue.length + defaultQueue.length;
    return queuedCount > 0 && activeTasks.size < MAX_ACTIVE_TASK_COUNT;
  }

  function scheduleStart() {
    if (!isStartScheduled && canStartTask()) {
      isStartScheduled = true;
      setImmediate(startBatch);
    }
  }

  function startBatch() {
    for (let count = 0; count < BATCH_SIZE && canStartTask(); count++) {
      const entry = priorityQueue.shift() ?? defaultQueue.shift();
      entry.resolve(runTask(entry));
    }
    isStartScheduled = false;
    scheduleStart();
  }

  function releaseTask(entry) {
    activeTasks.delete(entry);
    scheduleStart();
  }

  async function runTask(entry) {
    activeTasks.add(entry);
    const timer = setTimeout(releaseTask, ACTIVE_PERIOD_MS, entry);
    try {
      return await entry.task();
    } finally {
      clearTimeout(timer);
      releaseTask(entry);
    }
  }

  return function runThrottled(task, { hasPriority }) {
    return new Promise(resolve => {
      (hasPriority ? priorityQueue : defaultQueue).push({ task, resolve });
      scheduleStart();
    });
  };
}
