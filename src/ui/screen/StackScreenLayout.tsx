import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, GUTTER } from '../theme/metrics';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

export interface StackScreenLayoutProps {
  title: string;
  headerActions?: ReactNode;
  /** Sub-tabs, which stay fixed below the header. */
  tabs?: ReactNode;
  /** A `Button`, or a `ButtonRow`, fixed at the bottom. */
  footer?: ReactNode;
}

/** The fixed parts of a pushed screen. `children` supply the scroll view or list between them. */
export function StackScreenLayout({
  title,
  headerActions,
  tabs,
  footer,
  children,
}: PropsWithChildren<StackScreenLayoutProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <StackHeader title={title} actions={headerActions} />
      {tabs && <View style={styles.tabs}>{tabs}</View>}
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}>
          {footer}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
