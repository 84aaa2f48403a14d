/**
 * Runs `task` after the running task, if any, has settled. Calls made in the meantime share one
 * run, so every call must pass an equivalent task.
 */
export type SerialRunner = (task: () => Promise<void>) => Promise<void>;

export function createSerialRunner(): SerialRunner {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return task => {
    if (!isRunQueued) {
      isRunQueued = true;
      const startTask = (): Promise<void> => {
        isRunQueued = false;
        return task();
      };
      lastRun = lastRun.then(startTask, startTask);
    }
    return lastRun;
  };
}
