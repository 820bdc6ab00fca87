import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconSource } from './Icon';
import { IconButton } from './IconButton';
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
  onClose?: () => void;
}

/** An inline message that says what happened and offers the next step. */
export function Notice({ icon, title, message, action, onClose }: NoticeProps): ReactElement {
  const { t } = useTranslation();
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
      {onClose && (
        <IconButton icon={X} label={t('common.close')} onPress={onClose} style={styles.close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  content: { flex: 1, gap: 2 },
  close: { margin: -10 },
  action: { alignSelf: 'flex-start', marginTop: 6 },
});
