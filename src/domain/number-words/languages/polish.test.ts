import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['uses the genitive plural after 21', '21000', 'dwadzieścia jeden tysięcy'],
  ['uses the nominative plural after 22', '22000', 'dwadzieścia dwa tysiące'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'pl')).toBe(expected);
});

test.each([
  ['1 takes the singular', '1.01', 'PLN', 'jeden złoty jeden grosz'],
  ['12 takes the genitive plural', '12', 'PLN', 'dwanaście złotych'],
  ['22 takes the nominative plural', '22', 'PLN', 'dwadzieścia dwa złote'],
  ['1 agrees with a neuter noun', '1', 'EUR', 'jedno euro'],
  [
    'a feminine numeral stays nominative after a milliard',
    '1000000002',
    'SEK',
    'miliard dwie korony szwedzkie',
  ],
  ['the plural of SVC is corrected', '5', 'SVC', 'pięć colonów salwadorskich'],
  ['the gender of PAB is corrected', '1', 'PAB', 'jedna balboa panamska'],
  ['the gender of WST is corrected', '1', 'WST', 'jedna tala samoańska'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'pl', currency)).toBe(expected);
});
