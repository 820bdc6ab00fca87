import { createUnitLookup } from '../createUnitLookup';
import { parsePastedText } from './parsePastedText';

const { findUnitIds } = createUnitLookup(() => []);

test.each([
  ['a grouped number', ' 1.234,56\n', '1234.56', []],
  ['Arabic digits', '١٢٣٫٥', '123.5', []],
  ['an amount of money', '$1,250.75', '1250.75', []],
  ['a copied result with an exponent', '1.602176634E-19', '1.602176634E-19', []],
  ['a fraction', '3/8 in', '3÷8', ['inch']],
  ['a temperature', '−4 °C', '−4', ['celsius']],
  ['a unit that starts with e', '5eV', '5', ['electronvolt']],
  ['a unit that contains digits', '6,5 l/100km', '6.5', ['liter-per-100-kilometer']],
  ['a unit with two readings', '2 gal', '2', ['gallon', 'gallon-imperial']],
])('reads %s', (_name, text, expression, unitIds) => {
  expect(parsePastedText(text, 'dot', findUnitIds)).toMatchObject({
    input: { expression },
    unitIds,
  });
});

test.each([
  ['no text', ''],
  ['letters inside a number', '12abc34'],
  ['two decimal points', '1.2.3'],
  ['a mixed number', '1 1/2'],
  ['two quantities', '5 ft 3 in'],
  ['a long text', '1'.repeat(201)],
])('refuses %s', (_name, text) => {
  expect(parsePastedText(text, 'dot', findUnitIds)).toBeNull();
});
