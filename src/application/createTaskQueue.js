import pLimit from 'p-limit';

/** Runs asynchronous tasks one at a time, in the order of arrival. */
export function createTaskQueue() {
  const runTask = pLimit(1);
  let waitingTask = null;

  /**
   * Like runTask, but calls share one run until it starts. A call never joins
   * a run in progress, which may have read its input already.
   */
  function runCoalescedTask(task) {
    waitingTask ??= runTask(() => {
      waitingTask = null;
      return task();
    });
    return waitingTask;
  }

  return { runTask, runCoalescedTask };
}
