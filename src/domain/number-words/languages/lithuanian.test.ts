import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['uses the genitive plural after a teen', '11000', 'vienuolika tūkstančių'],
  ['uses the singular after 21', '21000', 'dvidešimt vienas tūkstantis'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'lt')).toBe(expected);
});

test.each([
  ['21 takes the singular', '21', 'EUR', 'dvidešimt vienas euras'],
  ['9 takes the plural', '9', 'EUR', 'devyni eurai'],
  ['a multiple of 10 takes the genitive plural', '20', 'EUR', 'dvidešimt eurų'],
  ['a CLDR name agrees in gender', '5', 'SEK', 'penkios Švedijos kronos'],
  ['the plural of SVC is corrected', '10', 'SVC', 'dešimt Salvadoro kolonų'],
  ['the plural of LSL is corrected', '2', 'LSL', 'du Lesoto ločiai'],
  ['the plural of ZWG is corrected', '10', 'ZWG', 'dešimt Zimbabvės auksinių'],
  ['the country name in SRD is corrected', '1', 'SRD', 'vienas Surinamo doleris'],
  ['the country name in TOP is corrected', '1', 'TOP', 'viena Tongos paanga'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'lt', currency)).toBe(expected);
});
