import { useEffect, useState } from 'react';

import { useLifecycleListener } from '../../common/lifecycle/useLifecycleListener';
import { MINUTE_MS } from '../../domain/dates/timeUnits';
import { useServices } from '../../services/ServicesContext';

/** Returns the timestamp at which the current minute began, and renders again when it changes. */
export function useCurrentMinute(): number {
  const { clock } = useServices();
  const [timestamp, setTimestamp] = useState(clock.getTimestamp);

  // Each new `timestamp` schedules the next update.
  useEffect(() => {
    const timeout = setTimeout(
      () => setTimestamp(clock.getTimestamp()),
      MINUTE_MS - (timestamp % MINUTE_MS),
    );
    return () => clearTimeout(timeout);
  }, [clock, timestamp]);
  // Timers do not run in the background.
  useLifecycleListener('foreground', () => setTimestamp(clock.getTimestamp()));

  return timestamp - (timestamp % MINUTE_MS);
}
