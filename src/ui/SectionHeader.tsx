import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** A text link at the end, such as "See all". */
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {action && (
        <Touchable label={action.label} onPress={action.onPress} hitSlop={14}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: 6,
    paddingHorizontal: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
});
