import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { Chip } from '../../../ui/Chip';
import { FittedText } from '../../../ui/FittedText';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { KEY_GAP, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { ResultThemeProvider, useTheme } from '../../../ui/theme/ThemeContext';
import { Touchable } from '../../../ui/Touchable';
import { LocationPicker } from '../fields/LocationPicker';
import { PickerButton } from '../fields/PickerButton';
import { useLocalTimeText } from '../useLocalTimeText';
import { TimeSlider } from './TimeSlider';
import type { ZonesForm } from './useZonesForm';

/** The dark card that holds the date, time and zone to convert from. */
export function SourceCard({ form }: { form: ZonesForm }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClockTime, formatIsoDate, formatLocation } = useDateTimeFormatters();
  const [isZonePickerOpen, setIsZonePickerOpen] = useState(false);
  const { source, wallTime } = form.inputs;
  const dateText = formatIsoDate(wallTime.date, 'full');
  const timeText = formatClockTime(wallTime);
  const localTimeText = useLocalTimeText(form.timestamp, source.zone);

  return (
    <ResultThemeProvider>
      <View style={[styles.card, { backgroundColor: colors.result }]}>
        <View style={styles.line}>
          <PickerButton
            mode="date"
            label={t('dateTime.date')}
            value={wallTime.date}
            valueText={dateText}
            onChange={(date) => form.setWallTime({ date, time: wallTime.time })}
            style={[styles.textButton, styles.date]}
          >
            <Text variant="caption" color="textMuted" style={styles.dateText}>
              {dateText}
            </Text>
            <Icon source={ChevronDown} color="textMuted" size={14} />
          </PickerButton>
          {!form.isFollowingClock && (
            <Touchable
              label={t('zones.now')}
              onPress={() => form.setWallTime(null)}
              style={styles.textButton}
            >
              <Icon source={RotateCcw} color="accent" size={14} />
              <Text variant="captionStrong" color="accent">
                {t('zones.now')}
              </Text>
            </Touchable>
          )}
        </View>
        <View style={[styles.line, styles.timeLine]}>
          <PickerButton
            mode="time"
            label={t('dateTime.time')}
            value={wallTime.time}
            valueText={timeText}
            onChange={(time) => form.setWallTime({ date: wallTime.date, time })}
            style={styles.time}
          >
            <FittedText>{timeText}</FittedText>
          </PickerButton>
          <View style={styles.zone}>
            <Chip
              text={formatLocation(source)}
              label={`${t('dateTime.zone')}, ${formatLocation(source)}`}
              endIcon={ChevronDown}
              onPress={() => setIsZonePickerOpen(true)}
            />
          </View>
        </View>
        <TimeSlider wallTime={wallTime} onChange={form.setWallTime} />
        {localTimeText !== undefined && (
          <Text variant="captionStrong" color="accent" style={styles.localTime}>
            {localTimeText}
          </Text>
        )}
      </View>
      {isZonePickerOpen && (
        <LocationPicker
          title={t('dateTime.zone')}
          selectedLocations={[source]}
          onSelect={form.setSource}
          onClose={() => setIsZonePickerOpen(false)}
        />
      )}
    </ResultThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingVertical: 6, borderRadius: RADII.result },
  line: { flexDirection: 'row', alignItems: 'center', gap: KEY_GAP },
  textButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  date: { flex: 1, paddingVertical: 10 },
  dateText: { flexShrink: 1 },
  timeLine: { marginTop: -6, flexWrap: 'wrap' },
  time: { flex: 1, minWidth: 130, minHeight: 50, justifyContent: 'center' },
  zone: { maxWidth: '100%' },
  localTime: { paddingBottom: 12 },
});
