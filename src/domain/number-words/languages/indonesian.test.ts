import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['uses "se-" for a single thousand, hundred and ten', '1111', 'seribu seratus sebelas'],
  ['counts one million with "satu"', '1000000', 'satu juta'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'id')).toBe(expected);
});

test.each([
  ['nouns stay singular', '2.5', 'IDR', 'dua rupiah lima puluh sen'],
  ['a CLDR name starts in lower case', '2', 'THB', 'dua baht Thailand'],
  ['the spelling of SVC is corrected', '5', 'SVC', 'lima colon El Salvador'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'id', currency)).toBe(expected);
});
