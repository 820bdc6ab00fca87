import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { MoneyResultCard, type MoneyPart } from '../../common/money/MoneyResultCard';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { isLoss, type Pricing } from '../../domain/price/calculatePrice';
import { Text } from '../../ui/Text';
import { getBatchProfitLabel, listPercentRows } from './pricingRows';

interface PriceResultCardProps {
  pricing: Pricing | null;
  currency: string;
  prompt: string;
  result: ToolResult | null;
}

function ProfitFigures({ pricing, currency }: { pricing: Pricing; currency: string }) {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
  // A loss of less than a minor unit on each item shows only in the batch.
  const hasLoss = [pricing.unit, pricing.batch].some(isLoss);
  const figures = [
    {
      label: getBatchProfitLabel(pricing, t),
      value: context.formatMoney(pricing.batch.profit, currency),
    },
    ...listPercentRows(pricing, context),
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <Text
          key={label}
          variant="caption"
          color={hasLoss ? 'danger' : 'textMuted'}
          style={styles.figure}
        >
          {t('money.figure', { label, value })}
        </Text>
      ))}
    </View>
  );
}

export function PriceResultCard({ pricing, ...cardProps }: PriceResultCardProps): ReactElement {
  const { t } = useTranslation();
  const unit = pricing?.unit;
  const profitPart: MoneyPart =
    unit && isLoss(unit)
      ? { label: t('price.loss'), amount: unit.profit, color: 'danger' }
      : { label: t('price.profit'), amount: unit?.profit, color: 'accent' };
  return (
    <MoneyResultCard
      {...cardProps}
      headline={{ label: t('price.sellingPrice'), amount: unit?.net }}
      secondaryFigure={{ label: t('price.priceWithTax'), amount: unit?.gross }}
      parts={[
        { label: t('price.cost'), amount: unit?.cost, color: 'primary' },
        profitPart,
        { label: t('tax.tax'), amount: unit?.tax, color: 'control' },
      ]}
    >
      {pricing ? (
        <ProfitFigures pricing={pricing} currency={cardProps.currency} />
      ) : (
        <Text variant="caption"> </Text>
      )}
    </MoneyResultCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  figure: { maxWidth: '100%' },
});
