import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a stable identity that calls the latest `handler`, for a memoised child. */
export function useLatestCallback<Arguments extends unknown[]>(
  handler: (...handlerArguments: Arguments) => void,
): (...handlerArguments: Arguments) => void {
  const latestHandler = useRef(handler);
  useLayoutEffect(() => {
    latestHandler.current = handler;
  });
  return useCallback((...handlerArguments) => latestHandler.current(...handlerArguments), []);
}
