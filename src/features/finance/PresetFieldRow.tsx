import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberFieldRow } from '../../common/number-input/NumberFieldRow';
import { ChipGroup } from '../../ui/ChipGroup';
import type { Option } from '../../ui/Option';
import { CARD_GAP, GUTTER } from '../../ui/theme/metrics';

interface PresetFieldRowProps extends ComponentProps<typeof NumberFieldRow> {
  /** Each value is an integer, which reads the same in every number format. */
  presets: Option<string>[];
}

/** A number row with chips below it that type a common value into it. */
export function PresetFieldRow({ presets, ...rowProps }: PresetFieldRowProps): ReactElement {
  const { value, setText } = rowProps.field;
  return (
    <View>
      <NumberFieldRow {...rowProps} />
      <View style={styles.presets}>
        <ChipGroup options={presets} value={value} onChange={setText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
});
