import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { CurrencyRow } from '../../../common/pickers/CurrencyRow';
import { GRAMS_PER_UNIT } from '../../../domain/zakat/metalQuantities';
import { NISAB_RULES, WEIGHT_UNITS } from '../../../domain/zakat/ZakatInputs';
import { RowGroup } from '../../../ui/Card';
import { ChoiceRow } from '../../../ui/overlays/ChoiceRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import type { ZakatForm } from './useZakatForm';
import { getNisabRuleLabel } from './zakatLabels';

export function ZakatOptions({ form }: { form: ZakatForm }): ReactElement {
  const { t } = useTranslation();
  const { formatMath, formatNumber } = useFormatters();
  const { nisabRule, weightUnit, priceUnit, currency } = form.inputs;
  const nisabOptions = NISAB_RULES.map((rule) => ({
    value: rule,
    label: getNisabRuleLabel(rule, t),
  }));
  const unitOptions = WEIGHT_UNITS.map((unit) => ({
    value: unit,
    label: t(`zakat.units.${unit}`),
    caption: unit === 'gram' ? undefined : formatMath(`${formatNumber(GRAMS_PER_UNIT[unit])} g`),
  }));
  return (
    <>
      <SectionHeader title={t('zakat.options')} />
      <RowGroup>
        <ChoiceRow
          label={t('zakat.nisabRule')}
          options={nisabOptions}
          value={nisabRule}
          onChange={form.setNisabRule}
        />
        <ChoiceRow
          label={t('zakat.weightUnit')}
          options={unitOptions}
          value={weightUnit}
          onChange={form.setWeightUnit}
        />
        <ChoiceRow
          label={t('zakat.priceUnit')}
          options={unitOptions}
          value={priceUnit}
          onChange={form.setPriceUnit}
        />
        <CurrencyRow label={t('common.currency')} currency={currency} onChange={form.setCurrency} />
      </RowGroup>
    </>
  );
}
