import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { MINUTES_PER_DAY } from '../../../domain/dates/timeUnits';
import { createWallTime, getMinuteOfDay, type WallTime } from '../../../domain/zones/WallTime';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';

const STEP_MINUTES = 15;
const MAX_MINUTE = MINUTES_PER_DAY - STEP_MINUTES;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeSliderProps {
  wallTime: WallTime;
  onChange: (wallTime: WallTime) => void;
}

/** A screen reader adjusts the wrapper, because the native slider speaks a percentage. */
export function TimeSlider({ wallTime, onChange }: TimeSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClockTime } = useDateTimeFormatters();
  const minuteOfDay = getMinuteOfDay(wallTime);

  const selectMinute = (minute: number) => {
    const steppedMinute = Math.round(minute / STEP_MINUTES) * STEP_MINUTES;
    onChange(createWallTime(wallTime.date, Math.min(Math.max(steppedMinute, 0), MAX_MINUTE)));
  };

  return (
    <View
      accessible
      // iOS does not make `role="slider"` adjustable.
      accessibilityRole="adjustable"
      aria-label={t('zones.slider')}
      aria-valuetext={formatClockTime(wallTime)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        selectMinute(minuteOfDay + (actionName === 'increment' ? STEP_MINUTES : -STEP_MINUTES))
      }
    >
      <Slider
        importantForAccessibility="no-hide-descendants"
        tapToSeek
        maximumValue={MAX_MINUTE}
        step={STEP_MINUTES}
        value={minuteOfDay}
        onValueChange={selectMinute}
        thumbSize={24}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.control}
        maximumTrackTintColor={colors.control}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
