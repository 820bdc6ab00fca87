import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['joins every part with و', '1234', 'یک هزار و دویست و سی و چهار'],
  ['has a word for 10^12', '2000000000000', 'دو تریلیون'],
  ['names the hundredths', '0.03', 'صفر ممیز سه صدم'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'fa')).toBe(expected);
});

test.each([['nouns stay singular', '2.5', 'USD', 'دو دلار و پنجاه سنت']])(
  'in an amount, %s',
  (_name, value, currency, expected) => {
    expect(spellAmount(value, 'fa', currency)).toBe(expected);
  },
);
