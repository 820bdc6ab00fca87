import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberFieldRow } from '../../common/number-input/NumberFieldRow';
import { CurrencyRow } from '../../common/pickers/CurrencyRow';
import type { PriceErrorCode } from '../../domain/price/calculatePrice';
import { PRICE_MODES } from '../../domain/price/PriceInputs';
import { RowGroup } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DEFAULT_QUANTITY, type PriceForm } from './usePriceForm';

interface PriceFieldsProps {
  form: PriceForm;
  errorCode: PriceErrorCode | undefined;
}

export function PriceFields({ form, errorCode }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields } = form;
  const { mode, currency } = form.inputs;
  const errorMessage = errorCode && t(`price.errors.${errorCode}`);
  const isQuantityError = errorCode === 'quantityTooLow';
  return (
    <>
      <SegmentedControl
        options={PRICE_MODES.map((value) => ({ value, label: t(`price.modes.${value}`) }))}
        value={mode}
        onChange={form.setMode}
      />
      <RowGroup>
        <NumberFieldRow label={t('price.unitCost')} field={fields.unitCost} suffix={currency} />
        <NumberFieldRow
          label={t('price.extraCosts')}
          field={fields.extraCosts}
          suffix={currency}
          hint={t('price.extraCostsHint')}
        />
        <NumberFieldRow
          label={t('price.quantity')}
          field={fields.quantity}
          placeholder={DEFAULT_QUANTITY}
          errorMessage={isQuantityError ? errorMessage : undefined}
        />
        <NumberFieldRow
          label={t(`price.modes.${mode}`)}
          field={fields.profitPercent}
          suffix="%"
          errorMessage={isQuantityError ? undefined : errorMessage}
        />
        <NumberFieldRow label={t('tax.rate')} field={fields.taxPercent} suffix="%" />
        <CurrencyRow label={t('common.currency')} currency={currency} onChange={form.setCurrency} />
      </RowGroup>
    </>
  );
}
