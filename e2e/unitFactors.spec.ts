import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { Decimal } from '../src/domain/numbers/Decimal';
import { convertUnit } from '../src/domain/units/convertUnit';
import { listUnitIds, UNIT_CATEGORIES } from '../src/domain/units/units';
import { getGnuExpression } from './gnuUnitExpressions';

/** With this many digits no result is a rounding tie, which GNU units' floating point would miss. */
const VALUE = '7.31415926535897';

const TEMPERATURE_SCALES = {
  celsius: 'tempC',
  fahrenheit: 'tempF',
  kelvin: 'tempK',
  rankine: 'tempR',
};

function convertWithGnuUnits(fromUnitId, toUnitId) {
  const operands =
    fromUnitId in TEMPERATURE_SCALES
      ? [`${TEMPERATURE_SCALES[fromUnitId]}(${VALUE})`, TEMPERATURE_SCALES[toUnitId]]
      : [`${VALUE} (${getGnuExpression(fromUnitId)})`, getGnuExpression(toUnitId)];
  const output = execFileSync('units', ['--compact', '--one-line', '--digits', '15', ...operands], {
    encoding: 'utf8',
    env: { ...process.env, UNITS_ENGLISH: 'US' },
  });
  return new Decimal(output.replace('reciprocal conversion', '').trim());
}

for (const category of UNIT_CATEGORIES) {
  const unitIds = listUnitIds(category);
  for (const fromUnitId of unitIds) {
    const toUnitId = unitIds.find((unitId) => unitId !== fromUnitId);

    test(`${fromUnitId} to ${toUnitId} agrees with GNU units to ten digits`, () => {
      const expected = convertWithGnuUnits(fromUnitId, toUnitId).toExponential(9);

      const { value } = convertUnit(VALUE, fromUnitId, toUnitId);

      expect(new Decimal(value).toExponential(9)).toBe(expected);
    });
  }
}
