import { replaceUnit, selectLikeliestUnit } from './UnitPair';

const PAIR = { fromUnitId: 'gallon-imperial', toUnitId: 'liter' };

test('choosing the unit of the other side swaps the pair', () => {
  expect(replaceUnit(PAIR, 'fromUnitId', 'liter')).toEqual({
    fromUnitId: 'liter',
    toUnitId: 'gallon-imperial',
  });
});

test.each([
  ['the current unit', ['gallon', 'gallon-imperial'], 'gallon-imperial'],
  ['a unit of the current category', ['ounce', 'fluid-ounce'], 'fluid-ounce'],
  ['the best reading otherwise', ['gram', 'grain'], 'gram'],
  ['the current unit without a reading', [], 'gallon-imperial'],
])('the likeliest unit is %s', (_name, readings, expected) => {
  expect(selectLikeliestUnit(readings, PAIR)).toBe(expected);
});
