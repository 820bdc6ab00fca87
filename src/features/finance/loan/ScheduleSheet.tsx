import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduleRow } from '../../../domain/loan/createSchedule';
import { MONTHS_PER_YEAR, type LoanInputs } from '../../../domain/loan/LoanInputs';
import { RowGroupItem } from '../../../ui/Card';
import { Sheet } from '../../../ui/overlays/Sheet';
import { SectionHeader } from '../../../ui/SectionHeader';
import { CARD_GAP, GUTTER } from '../../../ui/theme/metrics';
import { PaymentRow } from './PaymentRow';

interface ScheduleSheetProps {
  inputs: LoanInputs;
  schedule: ScheduleRow[];
  onClose: () => void;
}

/** Lists every payment, grouped by year. Only the rows in view are rendered. */
export function ScheduleSheet({ inputs, schedule, onClose }: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation();

  const renderItem = ({ item: row }: { item: ScheduleRow }) => {
    const isFirst = row.month % MONTHS_PER_YEAR === 1;
    const isLast = row.month % MONTHS_PER_YEAR === 0 || row.month === schedule.length;
    const year = Math.ceil(row.month / MONTHS_PER_YEAR);
    return (
      <View style={[styles.item, isLast && styles.yearEnd]}>
        {isFirst && <SectionHeader title={t('loan.year', { year })} />}
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <PaymentRow row={row} inputs={inputs} />
        </RowGroupItem>
      </View>
    );
  };

  return (
    <Sheet title={t('loan.schedule')} onClose={onClose} isFullHeight>
      <FlashList
        data={schedule}
        renderItem={renderItem}
        keyExtractor={({ month }) => String(month)}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
  item: { gap: CARD_GAP },
  yearEnd: { paddingBottom: CARD_GAP },
});
