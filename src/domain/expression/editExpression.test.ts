import { editExpression, insertIntoExpression, trimIncompleteEnd } from './editExpression';

/** In these tests "|" marks the cursor. */
const parseContent = (text) => ({
  expression: text.replace('|', ''),
  cursorIndex: text.indexOf('|'),
});

test.each([
  ['inserts a digit at the cursor', '1|3', '2', '12|3'],
  ['replaces a lone zero', '5+0|', '7', '5+7|'],
  ['keeps a zero inside a number', '10|', '7', '107|'],
  ['starts a decimal with zero', '5+|', '.', '5+0.|'],
  ['ignores a second decimal point', '1|2.5', '.', '1|2.5'],
  ['replaces an operator', '5+|', '×', '5×|'],
  ['replaces plus with minus', '5+|', '−', '5−|'],
  ['keeps a minus sign after an operator', '5×|', '−', '5×−|'],
  ['replaces an operator and its sign', '5×−|', '+', '5+|'],
  ['ignores a leading operator', '|', '×', '|'],
  ['accepts a negative exponent', '1E|', '−', '1E−|'],
  ['ignores percent without an operand', '5+|', '%', '5+|'],
  ['opens a group after an operator', '(5+|', '()', '(5+(|'],
  ['closes an open group after an operand', '(5|', '()', '(5)|'],
  ['ignores an unmatched closing parenthesis', '5|', ')', '5|'],
  ['separates a power of ten from a number', '2|', '10^(', '2×10^(|'],
  ['deletes a whole function name', '2asin(|1', 'backspace', '2|1'],
  ['deletes nothing at the start', '|12', 'backspace', '|12'],
])('%s', (_name, content, key, expected) => {
  expect(editExpression(parseContent(content), key)).toEqual(parseContent(expected));
});

test('does not join inserted digits to a neighbouring number', () => {
  expect(insertIntoExpression(parseContent('12|'), '34')).toEqual(parseContent('12×34|'));
});

test('trims an expression back to its last operand', () => {
  expect(trimIncompleteEnd('12×4+cos(−')).toBe('12×4');
});
