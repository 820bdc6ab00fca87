import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['writes one 零 for several zeros', '1001', '一千零一'],
  ['writes an inner ten as 一十', '110', '一百一十'],
  ['has 零 after 亿', '200570000', '二亿零五十七万'],
  ['writes 一十 before an inner 万', '100100000', '一亿零一十万'],
  ['writes 10^12 as 万亿', '1000000000000', '一万亿'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'zh-Hans')).toBe(expected);
});

test.each([
  ['the yuan has 角 and 分', '12.34', 'CNY', '十二元三角四分'],
  ['零 marks a missing 角', '1.05', 'CNY', '一元零五分'],
  ['an amount below one yuan omits 元', '0.05', 'CNY', '五分'],
  ['a lone 2 is 两', '2', 'USD', '两美元'],
  ['another currency counts its cents', '1.56', 'USD', '一美元五十六美分'],
  ['another yuan is named first', '100', 'HKD', '港币一百元'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'zh-Hans', currency)).toBe(expected);
});
