import type { SummaryContext } from '../../../common/history/ToolHistory';
import { createMoneyResult } from '../../../common/money/createMoneyResult';
import { MoneyResultCard } from '../../../common/money/MoneyResultCard';
import { NumberFieldRow } from '../../../common/number-input/NumberFieldRow';
import { CurrencyRow } from '../../../common/pickers/CurrencyRow';
import { calculateTax } from '../../../domain/tax/calculateTax';
import { TAX_MODES } from '../../../domain/tax/TaxInputs';
import { RowGroup } from '../../../ui/Card';
import { ExpandableSection } from '../../../ui/ExpandableSection';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { StepList } from '../../../ui/StepList';
import type { FinanceTab } from '../FinanceTab';
import { PresetFieldRow } from '../PresetFieldRow';
import { AMOUNT_ROLES, createTaxReport, listTaxSteps } from './createTaxReport';
import type { TaxForm } from './useTaxForm';

const COMMON_RATE_PERCENTS = ['5', '10', '15', '18', '19', '20', '21', '25'];

export function createTaxTab(form: TaxForm, context: SummaryContext): FinanceTab {
  const { t } = context;
  const { inputs, currency } = form;
  const { target } = AMOUNT_ROLES[form.mode];
  const breakdown = inputs && calculateTax(inputs);
  const result =
    inputs &&
    breakdown &&
    createMoneyResult(
      { tool: 'finance', inputs: { section: 'tax', ...inputs }, result: breakdown[target] },
      () => createTaxReport(inputs, breakdown, context),
      context,
    );
  const resultLabel = t(`tax.${target}Amount`);

  return {
    resultLabel,
    result,
    currency,
    onReset: form.clearAmounts,
    content: (
      <>
        <MoneyResultCard
          headline={{ label: resultLabel, amount: breakdown?.[target] }}
          secondaryFigure={
            target === 'net' ? { label: t('tax.gross'), amount: breakdown?.gross } : undefined
          }
          parts={[
            { label: t('tax.net'), amount: breakdown?.net, color: 'primary' },
            { label: t('tax.tax'), amount: breakdown?.tax, color: 'accent' },
          ]}
          currency={currency}
          prompt={form.isInvalid ? t('common.invalidField') : t('tax.prompt')}
          result={result}
        />
        <SegmentedControl
          options={TAX_MODES.map((mode) => ({ value: mode, label: t(`tax.modes.${mode}`) }))}
          value={form.mode}
          onChange={form.setMode}
        />
        <RowGroup>
          <NumberFieldRow label={t('tax.amount')} field={form.amount} suffix={currency} />
          <PresetFieldRow
            label={t('tax.rate')}
            field={form.ratePercent}
            suffix="%"
            presets={COMMON_RATE_PERCENTS.map((value) => ({
              value,
              label: context.formatPercent(value),
            }))}
          />
          <CurrencyRow
            label={t('common.currency')}
            currency={currency}
            onChange={form.setCurrency}
          />
        </RowGroup>
        {inputs && breakdown && (
          <ExpandableSection title={t('common.steps')} isInitiallyExpanded>
            <StepList steps={listTaxSteps(inputs, breakdown, context)} />
          </ExpandableSection>
        )}
      </>
    ),
  };
}
