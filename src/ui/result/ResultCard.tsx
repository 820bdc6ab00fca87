import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../Text';
import { RADII } from '../theme/metrics';
import { ResultThemeProvider, useTheme } from '../theme/ThemeContext';

interface ResultCardProps {
  label: string;
  /** A badge or button at the end of the label line. */
  accessory?: ReactNode;
  /** Says what input is missing. While it is set, `children` are hidden but keep their size. */
  prompt?: string;
  /** The result actions. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The dark card that holds a tool's answer. */
export function ResultCard({
  label,
  accessory,
  prompt,
  footer,
  style,
  children,
}: PropsWithChildren<ResultCardProps>): ReactElement {
  const { colors } = useTheme();
  const hasPrompt = prompt !== undefined;
  return (
    <ResultThemeProvider>
      <View style={[styles.card, { backgroundColor: colors.result }, style]}>
        <View style={styles.labelLine}>
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
          {accessory}
        </View>
        <View style={styles.layers}>
          <View aria-hidden={hasPrompt} style={[styles.body, hasPrompt && styles.hiddenBody]}>
            {children}
          </View>
          {hasPrompt && (
            <View style={styles.prompt}>
              <Text variant="header" color="textMuted" style={styles.promptText}>
                {prompt}
              </Text>
            </View>
          )}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ResultThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingVertical: 18, borderRadius: RADII.result, gap: 4 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  // The prompt overlaps the body through a negative margin, so the taller one sets the height.
  layers: { flexDirection: 'row' },
  body: { width: '100%', gap: 10 },
  hiddenBody: { opacity: 0, pointerEvents: 'none' },
  prompt: { width: '100%', marginStart: '-100%', justifyContent: 'center' },
  promptText: { fontWeight: '500' },
  footer: { marginTop: 10 },
});
