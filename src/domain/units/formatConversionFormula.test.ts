import fc from 'fast-check';

import { evaluateExpression } from '../expression/evaluateExpression';
import { Decimal } from '../numbers/Decimal';
import { convertUnitUnrounded } from './convertUnit';
import { formatConversionFormula } from './formatConversionFormula';
import { listUnitIds, UNIT_CATEGORIES } from './units';

test.each([
  ['foot', 'meter', '72 × 0.3048'],
  ['meter', 'foot', '72 ÷ 0.3048'],
  ['fahrenheit', 'celsius', '(72 − 32) ÷ 1.8'],
  ['celsius', 'fahrenheit', '72 × 1.8 + 32'],
  ['kelvin', 'celsius', '72 − 273.15'],
  ['kilometer-per-liter', 'liter-per-100-kilometer', '100 ÷ 72'],
])('%s to %s is %s', (fromUnitId, toUnitId, expected) => {
  expect(formatConversionFormula('72', { fromUnitId, toUnitId }, 'dot')).toBe(expected);
});

const unitPairs = fc.constantFrom(...UNIT_CATEGORIES).chain((category) => {
  const unitIds = fc.constantFrom(...listUnitIds(category));
  return fc.record({ fromUnitId: unitIds, toUnitId: unitIds });
});

test('the formula as shown evaluates to the converted value', () => {
  fc.assert(
    fc.property(unitPairs, (pair) => {
      const expected = convertUnitUnrounded(
        new Decimal('72.5'),
        pair.fromUnitId,
        pair.toUnitId,
      ).value;

      const { value } = evaluateExpression(formatConversionFormula('72.5', pair, 'dot'), 'deg');

      expect(expected.dividedBy(value).toNumber()).toBeCloseTo(1, 12);
    }),
  );
});
