import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordingSession } from '../../../services/Microphone';
import { useTheme } from '../../../ui/theme/ThemeContext';

const SAMPLE_INTERVAL_MS = 70;
const BAR_COUNT = 36;
const BAR_WIDTH = 4;
const METER_HEIGHT = 32;

/** One bar for each recent loudness sample, the newest at the end. */
export function LevelMeter({ session }: { session: RecordingSession }): ReactElement {
  const { colors } = useTheme();
  const [levels, setLevels] = useState(() => new Array<number>(BAR_COUNT).fill(0));
  useEffect(() => {
    const interval = setInterval(() => {
      const level = session.getLevel();
      setLevels((previousLevels) => [...previousLevels.slice(1), level]);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [session]);
  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: level * METER_HEIGHT, backgroundColor: colors.primary }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
