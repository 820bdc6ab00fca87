import { useTranslation } from 'react-i18next';

import { useDateTimeFormatters } from '../../common/formatting/useDateTimeFormatters';
import { convertTime } from '../../domain/zones/convertTime';
import { useDeviceZone } from './useDeviceZone';

/** Returns "Your time: 13:00", or undefined when the device's clock agrees with that of `zone`. */
export function useLocalTimeText(timestamp: number | null, zone: string): string | undefined {
  const { t } = useTranslation();
  const { formatClockTime, formatWallTime } = useDateTimeFormatters();
  const deviceZone = useDeviceZone();
  if (timestamp === null) {
    return undefined;
  }
  const { wallTime, minutesAhead, dayShift } = convertTime(timestamp, zone, deviceZone);
  if (minutesAhead === 0) {
    return undefined;
  }
  const time = dayShift === 0 ? formatClockTime(wallTime) : formatWallTime(wallTime);
  return t('reminders.localTime', { time });
}
