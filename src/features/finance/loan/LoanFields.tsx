import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberFieldRow } from '../../../common/number-input/NumberFieldRow';
import { CurrencyRow } from '../../../common/pickers/CurrencyRow';
import { LOAN_MODES, MONTHS_PER_YEAR } from '../../../domain/loan/LoanInputs';
import { RowGroup } from '../../../ui/Card';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { PresetFieldRow } from '../PresetFieldRow';
import type { LoanForm } from './useLoanForm';

const COMMON_YEAR_COUNTS = [1, 2, 3, 5, 10, 15, 20, 25, 30];

interface LoanFieldsProps {
  form: LoanForm;
  termErrorMessage: string | undefined;
}

export function LoanFields({ form, termErrorMessage }: LoanFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { mode, currency, fields } = form;
  const termPresets = COMMON_YEAR_COUNTS.map((count) => ({
    value: String(count * MONTHS_PER_YEAR),
    label: t('loan.yearCount', { count }),
  }));
  return (
    <>
      <SegmentedControl
        options={LOAN_MODES.map((value) => ({ value, label: t(`loan.${value}.mode`) }))}
        value={mode}
        onChange={form.setMode}
      />
      <RowGroup>
        <NumberFieldRow
          label={t(`loan.${mode}.amount`)}
          field={fields.principal}
          suffix={currency}
        />
        {mode === 'interest' ? (
          <NumberFieldRow
            label={t('loan.annualRate')}
            field={fields.annualRatePercent}
            suffix="%"
          />
        ) : (
          <NumberFieldRow label={t('loan.agreedProfit')} field={fields.profit} suffix={currency} />
        )}
        <PresetFieldRow
          label={t('loan.months')}
          field={fields.monthCount}
          errorMessage={termErrorMessage}
          presets={termPresets}
        />
        <CurrencyRow label={t('common.currency')} currency={currency} onChange={form.setCurrency} />
      </RowGroup>
    </>
  );
}
