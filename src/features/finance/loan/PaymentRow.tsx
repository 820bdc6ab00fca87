import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../common/formatting/useFormatters';
import type { ScheduleRow } from '../../../domain/loan/createSchedule';
import type { LoanInputs } from '../../../domain/loan/LoanInputs';
import { rowStyles } from '../../../ui/rowStyles';
import { Text } from '../../../ui/Text';
import { RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';

/** One month of the schedule. It has lines, not columns, so that amounts of any length fit. */
export function PaymentRow({
  row,
  inputs,
}: {
  row: ScheduleRow;
  inputs: LoanInputs;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const { mode, currency } = inputs;
  const formatFigure = (label: string, amount: string) =>
    t('money.figure', { label, value: formatMoney(amount, currency) });
  const principalText = formatFigure(t(`loan.${mode}.repaidPart`), row.principal);
  const chargeText = formatFigure(t(`loan.${mode}.charge`), row.charge);
  const balanceText = formatFigure(t('loan.balance'), row.balance);
  const spokenTexts = [
    formatFigure(t('loan.payment'), row.payment),
    principalText,
    chargeText,
    balanceText,
  ];
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('money.figure', { label: t('loan.month'), value: row.month })}
      aria-valuetext={spokenTexts.join(', ')}
      style={[rowStyles.row, styles.row]}
    >
      <View style={[styles.month, { backgroundColor: colors.primaryMuted }]}>
        <Text variant="captionStrong" color="primary" isTabular>
          {row.month}
        </Text>
      </View>
      <View style={rowStyles.fill}>
        <View style={styles.line}>
          <Text variant="bodyStrong" isTabular style={styles.figure}>
            {formatMoney(row.payment, currency)}
          </Text>
          <Text variant="caption" isTabular style={styles.figure}>
            {balanceText}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="textMuted" isTabular style={styles.figure}>
            {principalText}
          </Text>
          <Text variant="caption" color="textMuted" isTabular style={styles.figure}>
            {chargeText}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingHorizontal: 12, gap: 10 },
  month: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 2,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  figure: { maxWidth: '100%' },
});
