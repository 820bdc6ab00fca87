import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { RowGroup } from '../../../ui/Card';
import { FieldMessage } from '../../../ui/fields/FieldMessage';
import { OptionRow } from '../../../ui/overlays/OptionRow';
import { Sheet } from '../../../ui/overlays/Sheet';
import { GUTTER } from '../../../ui/theme/metrics';
import { ValueRow } from '../../../ui/ValueRow';
import { formatWeekend } from './formatWeekend';
import type { DifferenceForm } from './useDifferenceForm';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The weekend row, then the rows in `children`, then the note on holidays. */
export function BusinessDayOptions({
  form,
  children,
}: PropsWithChildren<{ form: DifferenceForm }>): ReactElement {
  const { t } = useTranslation();
  const formatters = useDateTimeFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { weekendDays } = form.values;

  function toggleWeekday(toggledDay: number) {
    const nextDays = ISO_WEEKDAYS.filter((weekday) =>
      weekday === toggledDay ? !weekendDays.includes(weekday) : weekendDays.includes(weekday),
    );
    if (nextDays.length < ISO_WEEKDAYS.length) {
      form.updateChoices({ weekendDays: nextDays });
    }
  }

  return (
    <>
      <RowGroup>
        <ValueRow
          label={t('dateDifference.weekend')}
          value={formatWeekend(weekendDays, formatters, t)}
          onPress={() => setIsSheetOpen(true)}
        />
        {children}
      </RowGroup>
      <FieldMessage hint={t('dateDifference.holidays')} style={styles.note} />
      {isSheetOpen && (
        <Sheet title={t('dateDifference.weekend')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {ISO_WEEKDAYS.map((weekday) => (
              <OptionRow
                key={weekday}
                role="checkbox"
                option={{
                  value: String(weekday),
                  label: formatters.formatWeekday(weekday, 'longWeekday'),
                }}
                isSelected={weekendDays.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </RowGroup>
          <FieldMessage hint={t('dateDifference.weekendHint')} style={styles.note} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -4, paddingHorizontal: GUTTER },
});
