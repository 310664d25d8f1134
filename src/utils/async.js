/** Returns a function that runs each given task after the previous one has settled. */
export const createSerialQueue = () => {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
};

/** Wraps `task` so that runs never overlap, and all calls made during a run share one further run. */
export const coalesceCalls = (task) => {
  const runSerially = createSerialQueue();
  let waitingRun = null;
  return () => {
    waitingRun ??= runSerially(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
};

export const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));
