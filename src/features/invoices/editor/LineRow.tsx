import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../common/formatting/useFormatters';
import type { PrintedLine } from '../../../domain/invoice/toPrintedLine';
import type { RowAccessibilityProps } from '../../../ui/SwipeableRow';
import { AmountRow } from '../AmountRow';

interface LineRowProps extends RowAccessibilityProps {
  line: PrintedLine;
  currency: string;
  onPress?: () => void;
}

export function LineRow({ line, currency, ...rowProps }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMath, formatNumber, formatPercent, formatUnroundedMoney } = useFormatters();
  const { description, quantity, unitPrice, discountPercent, taxPercent, total } = line;
  const details = [
    formatMath(`${formatNumber(quantity)} × ${formatUnroundedMoney(unitPrice, currency)}`),
    discountPercent !== '0' &&
      t('invoices.discountRate', { percent: formatPercent(discountPercent) }),
    taxPercent !== '0' && t('invoices.taxRate', { percent: formatPercent(taxPercent) }),
  ];
  return (
    <AmountRow
      title={description || t('invoices.item')}
      subtitle={details.filter(Boolean).join(' · ')}
      amountText={formatUnroundedMoney(total, currency)}
      {...rowProps}
    />
  );
}
