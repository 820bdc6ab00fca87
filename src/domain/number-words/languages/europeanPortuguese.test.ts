import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['spells the teens with "deza"', '16', 'dezasseis'],
  ['calls 10^9 a thousand millions', '1000000000', 'mil milhões'],
  ['names the millions once', '2500000000', 'dois mil e quinhentos milhões'],
  ['calls 10^12 a billion', '1000000000000', 'um bilião'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'pt-PT')).toBe(expected);
});

test.each([
  ['the euro has cêntimos', '1.19', 'EUR', 'um euro e dezanove cêntimos'],
  ['a CLDR name is Portugal’s', '2', 'CAD', 'dois dólares canadianos'],
  ['the plural of AED is corrected', '5', 'AED', 'cinco dirhams dos Emirados'],
  ['the plural of BMD is corrected', '5', 'BMD', 'cinco dólares bermudenses'],
  ['the plural of BZD is corrected', '5', 'BZD', 'cinco dólares belizenses'],
  ['the plural of CRC is corrected', '5', 'CRC', 'cinco colons costa-riquenhos'],
  ['the plural of KRW is corrected', '5', 'KRW', 'cinco wons sul-coreanos'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'pt-PT', currency)).toBe(expected);
});
