import { useRef } from 'react';

import { useToast } from '../../ui/overlays/ToastContext';

type RunDeviceAction = (action: () => Promise<void>, failureMessage: string) => Promise<void>;

/** Returns `runDeviceAction`, which reports a failure in a toast and ignores a double tap. */
export function useDeviceAction(): RunDeviceAction {
  const showToast = useToast();
  const isRunning = useRef(false);
  return async (action, failureMessage) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await action();
    } catch {
      showToast({ message: failureMessage, isError: true });
    } finally {
      isRunning.current = false;
    }
  };
}
