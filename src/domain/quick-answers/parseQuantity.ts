import { evaluateExpression } from '../expression/evaluateExpression';
import { parsePastedExpression } from '../expression/parsePastedExpression';
import { Decimal } from '../numbers/Decimal';
import { convertUnitUnrounded } from '../units/convertUnit';
import type { QueryContext } from './QueryContext';
import { expandFractionCharacters, NUMBER_PATTERN } from './queryNumbers';

const MIXED_NUMBER = /^(\d+) (\d{1,2}\/\d+)/;
const VALUE_AND_UNITS = new RegExp(
  String.raw`^(\d+ \d{1,2}/\d+|${NUMBER_PATTERN}(?:/\d+|e[+-]?\d+)?) ?([^\d ].*)$`,
);

/** Groups: feet, inches, the inch mark and the remaining text. */
const FEET_AND_INCHES =
  /^(\d+) ?(?:['′]|ft|feet|foot) ?(\d{1,2}) ?(["”″]|''|in\b|inch\b|inches\b)?(\D*)$/i;
const SQUARE_OR_CUBIC_FEET = /ft[23]\b(?!")/i;

export interface Quantity {
  /** A decimal string. */
  value: string;
  /** What follows the number, such as "cup in ml". */
  unitsText: string;
}

/** Reads "5 ft 3 in" as 63 inches. */
function parseFeetAndInches(query: string, { vocabulary }: QueryContext): Quantity | null {
  const [, feet, inches = '', inchMark, remainder = ''] = FEET_AND_INCHES.exec(query) ?? [];
  const hasOtherUnit =
    inchMark === undefined && remainder !== '' && !vocabulary.conversion.atStart.test(remainder);
  if (feet === undefined || hasOtherUnit || SQUARE_OR_CUBIC_FEET.test(query)) {
    return null;
  }
  const conversion = convertUnitUnrounded(new Decimal(feet), 'foot', 'inch');
  const unitsText = `inch ${remainder.trim()}`.trim();
  return conversion.status === 'ok'
    ? { value: conversion.value.plus(inches).toFixed(), unitsText }
    : null;
}

/** Divides a query into the number, fraction or mixed number at its start and the rest. */
export function parseQuantity(query: string, context: QueryContext): Quantity | null {
  const { decimalSeparator, angleMode } = context;
  const length = parseFeetAndInches(query, context);
  if (length !== null) {
    return length;
  }
  const [, valueText, unitsText] = VALUE_AND_UNITS.exec(expandFractionCharacters(query)) ?? [];
  // The unit lookup ignores spaces, and would read the "m 2" of "1 m 2 cm" as square meters.
  if (valueText === undefined || unitsText === undefined || / [23]/.test(unitsText)) {
    return null;
  }
  const parsed = parsePastedExpression(valueText.replace(MIXED_NUMBER, '$1+$2'), decimalSeparator);
  const evaluation = parsed.status === 'ok' ? evaluateExpression(parsed.value, angleMode) : parsed;
  return evaluation.status === 'ok' ? { value: evaluation.value, unitsText } : null;
}
