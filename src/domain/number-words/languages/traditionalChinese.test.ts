import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has 零 after 億', '200570000', '二億零五十七萬'],
  ['writes 10^12 as 萬億', '1000000000000', '一萬億'],
  ['uses traditional characters for the sign and point', '-1.5', '負一點五'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'zh-Hant')).toBe(expected);
});

test.each([['the Taiwan dollar is counted in 元', '10000.5', 'TWD', '一萬元五角']])(
  'in an amount, %s',
  (_name, value, currency, expected) => {
    expect(spellAmount(value, 'zh-Hant', currency)).toBe(expected);
  },
);
