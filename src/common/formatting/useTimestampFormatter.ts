import { DateTime } from 'luxon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useDeviceLocale } from '../settings/DeviceLocaleContext';
import { useFormatters } from './useFormatters';

/** Returns `formatTimestamp`, which gives the time for today, then "Yesterday", then the date. */
export function useTimestampFormatter(): (timestamp: number) => string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timeZone } = useDeviceLocale();
  const { formatDate, formatTime } = useFormatters();

  const todayStart = DateTime.fromMillis(clock.getTimestamp(), { zone: timeZone })
    .startOf('day')
    .toMillis();

  return useMemo(() => {
    const today = DateTime.fromMillis(todayStart, { zone: timeZone });
    const tomorrowStart = today.plus({ days: 1 }).toMillis();
    const yesterdayStart = today.minus({ days: 1 }).toMillis();
    const yearStart = today.startOf('year').toMillis();
    return (timestamp) => {
      if (timestamp >= tomorrowStart) {
        return formatDate(timestamp, 'medium');
      }
      if (timestamp >= todayStart) {
        return formatTime(timestamp);
      }
      if (timestamp >= yesterdayStart) {
        return t('common.yesterday');
      }
      return formatDate(timestamp, timestamp >= yearStart ? 'dayMonth' : 'medium');
    };
  }, [formatDate, formatTime, t, timeZone, todayStart]);
}
