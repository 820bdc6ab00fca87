import type { TFunction } from 'i18next';

import type { SummaryContext } from '../../../common/history/ToolHistory';
import { ZAKAT_PERCENT, type ZakatAssessment } from '../../../domain/zakat/calculateZakat';
import type { WeightUnit, ZakatInputs } from '../../../domain/zakat/ZakatInputs';

export function getWeightSymbol(unit: WeightUnit, t: TFunction): string {
  return { gram: 'g', tola: t('zakat.tolaSymbol'), troyOunce: 'oz t' }[unit];
}

export function getNisabRuleLabel(nisabRule: ZakatInputs['nisabRule'], t: TFunction): string {
  return nisabRule === 'lower' ? t('zakat.lowerThreshold') : t(`zakat.metals.${nisabRule}`);
}

export function getNisabStatusLabel({ isNisabMet }: ZakatAssessment, t: TFunction): string {
  return isNisabMet ? t('zakat.nisabMet') : t('zakat.nisabNotMet');
}

/** Returns the reminder that the assets are assumed to have been held for a lunar year. */
export function getHoldingPeriodNote(
  { isNisabMet, netAssets }: ZakatAssessment,
  currency: string,
  { t, formatMoney, formatPercent }: SummaryContext,
): string {
  if (!isNisabMet) {
    return t('zakat.notMetNote');
  }
  return t('zakat.metNote', {
    percent: formatPercent(ZAKAT_PERCENT),
    amount: formatMoney(netAssets, currency),
  });
}
