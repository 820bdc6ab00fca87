import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { MoneyResultCard } from '../../../common/money/MoneyResultCard';
import type { ToolResult } from '../../../common/result-actions/ToolResult';
import type { RepaymentPlan } from '../../../domain/loan/calculateLoan';
import { Text } from '../../../ui/Text';
import { CARD_GAP } from '../../../ui/theme/metrics';
import type { LoanForm } from './useLoanForm';

interface LoanResultCardProps {
  form: LoanForm;
  plan: RepaymentPlan | null;
  prompt: string;
  result: ToolResult | null;
}

function DetailLine({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={label} aria-valuetext={value} style={styles.line}>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {label}
      </Text>
      <Text variant="captionStrong" isTabular style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

export function LoanResultCard({ form, plan, ...cardProps }: LoanResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { mode, currency, inputs } = form;
  return (
    <MoneyResultCard
      {...cardProps}
      headline={{ label: t('loan.monthlyPayment'), amount: plan?.regularPayment }}
      parts={[
        { label: t(`loan.${mode}.principal`), amount: inputs?.principal, color: 'primary' },
        { label: t(`loan.${mode}.totalCharge`), amount: plan?.totalCharge, color: 'accent' },
      ]}
      currency={currency}
    >
      <View style={styles.details}>
        <DetailLine
          label={t('loan.totalPaid')}
          value={formatMoney(plan?.totalPaid ?? '0', currency)}
        />
        <DetailLine
          label={t('loan.lastPayment', { month: plan?.schedule.length ?? 0 })}
          value={formatMoney(plan?.lastPayment ?? '0', currency)}
        />
      </View>
    </MoneyResultCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: CARD_GAP,
  },
  text: { maxWidth: '100%' },
});
