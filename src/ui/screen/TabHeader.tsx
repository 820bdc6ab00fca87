import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { GUTTER } from '../theme/metrics';

export function TabHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingStart: GUTTER + 4,
    paddingEnd: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
});
