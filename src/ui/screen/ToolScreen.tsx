import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedResult, type ResultSummary } from '../result/PinnedResult';
import { useAnnouncement } from '../useAnnouncement';
import { useIsKeyboardVisible } from './keyboard';
import { ScreenScrollView } from './ScreenScrollView';
import { StackScreenLayout, type StackScreenLayoutProps } from './StackScreenLayout';

interface ToolScreenProps extends StackScreenLayoutProps {
  /** A new value mounts the content anew at its top, and leaves the header and `tabs` mounted. */
  contentKey?: string;
  /** The answer in one line: pinned while the keyboard is open, and announced when typing pauses. */
  resultSummary?: ResultSummary;
  /** Set it to false when the result card itself stays in view above the keyboard. */
  isResultPinned?: boolean;
}

/** A pushed screen whose content is a scrolling column of cards. */
export function ToolScreen({
  contentKey,
  resultSummary,
  isResultPinned = true,
  children,
  ...layoutProps
}: PropsWithChildren<ToolScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  useAnnouncement(
    resultSummary?.value ? `${resultSummary.label}, ${resultSummary.value}` : undefined,
  );
  return (
    <StackScreenLayout {...layoutProps}>
      {isKeyboardVisible && isResultPinned && resultSummary && <PinnedResult {...resultSummary} />}
      <ScreenScrollView key={contentKey} bottomInset={layoutProps.footer ? 0 : insets.bottom}>
        {children}
      </ScreenScrollView>
    </StackScreenLayout>
  );
}
