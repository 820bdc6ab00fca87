import { formatExpression, listGlyphs } from './formatExpression';

test.each([
  ['1250×sin(30)÷3', 'dot', '1,250 × sin(30) ÷ 3'],
  ['1234.5678+1.', 'comma', '1.234,5678 + 1,'],
  ['1123000', 'indian', '11,23,000'],
  ['−2×−3', 'dot', '−2 × −3'],
  ['1E−5−Ans−1', 'dot', '1E−5 − Ans − 1'],
  ['asin(ℯ', 'dot', 'sin⁻¹(e'],
])('formats %s in the %s format as %s', (expression, numberFormat, expected) => {
  expect(formatExpression(expression, numberFormat)).toBe(expected);
});

test('gives no cursor position inside a function name', () => {
  const glyphs = listGlyphs('2sin(1000', 'dot');

  expect(glyphs.map(({ endIndex }) => endIndex)).toEqual([1, 5, 6, 7, 8, 9]);
});
