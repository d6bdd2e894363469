/**
 * Returns `run(task)`, which never runs two tasks at once. Calls made during a
 * run share one follow-up run, because the current one may have read its input
 * before they were made.
 */
export function createSharedRun() {
  let lastRun = Promise.resolve();
  let queuedRun = null;

  return function run(task) {
    const startTask = () => {
      queuedRun = null;
      return task();
    };
    if (!queuedRun) {
      queuedRun = lastRun.then(startTask, startTask);
      lastRun = queuedRun;
    }
    return queuedRun;
  };
}
