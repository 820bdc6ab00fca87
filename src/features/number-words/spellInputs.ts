import type { NumberWordsInputs } from '../../common/history/tools/numberWordsHistory';
import { spellAmount } from '../../domain/number-words/spellAmount';
import { spellNumber } from '../../domain/number-words/spellNumber';

export function spellInputs({ value, language, currency, style }: NumberWordsInputs): string {
  return currency === null
    ? spellNumber(value, language, { style })
    : spellAmount(value, language, currency, { style });
}
