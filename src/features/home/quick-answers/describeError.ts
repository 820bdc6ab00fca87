import type { TFunction } from 'i18next';

import type { QueryError } from '../../../domain/quick-answers/QuickAnswer';

export function describeError(error: QueryError, t: TFunction): string {
  switch (error.tool) {
    case 'calc':
      return t(`calculator.errors.${error.code}`);
    case 'fraction':
      return t(`fractions.errors.${error.code}`);
    case 'roman':
      return t('roman.errors.outOfRange');
    case 'unit':
      return error.code === 'incompatibleUnits'
        ? t('quickAnswers.errors.incompatibleUnits')
        : t(`units.errors.${error.code}`);
    case 'date':
      return error.code === 'gap' ? t('dateTime.gap') : t('quickAnswers.errors.missingLocation');
    case 'words':
    case 'percent':
      return error.code === 'tooManyDecimals'
        ? t('numberInput.errors.tooManyDecimals', { count: error.maxFractionDigits })
        : t(`numberInput.errors.${error.code}`);
  }
}
