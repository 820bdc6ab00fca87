import { useCallback, useEffect, useRef } from 'react';

interface AbortableTask {
  /** Aborts the previous task, and returns the signal of the new one. */
  startTask: () => AbortSignal;
  abortTask: () => void;
}

/** Tracks at most one asynchronous task, and aborts it on unmount. */
export function useAbortableTask(): AbortableTask {
  const controller = useRef<AbortController>(null);
  const abortTask = useCallback(() => controller.current?.abort(), []);
  useEffect(() => abortTask, [abortTask]);

  function startTask() {
    abortTask();
    controller.current = new AbortController();
    return controller.current.signal;
  }
  return { startTask, abortTask };
}
