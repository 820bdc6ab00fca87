import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['omits "bir" before a thousand and a hundred', '1100', 'bin yüz'],
  ['counts one million with "bir"', '1000000', 'bir milyon'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'tr')).toBe(expected);
});

test.each([['nouns stay singular', '2.5', 'TRY', 'iki Türk lirası elli kuruş']])(
  'in an amount, %s',
  (_name, value, currency, expected) => {
    expect(spellAmount(value, 'tr', currency)).toBe(expected);
  },
);
