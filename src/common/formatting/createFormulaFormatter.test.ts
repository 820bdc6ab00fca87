import { US_DEVICE_LOCALE } from '../../../test/fakes/FakeLocalization';
import { createFormatters } from './createFormatters';
import { createFormulaFormatter } from './createFormulaFormatter';

test.each([
  ['follows the number format', 'en', 'comma', '1234.5', '1 + 1.234,5%'],
  ['brackets a negative operand', 'en', 'dot', '-25', '1 + (−25%)'],
  ['stays left to right in Arabic', 'ar', 'dot', '5', '\u20661 + 5%\u2069'],
])('a formula %s', (_name, language, numberFormat, value, expectedText) => {
  const formatFormula = createFormulaFormatter(
    createFormatters(language, numberFormat, US_DEVICE_LOCALE),
  );

  expect(formatFormula`1 + ${value}%`).toBe(expectedText);
});
