import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../common/formatting/useFormatters';
import type { MonthTotal } from '../../../domain/invoice/sumByMonth';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';

interface MonthHeaderProps {
  /** "2027-01" */
  month: string;
  monthTotals: MonthTotal[];
}

/** The month's name, and the sum of its issued invoices in each currency. */
export function MonthHeader({ month, monthTotals }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatIsoDate, formatUnroundedMoney } = useFormatters();
  const amounts = monthTotals
    .filter((monthTotal) => monthTotal.month === month)
    .map(({ total, currency }) => formatUnroundedMoney(total, currency));
  return (
    <View style={styles.header}>
      <SectionHeader
        title={formatIsoDate(`${month}-01`, 'monthYear')}
        trailing={
          amounts.length > 0 && (
            <Text variant="caption" color="textMuted" style={styles.total}>
              {t('invoices.issuedTotal', { amount: amounts.join(' · ') })}
            </Text>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 10 },
  total: { maxWidth: '100%' },
});
