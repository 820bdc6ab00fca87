import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CARD_GAP, GUTTER } from '../theme/metrics';
import { KEYBOARD_TOOLBAR_HEIGHT } from './keyboard';

/** Leaves the message under a focused field visible. */
const FIELD_CLEARANCE = 48;

/** A column of cards that scrolls the focused field clear of the keyboard. */
export function ScreenScrollView({
  bottomInset = 0,
  children,
}: PropsWithChildren<{ bottomInset?: number }>): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_TOOLBAR_HEIGHT + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View style={[styles.content, { paddingBottom: GUTTER + bottomInset }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, gap: CARD_GAP },
});
