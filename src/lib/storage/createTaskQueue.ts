type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A rejection affects one task only. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/**
 * Returns a function that runs `task` after its current run. The calls that arrive during one run
 * share the next one, so each caller gets a run that started after its call.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    }));
}
