import type { DecimalSeparator } from '../numbers/NumberFormat';
import { isAmbiguousGrouping } from '../numbers/parseNumberInput';
import type { NumberRuleErrorCode } from '../numbers/validateNumberInput';
import type { QueryError } from './QuickAnswer';

/** Delimits a number within a query. `parseNumberInput` decides whether it is valid. */
export const NUMBER_PATTERN = String.raw`-?(?:\d+(?:[.,'٫٬]\d+| \d{3}(?!\d))*|[.,٫]\d+)`;

/** Writes "1½" as "1 1/2". Not for an expression, where "2^½" would become "2^1/2". */
export function expandFractionCharacters(text: string): string {
  return text
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, '$1 ')
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => fraction.normalize('NFKC'))
    .replace(/[⁄／]/g, '/');
}

/** Returns the value of each number in `query` whose mark was read as grouping, as in "1,234". */
export function listAmbiguousValues(query: string, decimalSeparator: DecimalSeparator): string[] {
  return (query.match(/\d+(?:[.,]\d+)+/g) ?? [])
    .filter((numeral) => isAmbiguousGrouping(numeral, decimalSeparator))
    .map((numeral) => numeral.replace(/\D/g, ''));
}

/** Reports a number that exceeds a limit of `tool`. Text that is no number is not an error. */
export function listLimitErrors(
  tool: 'words' | 'percent',
  code: NumberRuleErrorCode,
  maxFractionDigits: number,
): QueryError[] {
  return code === 'tooLarge' || code === 'notInteger' || code === 'tooManyDecimals'
    ? [{ status: 'error', tool, code, maxFractionDigits }]
    : [];
}
