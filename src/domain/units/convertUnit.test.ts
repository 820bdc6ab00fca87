import fc from 'fast-check';

import { Decimal } from '../numbers/Decimal';
import { convertUnit, convertUnitUnrounded } from './convertUnit';
import { listUnitIds, UNIT_CATEGORIES } from './units';

test.each([
  ['1', 'bar', '14.50377377', 'pound-force-per-square-inch'],
  ['1', 'gallon', '128', 'fluid-ounce'],
  ['1', 'gallon-imperial', '4.54609', 'liter'],
  ['-4', 'celsius', '24.8', 'fahrenheit'],
  ['32', 'fahrenheit', '0', 'celsius'],
  ['-459.67', 'fahrenheit', '0', 'kelvin'],
  ['1e-100', 'celsius', '1e-100', 'celsius'],
  ['1', 'year', '365.25', 'day'],
  ['90', 'degree', '100', 'gradian'],
  ['180', 'degree', '3.141592654', 'radian'],
  ['5', 'liter-per-100-kilometer', '20', 'kilometer-per-liter'],
  ['20', 'kilometer-per-liter', '5', 'liter-per-100-kilometer'],
  ['5', 'liter-per-100-kilometer', '0.05', 'liter-per-kilometer'],
  ['0', 'mile-per-gallon', '0', 'kilometer-per-liter'],
  ['8', 'kanal', '1', 'acre'],
  ['-0', 'meter', '0', 'foot'],
  ['1', 'light-year', '9.460730473e+15', 'meter'],
  ['1', 'electronvolt', '1.602176634e-19', 'joule'],
])('%s %s is %s %s', (value, fromUnitId, expected, toUnitId) => {
  expect(convertUnit(value, fromUnitId, toUnitId)).toEqual({ status: 'ok', value: expected });
});

test('rounds an exact tie away from zero although both factors contain π', () => {
  expect(convertUnit('60.00000003', 'arc-minute', 'degree').value).toBe('1.000000001');
});

test('does not round a value just below a tie twice', () => {
  expect(convertUnit('1.0000000004999999999999999', 'meter', 'meter').value).toBe('1');
});

test.each([
  ['-274', 'celsius', 'kelvin', 'belowAbsoluteZero'],
  ['-0.001', 'kelvin', 'celsius', 'belowAbsoluteZero'],
  ['0', 'mile-per-gallon', 'liter-per-100-kilometer', 'reciprocalOfZero'],
  ['0', 'liter-per-100-kilometer', 'mile-per-gallon', 'reciprocalOfZero'],
])('refuses %s %s to %s with %s', (value, fromUnitId, toUnitId, code) => {
  expect(convertUnit(value, fromUnitId, toUnitId)).toEqual({ status: 'error', code });
});

test('throws for an unknown unit', () => {
  expect(() => convertUnit('1', 'meter', 'cubit')).toThrow('Unknown unitId "cubit"');
});

test('throws for units of different categories', () => {
  expect(() => convertUnit('1', 'meter', 'gram')).toThrow('differ in category');
});

const positiveValues = fc
  .tuple(fc.bigInt(1n, 9_999_999_999n), fc.integer({ min: -6, max: 20 }))
  .map(([digits, exponent]) => new Decimal(`${digits}e${exponent}`));

function convertThereAndBack(value, fromUnitId, toUnitId) {
  const converted = convertUnitUnrounded(value, fromUnitId, toUnitId).value;
  return convertUnit(converted.toString(), toUnitId, fromUnitId).value;
}

test.each(UNIT_CATEGORIES)('every pair of %s units round-trips to ten digits', (category) => {
  const unitIds = listUnitIds(category);
  const pairs = unitIds.flatMap((fromUnitId) => unitIds.map((toUnitId) => [fromUnitId, toUnitId]));

  fc.assert(
    fc.property(positiveValues, (value) => {
      expect(pairs.filter((pair) => !value.equals(convertThereAndBack(value, ...pair)))).toEqual(
        [],
      );
    }),
    { numRuns: 5 },
  );
});
