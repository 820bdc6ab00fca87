import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../../domain/dates/timeUnits';
import { useServices } from '../../services/ServicesContext';

/** Returns the timestamp at which the current minute began, and renders again when it changes. */
export function useCurrentMinute(): number {
  const { appLifecycle, clock } = useServices();
  const [timestamp, setTimestamp] = useState(clock.getTimestamp);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleUpdate() {
      clearTimeout(timeout);
      timeout = setTimeout(updateTimestamp, MINUTE_MS - (clock.getTimestamp() % MINUTE_MS));
    }
    function updateTimestamp() {
      setTimestamp(clock.getTimestamp());
      scheduleUpdate();
    }

    scheduleUpdate();
    // Timers do not run in the background.
    const removeListener = appLifecycle.addListener(updateTimestamp);
    return () => {
      clearTimeout(timeout);
      removeListener();
    };
  }, [appLifecycle, clock]);

  return timestamp - (timestamp % MINUTE_MS);
}
