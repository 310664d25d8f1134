import { useRef, useState } from 'react';

/** Returns `[run, isRunning]`. While an asynchronous `action` runs, `run` does nothing: a double tap acts once. */
export const useGuardedAction = (action) => {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const run = async () => {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [run, isRunning];
};
