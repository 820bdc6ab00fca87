import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import type { PickerField } from '../../../common/pickers/PickerPrompt';
import type { WallTime } from '../../../domain/zones/WallTime';
import { FieldMessage } from '../../../ui/fields/FieldMessage';
import { rowStyles } from '../../../ui/rowStyles';
import { Text } from '../../../ui/Text';
import { GUTTER, KEY_GAP, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { PickerButton } from './PickerButton';

const CHIP_HIT_SLOP = 3;

interface PickerRowProps {
  label: string;
  errorMessage?: string;
}

/** A `RowGroup` row with a label at the start and chips at the end. */
export function PickerRow({
  label,
  errorMessage,
  children,
}: PropsWithChildren<PickerRowProps>): ReactElement {
  return (
    <View>
      <View style={[rowStyles.row, styles.row]}>
        <Text aria-hidden style={styles.label}>
          {label}
        </Text>
        <View style={styles.chips}>{children}</View>
      </View>
      <FieldMessage errorMessage={errorMessage} style={styles.message} />
    </View>
  );
}

function PickerChip({ valueText, ...field }: PickerField & { valueText: string }) {
  const { colors } = useTheme();
  return (
    <PickerButton
      {...field}
      valueText={valueText}
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, { backgroundColor: colors.primaryMuted }]}
    >
      <Text variant="bodyStrong" color="primary">
        {valueText}
      </Text>
    </PickerButton>
  );
}

export function DateChip(field: Omit<PickerField, 'mode'>): ReactElement {
  const { formatIsoDate } = useDateTimeFormatters();
  return <PickerChip {...field} mode="date" valueText={formatIsoDate(field.value, 'medium')} />;
}

interface WallTimeChipsProps {
  dateLabel: string;
  timeLabel: string;
  wallTime: WallTime;
  onChange: (wallTime: WallTime) => void;
}

export function WallTimeChips({
  dateLabel,
  timeLabel,
  wallTime,
  onChange,
}: WallTimeChipsProps): ReactElement {
  const { formatClockTime } = useDateTimeFormatters();
  return (
    <>
      <DateChip
        label={dateLabel}
        value={wallTime.date}
        onChange={(date) => onChange({ date, time: wallTime.time })}
      />
      <PickerChip
        mode="time"
        label={timeLabel}
        value={wallTime.time}
        valueText={formatClockTime(wallTime)}
        onChange={(time) => onChange({ date: wallTime.date, time })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: KEY_GAP },
  label: { flexGrow: 1, maxWidth: '100%' },
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 6,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * CHIP_HIT_SLOP,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    justifyContent: 'center',
  },
  message: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
