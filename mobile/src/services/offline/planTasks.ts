interface RunningTask {
  controller: AbortController;
  finished: Promise<void>;
}

/** Runs one task per plan at a time, so that two never write to the same directory. */
export function createPlanTasks(logError: (error: unknown) => void) {
  const taskByPlanId = new Map<string, RunningTask>();

  /** Aborts the current task of `planId`, and runs `task` once that has ended. */
  function replaceTask(planId: string, task: (signal: AbortSignal) => Promise<void>): void {
    const previousTask = taskByPlanId.get(planId);
    previousTask?.controller.abort();
    const controller = new AbortController();
    const finished = Promise.resolve(previousTask?.finished)
      .then(() => task(controller.signal))
      .catch(logError);
    taskByPlanId.set(planId, { controller, finished });
  }

  function abortTasks(): void {
    for (const { controller } of taskByPlanId.values()) controller.abort();
  }

  /** Also waits for the tasks that start in the meantime. */
  async function waitUntilIdle(): Promise<void> {
    const tasks = [...taskByPlanId.values()];
    await Promise.all(tasks.map(({ finished }) => finished));
    if ([...taskByPlanId.values()].some((task) => !tasks.includes(task))) await waitUntilIdle();
  }

  return { replaceTask, abortTasks, waitUntilIdle };
}
