import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import type { Reminder } from '../../../domain/reminders/Reminder';
import { normalizeZone } from '../../../domain/zones/zoneRules';
import { IconTile } from '../../../ui/IconTile';
import { rowStyles } from '../../../ui/rowStyles';
import { SwipeableRow } from '../../../ui/SwipeableRow';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useLocalTimeText } from '../useLocalTimeText';

interface ReminderRowProps {
  reminder: Reminder;
  /** Says why no notification will arrive. */
  warning?: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function ReminderRow({
  reminder: { title, scheduledAt, zone },
  warning,
  onEdit,
  onDelete,
}: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const zonedText = useDateTimeFormatters().formatZonedTime(scheduledAt, { zone });
  const localText = useLocalTimeText(scheduledAt, normalizeZone(zone));

  return (
    <SwipeableRow
      actions={[
        { label: t('common.edit'), icon: Pencil, color: 'primary', onPress: onEdit },
        { label: t('common.delete'), icon: Trash, color: 'danger', onPress: onDelete },
      ]}
    >
      {(accessibilityProps) => (
        <Touchable
          {...accessibilityProps}
          label={[title, zonedText, localText, warning].filter(Boolean).join(', ')}
          onPress={onEdit}
          style={[rowStyles.row, styles.row]}
        >
          <IconTile hue={warning ? 'orange' : 'blue'} content={warning ? BellOff : Bell} />
          <View style={rowStyles.fill}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {zonedText}
            </Text>
            {localText !== undefined && (
              <Text variant="captionStrong" color="primary">
                {localText}
              </Text>
            )}
            {warning !== undefined && (
              <Text variant="captionStrong" color="orange">
                {warning}
              </Text>
            )}
          </View>
        </Touchable>
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});
