import { Decimal } from '../numbers/Decimal';
import { convertToMixedUnits } from './convertToMixedUnits';

test.each([
  ['feet and inches', '180', 'centimeter', 'foot', '5 foot 10.87 inch'],
  ['pounds and ounces', '3.5', 'kilogram', 'pound', '7 pound 11.46 ounce'],
  ['stones and pounds', '160', 'pound', 'stone', '11 stone 6 pound'],
  ['a remainder that rounds up to a whole foot', '71.999', 'inch', 'foot', '6 foot 0 inch'],
  ['a negative value', '-30', 'inch', 'foot', '-2 foot 6 inch'],
  ['less than one foot', '10', 'centimeter', 'foot', undefined],
  ['a unit without a pair', '10', 'mile', 'meter', undefined],
])('handles %s', (_name, value, fromUnitId, toUnitId, expected) => {
  const quantities = convertToMixedUnits(new Decimal(value), fromUnitId, toUnitId);

  expect(quantities?.flatMap(Object.values).join(' ')).toBe(expected);
});
