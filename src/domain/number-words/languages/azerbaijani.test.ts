import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['spells 60', '60', 'altmış'],
  ['spells 80', '80', 'səksən'],
  ['omits "bir" before a hundred and a thousand', '1100', 'min yüz'],
  ['names the denominator first', '0.03', 'sıfır tam yüzdə üç'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'az')).toBe(expected);
});

test.each([['nouns stay singular', '2.5', 'AZN', 'iki manat əlli qəpik']])(
  'in an amount, %s',
  (_name, value, currency, expected) => {
    expect(spellAmount(value, 'az', currency)).toBe(expected);
  },
);
