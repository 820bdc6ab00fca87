import { isolateFigures } from './isolateFigures';

test.each([
  ['isolates a phone number in Arabic', 'هاتف +966 11 234', 'هاتف \u2066+966 11 234\u2069'],
  ['isolates a date in Hebrew', 'עד 2027-01-08', 'עד \u20662027-01-08\u2069'],
  ['leaves digits that follow Latin text', 'حساب SA03 8000 0000', 'حساب SA03 8000 0000'],
  ['isolates a range with its unit', 'طول 1.5-2.5cm', 'طول \u20661.5-2.5cm\u2069'],
  ['leaves a time', 'الساعة 10:30', 'الساعة 10:30'],
  ['leaves two separate numbers', 'شارع 15 12211', 'شارع 15 12211'],
  ['leaves left-to-right text', '12 Mill Lane', '12 Mill Lane'],
])('%s', (_name, text, expected) => {
  expect(isolateFigures(text)).toBe(expected);
});
