import { hasInvalidField } from '../../common/number-input/hasInvalidField';
import { useNumberField, type NumberField } from '../../common/number-input/useNumberField';
import type { FractionParts } from '../../domain/fractions/FractionProblem';
import { normalizeDigits } from '../../domain/numbers/normalizeDigits';

const PART_RULES = { allowsNegative: true, maxFractionDigits: 0 };

export type OperandFields = Record<keyof FractionParts, NumberField>;

export function useOperandFields(initialParts: FractionParts = {}): OperandFields {
  return {
    whole: useNumberField(initialParts.whole, PART_RULES),
    numerator: useNumberField(initialParts.numerator, PART_RULES),
    denominator: useNumberField(initialParts.denominator, PART_RULES),
  };
}

/** An integer field accepts "5.0", which `BigInt` does not. */
function readInteger({ value }: NumberField): string | undefined {
  return value?.split('.')[0];
}

/** Returns no parts while a field is invalid, so that the operand counts as incomplete. */
export function readParts(fields: OperandFields): FractionParts {
  if (hasInvalidField(Object.values(fields))) {
    return {};
  }
  const whole = readInteger(fields.whole);
  const numerator = readInteger(fields.numerator);
  const denominator = readInteger(fields.denominator);
  // "−" and "−0" have no negative value, but they stand before the fraction and so negate it.
  const hasBareMinus = (whole ?? '0') === '0' && /^ *-/.test(normalizeDigits(fields.whole.text));
  return {
    whole,
    numerator: hasBareMinus && numerator !== undefined ? String(-BigInt(numerator)) : numerator,
    denominator,
  };
}
