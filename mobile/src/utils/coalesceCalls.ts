/**
 * Runs `task` one call at a time. Calls made during a run share one further run, because the
 * current one may have read its data before the change that caused them.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;

  function startRun(): Promise<void> {
    isRunWaiting = false;
    return task();
  }

  return () => {
    if (!isRunWaiting) lastRun = lastRun.then(startRun, startRun);
    isRunWaiting = true;
    return lastRun;
  };
}
