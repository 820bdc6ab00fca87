import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { CARD_GAP } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface PendingRequestRowProps {
  label: string;
  onCancel: () => void;
}

export function PendingRequestRow({ label, onCancel }: PendingRequestRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <Card style={styles.row}>
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
      </View>
      <Chip text={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: CARD_GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: CARD_GAP,
  },
  status: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
  },
  label: { flexShrink: 1 },
});
