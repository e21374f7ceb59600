import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores `task` while another is running, so that a double tap acts once. */
  runTask(task: () => Promise<unknown>): void;
}

export function useExclusiveTask(onError: (error: unknown) => void): ExclusiveTask {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runTask(task: () => Promise<unknown>): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    task()
      .catch(onError)
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, runTask };
}
