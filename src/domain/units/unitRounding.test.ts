import { Decimal } from '../numbers/Decimal';
import { roundToSixDigits, roundToTenDigits } from './unitRounding';

test.each([
  ['an ordinary value', '14.5037737730209', '14.5038', '14.50377377'],
  ['seven integer digits', '1609344.567', '1609345', '1609344.567'],
  ['a negative value', '-0.00123456789012', '-0.00123457', '-0.00123456789'],
  ['an exact large value', '1e12', '1000000000000', '1000000000000'],
  ['more than ten integer digits', '1099511627776', '1.09951e+12', '1.099511628e+12'],
  ['sixteen integer digits', '1e15', '1e+15', '1e+15'],
  ['one millionth', '1e-6', '0.000001', '0.000001'],
  ['less than one millionth', '9.87654321e-7', '9.87654e-7', '9.87654321e-7'],
])('rounds %s', (_name, value, sixDigitValue, tenDigitValue) => {
  const decimalValue = new Decimal(value);

  expect([roundToSixDigits(decimalValue), roundToTenDigits(decimalValue)]).toEqual([
    sixDigitValue,
    tenDigitValue,
  ]);
});
