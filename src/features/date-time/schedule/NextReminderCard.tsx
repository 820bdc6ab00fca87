import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { calculateDifference } from '../../../domain/date-difference/calculateDifference';
import type { Reminder } from '../../../domain/reminders/Reminder';
import { FittedText } from '../../../ui/FittedText';
import { ResultCard } from '../../../ui/result/ResultCard';
import { Text } from '../../../ui/Text';
import { useDeviceZone } from '../useDeviceZone';

export function NextReminderCard({
  reminder,
  now,
}: {
  reminder: Reminder;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useDateTimeFormatters();
  const difference = calculateDifference(now, reminder.scheduledAt, useDeviceZone());
  const duration = formatDuration(difference.dayCount, difference.remainingMinutes);
  return (
    <ResultCard label={t('reminders.next')}>
      <View>
        <FittedText>{duration}</FittedText>
        <Text color="accent">{reminder.title}</Text>
      </View>
    </ResultCard>
  );
}
