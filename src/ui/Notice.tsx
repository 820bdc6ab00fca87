import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { CARD_GAP } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconSource;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message that says what happened and offers the next step. */
export function Notice({ icon, title, message, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Card style={[styles.notice, { backgroundColor: colors.accentMuted }]}>
      <Icon source={icon} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        )}
        {action && (
          <Touchable
            label={action.label}
            onPress={action.onPress}
            hitSlop={14}
            style={styles.action}
          >
            <Text variant="label" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: 6 },
});
