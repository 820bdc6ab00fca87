import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has no numeral before one thousand', '1000', 'tuhat'],
  ['uses the partitive of scale words', '2200', 'kaksituhattakaksisataa'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'fi')).toBe(expected);
});

test.each([
  ['1 takes the nominative', '1.01', 'EUR', 'yksi euro ja yksi sentti'],
  ['other counts take the partitive', '21.02', 'EUR', 'kaksikymmentäyksi euroa ja kaksi senttiä'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'fi', currency)).toBe(expected);
});
