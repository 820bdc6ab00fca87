import { parsePastedExpression } from './parsePastedExpression';

test.each([
  ['5,120.22 + 1,000.34', 'dot', '5120.22+1000.34'],
  ['5,120.22 + 1,000.34', 'comma', '5120.22+1000.34'],
  ['1.234 * 1,5', 'comma', '1234×1.5'],
  ['1 234,56 / 2', 'dot', '1234.56÷2'],
  ['1/2 ÷ 1/3 + 1', 'dot', '1÷2÷(1÷3)+1'],
  ['1/2 / 1/3', 'dot', '1÷2÷(1÷3)'],
  ['100/5/2', 'dot', '100÷5÷2'],
  ['9 ÷ 3/1.5', 'dot', '9÷3÷1.5'],
  ['6 ÷ 1/2 000', 'dot', '6÷1÷2000'],
  ['Rs. 500', 'dot', '500'],
  ['15%', 'dot', '15%'],
  ['=$12 x 4²', 'dot', '12×4^2'],
  ['10⁻³', 'dot', '10^−3'],
  ['١٢ + ٣', 'dot', '12+3'],
  ['sqrt(pi) - sin⁻¹(1e-3)', 'dot', '√(π)−asin(1E-3)'],
])('reads %j under the %s separator as %s', (text, separator, expected) => {
  expect(parsePastedExpression(text, separator)).toEqual({ status: 'ok', value: expected });
});

test.each([
  ['hello', 'unknownCharacter'],
  ['1 1/2', 'invalidNumber'],
  ['100\n200', 'invalidNumber'],
])('rejects %j with %s', (text, code) => {
  expect(parsePastedExpression(text, 'dot')).toEqual({ status: 'error', code });
});
