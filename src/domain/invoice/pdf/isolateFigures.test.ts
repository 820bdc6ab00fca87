import { isolateFigures } from './isolateFigures';

test.each([
  [
    'isolates a phone number in Arabic',
    'هاتف +966 11 234',
    'هاتف <bdi dir="ltr">+966 11 234</bdi>',
  ],
  ['isolates a date in Hebrew', 'עד 2027-01-08', 'עד <bdi dir="ltr">2027-01-08</bdi>'],
  ['leaves digits that follow Latin text', 'حساب SA03 8000 0000', 'حساب SA03 8000 0000'],
  ['isolates a range with its unit', 'طول 1.5-2.5cm', 'طول <bdi dir="ltr">1.5-2.5cm</bdi>'],
  ['leaves a time', 'الساعة 10:30', 'الساعة 10:30'],
  ['leaves two separate numbers', 'شارع 15 12211', 'شارع 15 12211'],
  ['leaves left-to-right text', '12 Mill Lane', '12 Mill Lane'],
])('%s', (_name, text, expected) => {
  expect(isolateFigures(text).markup).toBe(expected);
});
