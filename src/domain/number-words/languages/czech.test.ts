import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['has no numeral before one thousand', '1000', 'tisíc'],
  ['treats "tisíc" as masculine', '2000', 'dva tisíce'],
  ['counts one million with "jeden"', '1000000', 'jeden milión'],
  ['ends a compound in "jedna"', '21000000', 'dvacet jedna miliónů'],
  ['treats "miliarda" as feminine', '2000000000', 'dvě miliardy'],
  ['uses the genitive plural "miliard"', '5000000000', 'pět miliard'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'cs')).toBe(expected);
});

test.each([
  ['1 agrees with a masculine noun', '1', 'USD', 'jeden dolar'],
  ['1 agrees with a neuter noun', '1', 'EUR', 'jedno euro'],
  ['2 agrees with a feminine noun', '2', 'CZK', 'dvě koruny'],
  ['5 takes the genitive plural', '5.02', 'CZK', 'pět korun a dva haléře'],
  ['a compound does not agree', '22', 'CZK', 'dvacet dva korun'],
  ['thousands do not agree with the noun', '2000', 'CZK', 'dva tisíce korun'],
  ['a CLDR name agrees in gender', '2', 'SEK', 'dvě švédské koruny'],
  ['the plural of GEL is neuter', '2', 'GEL', 'dvě gruzínská lari'],
  ['the plural of KZT is neuter', '2', 'KZT', 'dvě kazašská tenge'],
  ['MAD is a dirham', '5', 'MAD', 'pět marockých dirhamů'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'cs', currency)).toBe(expected);
});
