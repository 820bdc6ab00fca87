import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';

interface EmptyStateProps {
  icon?: IconSource;
  /** A drawing, shown in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** Fills an empty or failed screen with what happened and the next step. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.circle, { backgroundColor: colors.primaryMuted }]}>
          <Icon source={icon} color="primary" size={36} />
        </View>
      )}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: 32,
    paddingVertical: 24,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  circle: {
    width: 88,
    height: 88,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { marginTop: 8 },
  button: { marginTop: 12, minWidth: 200 },
});
