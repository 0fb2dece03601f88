export const MAX_ACTIVE_TASK_COUNT = 128;
// A task that runs this long is waiting for a silent peer and uses no CPU.
export const ACTIVE_PERIOD_MS = 1000;

/**
 * Returns runPaced(task, {hasPriority}), which starts at most one task per
 * event loop iteration and limits the active ones. Unpaced handshakes compete
 * for the CPU until healthy endpoints miss their deadline.
 */
export function createPacer() {
  const priorityQueue = [];
  const defaultQueue = [];
  const activeTasks = new Set();
  let isStartScheduled = false;

  function scheduleStart() {
    const queuedCount = priorityQueue.length + defaultQueue.length;
    const hasCapacity = activeTasks.size < MAX_ACTIVE_TASK_COUNT;
    if (!isStartScheduled && queuedCount > 0 && hasCapacity) {
      isStartScheduled = true;
      setImmediate(startNextTask);
    }
  }

  function startNextTask() {
    isStartScheduled = false;
    const entry = priorityQueue.shift() ?? defaultQueue.shift();
    entry.resolve(runTask(entry));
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

  return function runPaced(task, { hasPriority }) {
    return new Promise(resolve => {
      (hasPriority ? priorityQueue : defaultQueue).push({ task, resolve });
      scheduleStart();
    });
  };
}
