import { parsePastedExpression } from '../../expression/parsePastedExpression';
import { normalizeDigits } from '../../numbers/normalizeDigits';
import type { DecimalSeparator } from '../../numbers/NumberFormat';
import { isAmbiguousGrouping, parseNumberInput } from '../../numbers/parseNumberInput';
import type { UnitId } from '../units';
import { createKeypadInput, exceedsInputLimits, type KeypadInput } from './KeypadInput';

interface PastedQuantity {
  input: KeypadInput;
  /** The readings of the unit that follows the number, best first. Empty without a unit. */
  unitIds: UnitId[];
  /** The number or the unit has more than one reading. */
  isAmbiguous: boolean;
}

const MAX_TEXT_LENGTH = 200;
const VALUE_AND_UNIT = /^([\d\s.,'٫٬+*/×÷-]*\d(?:[eE][+-]?\d+)?)(\D.*)$/;
const KEYPAD_EXPRESSION = /^−?\.?\d[\d.]*(E-?\d+)?([+−×÷]−?[\d.]+(E-?\d+)?)*$/;

function parseValue(text: string, decimalSeparator: DecimalSeparator): KeypadInput | null {
  const number = parseNumberInput(text, decimalSeparator);
  if (number.status === 'ok') {
    return createKeypadInput(number.value);
  }
  const arithmetic = parsePastedExpression(text, decimalSeparator);
  if (arithmetic.status === 'error') {
    return null;
  }
  const expression = arithmetic.value.replace(/E\+/g, 'E');
  const isValid = KEYPAD_EXPRESSION.test(expression) && !exceedsInputLimits(expression);
  return isValid ? { expression, isSelected: true } : null;
}

/** Reads a number or simple arithmetic, optionally followed by a unit. Returns null for other text. */
export function parsePastedText(
  text: string,
  decimalSeparator: DecimalSeparator,
  findUnitIds: (text: string) => UnitId[],
): PastedQuantity | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const [, leadingText = '', unitText] = VALUE_AND_UNIT.exec(normalizeDigits(text).trim()) ?? [];
  const unitIds = unitText === undefined ? [] : findUnitIds(unitText);
  const valueText = unitIds.length > 0 ? leadingText : text;
  const input = parseValue(valueText, decimalSeparator);
  const isAmbiguous = unitIds.length > 1 || isAmbiguousGrouping(valueText, decimalSeparator);
  return input && { input, unitIds, isAmbiguous };
}
