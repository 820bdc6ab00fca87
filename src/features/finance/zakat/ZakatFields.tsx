import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { NumberFieldRow } from '../../../common/number-input/NumberFieldRow';
import type { ZakatAssessment, ZakatErrorCode } from '../../../domain/zakat/calculateZakat';
import { listHeldMetals, PURE_KARATS } from '../../../domain/zakat/metalQuantities';
import { METALS, type Metal } from '../../../domain/zakat/ZakatInputs';
import { RowGroup } from '../../../ui/Card';
import { SectionHeader } from '../../../ui/SectionHeader';
import type { ZakatForm } from './useZakatForm';
import { getWeightSymbol } from './zakatLabels';

interface ZakatFieldsProps {
  form: ZakatForm;
  assessment: ZakatAssessment | null;
  errorCode: ZakatErrorCode | undefined;
}

type MetalRowProps = ZakatFieldsProps & { metal: Metal };

function PriceRow({ metal, form, assessment, errorCode }: MetalRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const field = form.prices[metal];
  const { enteredAt } = field;
  return (
    <NumberFieldRow
      label={t(`zakat.prices.${metal}`)}
      field={field}
      suffix={field.isEmpty && assessment ? undefined : form.inputs.currency}
      placeholder={assessment ? t('common.optional') : '0'}
      errorMessage={
        errorCode === `${metal}PriceMissing` ? t(`zakat.errors.${errorCode}`) : undefined
      }
      hint={
        enteredAt === undefined
          ? undefined
          : t('zakat.enteredOn', { date: formatDate(enteredAt, 'medium') })
      }
    />
  );
}

function WeightRow({ metal, form, assessment, errorCode }: MetalRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency, weightUnit } = form.inputs;

  // The price rows may have scrolled out of view, so the request for a price is repeated here.
  function getHint() {
    if (errorCode === `${metal}PriceMissing`) {
      return t(`zakat.errors.${errorCode}`);
    }
    const amount = assessment?.metalValues[metal];
    return amount && t('zakat.metalValue', { amount: formatMoney(amount, currency) });
  }

  return (
    <NumberFieldRow
      label={t(`zakat.metals.${metal}`)}
      field={form.amounts[`${metal}Weight`]}
      suffix={getWeightSymbol(weightUnit, t)}
      hint={listHeldMetals(form.inputs).includes(metal) ? getHint() : undefined}
    />
  );
}

export function ZakatFields(props: ZakatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { amounts, goldKarats, inputs } = props.form;
  const { currency } = inputs;
  return (
    <>
      <SectionHeader title={t(`zakat.pricePer.${inputs.priceUnit}`)} />
      <RowGroup>
        {METALS.map((metal) => (
          <PriceRow key={metal} metal={metal} {...props} />
        ))}
      </RowGroup>
      <SectionHeader title={t('zakat.assets')} />
      <RowGroup>
        <NumberFieldRow label={t('zakat.cash')} field={amounts.cash} suffix={currency} />
        <WeightRow metal="gold" {...props} />
        <NumberFieldRow
          label={t('zakat.goldPurity')}
          field={goldKarats}
          suffix={t('zakat.karats')}
          placeholder={PURE_KARATS}
          hint={inputs.goldKarats === PURE_KARATS ? undefined : t('zakat.purityHint')}
          errorMessage={
            props.errorCode === 'karatsOutOfRange' ? t('zakat.errors.karatsOutOfRange') : undefined
          }
        />
        <WeightRow metal="silver" {...props} />
        <NumberFieldRow
          label={t('zakat.tradeGoods')}
          field={amounts.tradeGoods}
          suffix={currency}
        />
        <NumberFieldRow
          label={t('zakat.receivables')}
          field={amounts.receivables}
          suffix={currency}
        />
      </RowGroup>
      <SectionHeader title={t('zakat.liabilities')} />
      <RowGroup>
        <NumberFieldRow label={t('zakat.debts')} field={amounts.debts} suffix={currency} />
      </RowGroup>
    </>
  );
}
