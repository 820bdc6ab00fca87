import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import type { SummaryContext } from '../../common/history/ToolHistory';
import { MoneyResultCard, type MoneyPart } from '../../common/money/MoneyResultCard';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { isLoss, type Pricing } from '../../domain/price/calculatePrice';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { getBatchProfitLabel, listPercentRows } from './pricingRows';

interface PriceResultCardProps {
  pricing: Pricing | null;
  currency: string;
  prompt: string;
  result: ToolResult | null;
}

function formatProfitLine(pricing: Pricing, currency: string, context: SummaryContext): string {
  const { t, formatMoney } = context;
  const rows = [
    { label: getBatchProfitLabel(pricing, t), value: formatMoney(pricing.batch.profit, currency) },
    ...listPercentRows(pricing, context),
  ];
  return rows.map(({ label, value }) => t('money.figure', { label, value })).join(' · ');
}

export function PriceResultCard({ pricing, ...cardProps }: PriceResultCardProps): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
  const unit = pricing?.unit;
  // A loss of less than a minor unit on each item shows only in the batch.
  const hasLoss = pricing !== null && [pricing.unit, pricing.batch].some(isLoss);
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
      accessory={hasLoss && <Badge text={t('price.belowCost')} tone="danger" icon={TrendingDown} />}
    >
      <Text variant="caption" color={hasLoss ? 'danger' : 'textMuted'}>
        {pricing ? formatProfitLine(pricing, cardProps.currency, context) : ' '}
      </Text>
    </MoneyResultCard>
  );
}
