import { Decimal } from '../numbers/Decimal';
import { convertFromBaseUnit, convertToBaseUnit } from './baseUnitConversion';

describe.each([
  ['a length', '10', 'foot', '3.048', {}],
  ['a rotational speed', '1500', 'revolution-per-minute', '25', {}],
  ['a temperature', '212', 'fahrenheit', '373.15', {}],
  ['a temperature difference', '180', 'fahrenheit', '100', { isDifference: true }],
])('%s', (_name, value, unitId, baseValue, options) => {
  test('converts to the base unit', () => {
    expect(convertToBaseUnit(new Decimal(value), unitId, options).toFixed()).toBe(baseValue);
  });

  test('converts from the base unit', () => {
    expect(convertFromBaseUnit(new Decimal(baseValue), unitId, options).toFixed()).toBe(value);
  });
});
