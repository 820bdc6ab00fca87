import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedResult, type ResultSummary } from '../result/PinnedResult';
import { CARD_GAP, GUTTER } from '../theme/metrics';
import { useAnnouncement } from '../useAnnouncement';
import { useIsKeyboardVisible } from './keyboard';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';
import { StackHeader } from './StackHeader';

interface ToolScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** Sub-tabs, which stay fixed below the header. */
  tabs?: ReactNode;
  /** A new value mounts the content anew at its top, and leaves the header and `tabs` mounted. */
  contentKey?: string;
  /** The answer in one line: pinned while the keyboard is open, and announced when typing pauses. */
  resultSummary?: ResultSummary;
  /** Set it to false when the result card itself stays in view above the keyboard. */
  isResultPinned?: boolean;
  /** A `Button`, or a `ButtonRow`, fixed at the bottom. */
  footer?: ReactNode;
}

/** The frame of a pushed screen whose content is a scrolling column of cards. */
export function ToolScreen({
  title,
  headerActions,
  tabs,
  contentKey,
  resultSummary,
  isResultPinned = true,
  footer,
  children,
}: PropsWithChildren<ToolScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  useAnnouncement(
    resultSummary?.value ? `${resultSummary.label}, ${resultSummary.value}` : undefined,
  );
  return (
    <Screen>
      <StackHeader title={title} actions={headerActions} />
      {tabs && <View style={styles.tabs}>{tabs}</View>}
      {isKeyboardVisible && isResultPinned && resultSummary && <PinnedResult {...resultSummary} />}
      <ScreenScrollView key={contentKey} bottomInset={footer ? 0 : insets.bottom}>
        {children}
      </ScreenScrollView>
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
