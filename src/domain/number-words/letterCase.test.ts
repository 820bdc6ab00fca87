import { spellAmount } from './spellAmount';

test.each([
  [
    'sentence case capitalizes the first letter',
    'en',
    'sentence',
    '21',
    'USD',
    'Twenty-one dollars',
  ],
  ['upper case capitalizes every letter', 'en', 'upper', '21', 'USD', 'TWENTY-ONE DOLLARS'],
  ['a Turkish initial i keeps its dot', 'tr', 'sentence', '2', 'TRY', 'İki Türk lirası'],
  ['Turkish i and ı stay distinct', 'tr', 'upper', '26', 'TRY', 'YİRMİ ALTI TÜRK LİRASI'],
  ['Azerbaijani i keeps its dot', 'az', 'upper', '8', 'AZN', 'SƏKKİZ MANAT'],
  ['a Greek initial keeps its accent', 'el', 'sentence', '1', 'EUR', 'Ένα ευρώ'],
  ['Greek capitals have no accents', 'el', 'upper', '1', 'EUR', 'ΕΝΑ ΕΥΡΩ'],
  ['Greek capitals mark separate vowels', 'el', 'upper', '1', 'JMD', 'ΕΝΑ ΔΟΛΑΡΙΟ ΤΖΑΜΑΪΚΑΣ'],
  ['German ß becomes SS', 'de', 'upper', '30', 'EUR', 'DREISSIG EURO'],
])('%s', (_name, language, style, value, currency, expected) => {
  expect(spellAmount(value, language, currency, { style })).toBe(expected);
});
