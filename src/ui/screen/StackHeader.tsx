import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { BackButton } from './BackButton';

/** The header of a pushed screen: Back, the title and icon buttons. */
export function StackHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <Text role="heading" variant="header" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: 4 },
});
