import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { MINUTES_PER_DAY } from '../../../domain/dates/timeUnits';
import { createWallTime, getMinuteOfDay, type WallTime } from '../../../domain/zones/WallTime';
import { MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';

const STEP_MINUTES = 15;
const MAX_MINUTE = MINUTES_PER_DAY - STEP_MINUTES;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 24;

/** A drag moves the thumb after this horizontal distance, so a vertical one still scrolls. */
const DRAG_THRESHOLD = 3;

interface TimeSliderProps {
  wallTime: WallTime;
  onChange: (wallTime: WallTime) => void;
}

/**
 * Mirrors with the hour strips. A native slider is not used, because React Native does not pass
 * the app's layout direction on to the one on iOS.
 */
export function TimeSlider({ wallTime, onChange }: TimeSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isRightToLeft } = useTheme();
  const { formatClockTime } = useDateTimeFormatters();
  const [width, setWidth] = useState(0);
  const minuteOfDay = getMinuteOfDay(wallTime);
  const thumbStart = `${(100 * minuteOfDay) / MINUTES_PER_DAY}%` as const;

  function selectMinute(minute: number) {
    const steppedMinute = Math.round(minute / STEP_MINUTES) * STEP_MINUTES;
    const nextMinute = Math.min(Math.max(steppedMinute, 0), MAX_MINUTE);
    if (nextMinute !== minuteOfDay) {
      onChange(createWallTime(wallTime.date, nextMinute));
    }
  }

  function selectPosition({ x }: { x: number }) {
    const startOffset = isRightToLeft ? width - x : x;
    selectMinute((MINUTES_PER_DAY * (startOffset - THUMB_SIZE / 2)) / (width - THUMB_SIZE));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).onStart(selectPosition),
  );

  return (
    <GestureDetector gesture={gesture}>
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
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: colors.control }]}>
          <View style={styles.thumbRange}>
            <View style={[styles.thumb, { start: thumbStart, backgroundColor: colors.accent }]} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: RADII.pill },
  thumbRange: { flex: 1, marginHorizontal: THUMB_SIZE / 2, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginStart: -THUMB_SIZE / 2,
    borderRadius: RADII.pill,
  },
});
