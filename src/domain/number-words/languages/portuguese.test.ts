import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has "cem" for 100', '100', 'cem'],
  ['has "e" before a round hundred', '1100', 'mil e cem'],
  ['has no "e" before other hundreds', '1101', 'mil cento e um'],
  ['uses the short scale', '1000000000', 'um bilhão'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'pt')).toBe(expected);
});

test.each([
  ['the plural of "real" is "reais"', '2.01', 'BRL', 'dois reais e um centavo'],
  ['hundreds agree with a feminine noun', '202', 'GBP', 'duzentas e duas libras esterlinas'],
  ['whole millions take "de"', '2000000', 'BRL', 'dois milhões de reais'],
  ['a CLDR name starts in lower case', '2', 'SEK', 'duas coroas suecas'],
  ['a loanword with a feminine adjective is feminine', '2', 'NGN', 'duas nairas nigerianas'],
  ['a loanword with a masculine adjective is masculine', '2', 'ZMW', 'dois kwachas zambianos'],
  ['the plural of "rial" is "riais"', '2', 'IRR', 'dois riais iranianos'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'pt', currency)).toBe(expected);
});
