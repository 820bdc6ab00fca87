import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['contracts 14', '14', 'paisprezece'],
  ['contracts 16', '16', 'șaisprezece'],
  ['contracts 60', '60', 'șaizeci'],
  ['counts a single scale word with the article', '1001100', 'un milion o mie o sută'],
  ['has a feminine 12', '12000', 'douăsprezece mii'],
  ['has "de" before a scale word from 20', '20000', 'douăzeci de mii'],
  ['calls 10^12 a trillion', '2000000000000', 'două trilioane'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'ro')).toBe(expected);
});

test.each([
  ['1 is "un" before a masculine noun', '1', 'RON', 'un leu'],
  ['1 is "o" before a feminine noun', '1', 'GBP', 'o liră sterlină'],
  ['19 takes no "de"', '19', 'RON', 'nouăsprezece lei'],
  ['20 takes "de"', '20', 'RON', 'douăzeci de lei'],
  ['100 takes "de"', '100', 'RON', 'o sută de lei'],
  ['101 takes no "de"', '101', 'RON', 'o sută unu lei'],
  ['the plural of TMT is corrected', '5', 'TMT', 'cinci manați turkmeni'],
  ['the plural of ZMW is corrected', '2', 'ZMW', 'doi kwacha zambieni'],
  ['a loanword with a feminine adjective is feminine', '2', 'NGN', 'două naire nigeriene'],
  ['a loanword with a feminine plural is feminine', '2', 'NIO', 'două córdobe oro'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'ro', currency)).toBe(expected);
});
