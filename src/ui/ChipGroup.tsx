import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { Chip } from './Chip';
import type { Option } from './Option';
import { GUTTER, KEY_GAP } from './theme/metrics';

interface ChipGroupProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single-choice row of chips that scrolls from screen edge to screen edge. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = value === null ? undefined : chipCenters[value];

  useEffect(() => {
    if (selectedCenter !== undefined && viewportWidth > 0) {
      scrollView.current?.scrollTo({ x: selectedCenter - viewportWidth / 2 });
    }
  }, [selectedCenter, viewportWidth]);

  const storeChipCenter = (chipValue: Value, { x, width }: LayoutRectangle) =>
    setChipCenters((centers) => ({ ...centers, [chipValue]: x + width / 2 }));

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={(event) => storeChipCenter(option.value, event.nativeEvent.layout)}
          style={styles.cell}
        >
          <Chip
            text={option.label}
            label={option.spokenLabel}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER, gap: KEY_GAP },
  cell: { paddingVertical: 2 },
});
