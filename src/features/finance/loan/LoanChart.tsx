import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../common/formatting/useFormatters';
import type { RepaymentPlan } from '../../../domain/loan/calculateLoan';
import type { LoanInputs } from '../../../domain/loan/LoanInputs';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { CARD_GAP, GUTTER, LEFT_TO_RIGHT, RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { AreaPlot } from './AreaPlot';
import { createChartData } from './createChartData';

const CHART_HEIGHT = 168;

/** Puts the outer grid lines at the middle of the first and last amount labels. */
const PLOT_MARGIN = 5;

/** Axis labels keep their size, so that each one stays on its grid line. */
function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="tab" color="textMuted" isTabular allowFontScaling={false}>
      {text}
    </Text>
  );
}

/** Plots the balance, and the interest or profit paid so far, against the month. */
export function LoanChart({
  inputs,
  plan,
}: {
  inputs: LoanInputs;
  plan: RepaymentPlan;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatNumber } = useFormatters();
  const { ticks, balancePoints, chargePoints } = createChartData(plan);
  const series = [
    {
      label: t('loan.balance'),
      lineColor: colors.primary,
      fillColor: colors.primary,
      points: balancePoints,
    },
    {
      label: t(`loan.${inputs.mode}.chargePaid`),
      lineColor: colors.orange,
      fillColor: colors.accent,
      points: chargePoints,
    },
  ];
  return (
    <Card
      accessible
      role="img"
      aria-label={t('loan.chart', { amount: formatMoney(plan.openingBalance, inputs.currency) })}
      style={styles.card}
    >
      <View style={styles.legend}>
        {series.map(({ label, lineColor }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: lineColor }]} />
            <Text variant="captionStrong" style={styles.legendLabel}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.chart, LEFT_TO_RIGHT]}>
        <View style={styles.amountAxis}>
          {ticks.map((tick) => (
            <AxisLabel key={tick} text={formatNumber(tick)} />
          ))}
        </View>
        <View style={styles.plotColumn}>
          <View style={styles.plot}>
            <AreaPlot series={series} gridLineCount={ticks.length} />
          </View>
          <View style={styles.monthAxis}>
            <AxisLabel text="0" />
            <AxisLabel text={t('loan.months')} />
            <AxisLabel text={String(plan.schedule.length)} />
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: CARD_GAP },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GUTTER },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 14, height: 4, borderRadius: RADII.pill },
  chart: { flexDirection: 'row', gap: 8 },
  amountAxis: { height: CHART_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plotColumn: { flex: 1 },
  plot: { height: CHART_HEIGHT - 2 * PLOT_MARGIN, marginVertical: PLOT_MARGIN },
  monthAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
