import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_DAY } from '../../../domain/dates/timeUnits';
import { DAY_PERIODS, getDayPeriod } from '../../../domain/zones/dayPeriods';
import { Text } from '../../../ui/Text';
import { DARK_COLORS } from '../../../ui/theme/colors';
import { CARD_GAP } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';

interface HourCellsProps {
  /** The 24 hours of the source's day, so that the strips of all rows line up. */
  hourTimestamps: number[];
  zone: string;
}

/** Memoised, so that the slider moves only the marker. */
const HourCells = memo(function HourCells({ hourTimestamps, zone }: HourCellsProps) {
  return hourTimestamps.map((timestamp, hour) => (
    <View key={hour} style={[styles.cell, periodStyles[getDayPeriod(timestamp, zone)]]} />
  ));
});

/** The working, waking and night hours of `zone`, with a marker at the source's `minuteOfDay`. */
export function HourStrip({
  minuteOfDay,
  ...cellProps
}: HourCellsProps & { minuteOfDay: number }): ReactElement {
  const { colors } = useTheme();
  const start = `${(100 * minuteOfDay) / MINUTES_PER_DAY}%` as const;
  return (
    <View style={styles.strip}>
      <HourCells {...cellProps} />
      <View style={[styles.marker, { start, backgroundColor: colors.text }]} />
    </View>
  );
}

export function HourStripLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {DAY_PERIODS.map((period) => (
        <View key={period} style={styles.legendItem}>
          <View style={[styles.swatch, periodStyles[period]]} />
          <Text variant="caption" color="textMuted">
            {t(`zones.periods.${period}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The same in both themes. */
const periodStyles = StyleSheet.create({
  working: { backgroundColor: '#43B783' },
  waking: { backgroundColor: DARK_COLORS.accent, opacity: 0.55 },
  night: { backgroundColor: DARK_COLORS.textMuted, opacity: 0.32 },
});

const styles = StyleSheet.create({
  strip: { height: 20, marginHorizontal: -1, flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, height: 12, marginHorizontal: 1, borderRadius: 3 },
  marker: { position: 'absolute', width: 3, height: 20, marginStart: -1.5, borderRadius: 2 },
  legend: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CARD_GAP,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
