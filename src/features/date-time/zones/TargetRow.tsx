import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { convertTime } from '../../../domain/zones/convertTime';
import { getDayPeriod } from '../../../domain/zones/dayPeriods';
import { getMinuteOfDay } from '../../../domain/zones/WallTime';
import type { ZoneLocation } from '../../../domain/zones/ZoneLocation';
import { RowGroup } from '../../../ui/Card';
import { SwipeableRow } from '../../../ui/SwipeableRow';
import { Text } from '../../../ui/Text';
import { GUTTER, KEY_GAP } from '../../../ui/theme/metrics';
import { getMaxFontScale, TYPOGRAPHY } from '../../../ui/theme/typography';
import { Touchable } from '../../../ui/Touchable';
import { describeConversion } from './describeConversion';
import { HourStrip } from './HourStrip';
import type { ZonesForm } from './useZonesForm';

const NO_TIME = '--:--';

/** At a font scale of 1. With less room for the name, the time moves to its own line. */
const MIN_LOCATION_WIDTH = 110;

interface TargetRowProps {
  target: ZoneLocation;
  form: ZonesForm;
  hourTimestamps: number[];
  onPress: () => void;
  onDelete: () => void;
}

export function TargetRow({
  target,
  form: { inputs, timestamp },
  hourTimestamps,
  onPress,
  onDelete,
}: TargetRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const nameScale = Math.min(fontScale, getMaxFontScale(TYPOGRAPHY.bodyStrong.fontSize));
  const formatters = useDateTimeFormatters();
  const conversion =
    timestamp === null ? null : convertTime(timestamp, inputs.source.zone, target.zone);
  const name = formatters.formatLocation(target);
  const timeText = conversion ? formatters.formatClockTime(conversion.wallTime) : NO_TIME;
  const description = conversion ? describeConversion(conversion, formatters, t) : ' ';
  const periodName =
    timestamp === null ? undefined : t(`zones.periods.${getDayPeriod(timestamp, target.zone)}`);

  return (
    <RowGroup>
      <SwipeableRow
        actions={[{ label: t('common.delete'), icon: Trash, color: 'danger', onPress: onDelete }]}
      >
        {(accessibilityProps) => (
          <Touchable
            {...accessibilityProps}
            label={conversion ? `${name}, ${timeText}, ${description}` : name}
            accessibilityHint={periodName}
            onPress={onPress}
            style={styles.row}
          >
            <View style={styles.summary}>
              <View style={[styles.location, { minWidth: MIN_LOCATION_WIDTH * nameScale }]}>
                <Text variant="bodyStrong">{name}</Text>
                <Text variant="caption" color="textMuted">
                  {description}
                </Text>
              </View>
              <Text
                variant="title"
                color={conversion ? 'text' : 'textMuted'}
                isTabular
                style={styles.time}
              >
                {timeText}
              </Text>
            </View>
            <HourStrip
              hourTimestamps={hourTimestamps}
              zone={target.zone}
              minuteOfDay={getMinuteOfDay(inputs.wallTime)}
            />
          </Touchable>
        )}
      </SwipeableRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 10, gap: 4 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: KEY_GAP },
  location: { flex: 1 },
  time: { fontSize: 28, fontWeight: '600' },
});
