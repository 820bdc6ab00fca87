import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { resolveWallTime } from '../../../domain/zones/resolveWallTime';
import { OCCURRENCES, type WallTime } from '../../../domain/zones/WallTime';
import { ChipGroup } from '../../../ui/ChipGroup';
import { Notice } from '../../../ui/Notice';

interface ClockChangeNoticeProps {
  wallTime: WallTime;
  zone: string;
  onChange: (wallTime: WallTime) => void;
}

/** Flags a time that `zone` skips or repeats, and offers the times that the user may mean. */
export function ClockChangeNotice({
  wallTime,
  zone,
  onChange,
}: ClockChangeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatClockTime, formatOffset, formatWallTime } = useDateTimeFormatters();
  const resolution = resolveWallTime(wallTime, zone);

  if (resolution.status === 'unique') {
    return null;
  }
  if (resolution.status === 'gap') {
    const { suggestion } = resolution;
    const time =
      suggestion.date === wallTime.date ? formatClockTime(suggestion) : formatWallTime(suggestion);
    return (
      <Notice
        icon={ClockAlert}
        title={t('dateTime.gap')}
        message={t('dateTime.gapHint', { time: formatClockTime(wallTime) })}
        action={{ label: t('dateTime.useTime', { time }), onPress: () => onChange(suggestion) }}
      />
    );
  }

  const options = OCCURRENCES.map((occurrence) => ({
    value: occurrence,
    label: t(`dateTime.occurrences.${occurrence}`, {
      offset: formatOffset(resolution.offsetsMs[occurrence]),
    }),
  }));
  return (
    <>
      <Notice
        icon={ClockAlert}
        title={t('dateTime.overlap', { time: formatClockTime(wallTime) })}
        message={t('dateTime.overlapHint')}
      />
      <ChipGroup
        options={options}
        value={wallTime.occurrence ?? null}
        onChange={(occurrence) => onChange({ ...wallTime, occurrence })}
      />
    </>
  );
}
