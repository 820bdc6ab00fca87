import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { convertTime } from '../../../domain/zones/convertTime';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import type { ZonesForm } from './useZonesForm';

const MAX_ANNOUNCED_TARGET_COUNT = 3;

/** Announces the first targets' times. It is silent while they change with the clock. */
export function useTargetAnnouncement({ inputs, timestamp, isFollowingClock }: ZonesForm): void {
  const { formatClockTime, formatLocation } = useDateTimeFormatters();

  function describeTargets() {
    if (timestamp === null || isFollowingClock) {
      return undefined;
    }
    const descriptions = inputs.targets.slice(0, MAX_ANNOUNCED_TARGET_COUNT).map((target) => {
      const { wallTime } = convertTime(timestamp, inputs.source.zone, target.zone);
      return `${formatLocation(target)} ${formatClockTime(wallTime)}`;
    });
    return descriptions.join(', ');
  }

  useAnnouncement(describeTargets());
}
