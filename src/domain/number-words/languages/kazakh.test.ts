import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['counts a single million and thousand', '1001000', 'бір миллион бір мың'],
  ['names the denominator first', '1.5', 'бір бүтін оннан бес'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'kk')).toBe(expected);
});

test.each([['nouns stay singular', '2.5', 'KZT', 'екі теңге елу тиын']])(
  'in an amount, %s',
  (_name, value, currency, expected) => {
    expect(spellAmount(value, 'kk', currency)).toBe(expected);
  },
);
