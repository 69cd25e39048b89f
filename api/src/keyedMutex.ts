/** Returns a function that runs tasks with the same key one at a time, in call order. */
export function createKeyedMutex() {
  const lastTasks = new Map<string, Promise<void>>();

  return async function runExclusive(key: string, task: () => Promise<void>): Promise<void> {
    const previousTask = lastTasks.get(key) ?? Promise.resolve();
    const currentTask = previousTask.then(task, task);
    lastTasks.set(key, currentTask);
    try {
      await currentTask;
    } finally {
      if (lastTasks.get(key) === currentTask) lastTasks.delete(key);
    }
  };
}
