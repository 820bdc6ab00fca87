import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has no hyphen up to 2000', '1999', 'ezerkilencszázkilencvenkilenc'],
  ['hyphenates the groups above 2000', '2001', 'kétezer-egy'],
  ['counts an inner thousand', '1001100', 'egymillió-egyezer-száz'],
  ['names the hundredths', '1.25', 'egy egész huszonöt század'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'hu')).toBe(expected);
});

test.each([['2 is "két" before a noun', '12', 'HUF', 'tizenkét forint']])(
  'in an amount, %s',
  (_name, value, currency, expected) => {
    expect(spellAmount(value, 'hu', currency)).toBe(expected);
  },
);
