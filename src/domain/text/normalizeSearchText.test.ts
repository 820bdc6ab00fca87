import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['accents', ' Harbour  Café ', 'harbour cafe'],
  ['Cyrillic case', 'РУБЛЬ', 'рубль'],
  ['both Turkish forms of I', 'İSTANBUL Işık', 'istanbul isik'],
  ['a soft hyphen', 'Reken\u00admachine', 'rekenmachine'],
  ['Arabic digits', '١٢٣', '123'],
  ['number separators', '1,234.56', '123456'],
])('folds %s', (_name, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
