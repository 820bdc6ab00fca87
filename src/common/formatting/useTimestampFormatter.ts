import { DateTime } from 'luxon';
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

  const todayStart = DateTime.fromMillis(clock.getTimestamp(), { zone: timeZone }).startOf('day');
  const tomorrowStart = todayStart.plus({ days: 1 });
  const yesterdayStart = todayStart.minus({ days: 1 });
  const yearStart = todayStart.startOf('year');

  return (timestamp) => {
    if (timestamp >= tomorrowStart.toMillis()) {
      return formatDate(timestamp, 'medium');
    }
    if (timestamp >= todayStart.toMillis()) {
      return formatTime(timestamp);
    }
    if (timestamp >= yesterdayStart.toMillis()) {
      return t('common.yesterday');
    }
    return formatDate(timestamp, timestamp >= yearStart.toMillis() ? 'dayMonth' : 'medium');
  };
}
