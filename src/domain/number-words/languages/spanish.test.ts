import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has "cien" for 100', '100', 'cien'],
  ['has "ciento" above 100', '101', 'ciento uno'],
  ['shortens 21 before a scale word', '21000', 'veintiún mil'],
  ['uses the long scale', '1000000000', 'mil millones'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'es')).toBe(expected);
});

test.each([
  ['21 is shortened before a masculine noun', '21', 'EUR', 'veintiún euros'],
  ['21 agrees with a feminine noun', '21', 'GBP', 'veintiuna libras esterlinas'],
  ['thousands agree with a feminine noun', '200000', 'GBP', 'doscientas mil libras esterlinas'],
  ['millions stay masculine', '200000000', 'GBP', 'doscientos millones de libras esterlinas'],
  ['whole millions take "de"', '1000000', 'MXN', 'un millón de pesos'],
  [
    'other millions take no "de"',
    '1000100.5',
    'MXN',
    'un millón cien pesos con cincuenta centavos',
  ],
  ['the plural of MRU is corrected', '5', 'MRU', 'cinco uguiyas mauritanas'],
  ['the plural of ZWG is corrected', '5', 'ZWG', 'cinco oros zimbabuenses'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'es', currency)).toBe(expected);
});
