import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { createMoneyResult } from '../../common/money/createMoneyResult';
import { MoneyToolScreen } from '../../common/money/MoneyToolScreen';
import type { StackScreenProps } from '../../common/routes/routes';
import { calculatePrice } from '../../domain/price/calculatePrice';
import { RowGroup } from '../../ui/Card';
import { ExpandableSection } from '../../ui/ExpandableSection';
import { SectionHeader } from '../../ui/SectionHeader';
import { StepList } from '../../ui/StepList';
import { ValueRow } from '../../ui/ValueRow';
import { AddToInvoiceButton } from './AddToInvoiceButton';
import { createPriceReport } from './createPriceReport';
import { listPriceSteps } from './listPriceSteps';
import { PriceFields } from './PriceFields';
import { PriceResultCard } from './PriceResultCard';
import { listBatchRows } from './pricingRows';
import { DEFAULT_QUANTITY, usePriceForm } from './usePriceForm';

export function PriceScreen({ route }: StackScreenProps<'price'>): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
  const form = usePriceForm(route.params?.inputs ?? {});
  const { inputs } = form;
  const { mode, quantity, taxPercent, currency } = inputs;
  const outcome = calculatePrice(inputs);
  const errorCode = outcome.status === 'error' ? outcome.code : undefined;
  const isInvalid = form.isInvalid || errorCode !== undefined;
  const pricing = outcome.status === 'ok' && form.isComplete && !isInvalid ? outcome.value : null;
  const result =
    pricing &&
    createMoneyResult(
      { tool: 'price', inputs, result: pricing.unit.net },
      () => createPriceReport(inputs, pricing, context),
      context,
    );
  const item = pricing && { quantity, unitPrice: pricing.unit.net, taxPercent, currency };

  return (
    <MoneyToolScreen
      title={t('tools.price')}
      footer={<AddToInvoiceButton item={item} />}
      resultLabel={t('price.sellingPrice')}
      result={result}
      currency={currency}
      onReset={form.clearAmounts}
    >
      <PriceResultCard
        pricing={pricing}
        currency={currency}
        prompt={isInvalid ? t('common.invalidField') : t(`price.prompts.${mode}`)}
        result={result}
      />
      <PriceFields form={form} errorCode={errorCode} />
      {pricing && quantity !== DEFAULT_QUANTITY && (
        <>
          <SectionHeader title={t('price.batch')} />
          <RowGroup>
            {listBatchRows(pricing, currency, context).map((row) => (
              <ValueRow key={row.label} {...row} />
            ))}
          </RowGroup>
        </>
      )}
      {pricing && (
        <ExpandableSection title={t('common.steps')}>
          <StepList steps={listPriceSteps(inputs, pricing, context)} />
        </ExpandableSection>
      )}
    </MoneyToolScreen>
  );
}
