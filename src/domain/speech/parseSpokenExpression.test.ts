import * as fc from 'fast-check';

import { parseExpression } from '../expression/parseExpression';
import { tokenizeExpression } from '../expression/tokenizeExpression';
import { ENGLISH_VOCABULARY } from './englishVocabulary';
import { parseSpokenExpression } from './parseSpokenExpression';

test.each([
  ['twelve times four', '12×4'],
  ['12 x 4.', '12×4'],
  ['12x4', '12×4'],
  ['10-3', '10−3'],
  ['2 1/2 times 4', '(2+1÷2)×4'],
  ['8 divided by 1/2', '8÷(1÷2)'],
  ['square root of 1/4', '√(1÷4)'],
  ['5/2.5', '5÷2.5'],
  ['1.5/3/2', '1.5÷3÷2'],
  ['2 1/2% of 80', '(2+1÷2)%×80'],
  ['1/2% of 80', '(1÷2)%×80'],
  ['900/10%', '900÷10%'],
  ['What’s 1,250.5 divided by 3?', '1250.5÷3'],
  ['seven plus eight minus two equals', '7+8−2'],
  ['zero plus zero', '0+0'],
  ['one hundred and five over negative five', '105÷−5'],
  ['fifteen percent of two hundred', '15%×200'],
  ['two hundred plus twenty-five per cent', '200+25%'],
  ['ninety divided by ten percent of fifty', '90÷(10%×50)'],
  ['square root of eighty-one', '√(81)'],
  ['the square root of nine plus seven', '√(9)+7'],
  ['square root of open bracket nine plus seven close bracket', '√(9+7)'],
  ['two times open bracket three plus four', '2×(3+4)'],
  ['two to the power of ten', '2^10'],
  ['two to the fifth', '2^5'],
  ['2 to the 3rd power', '2^3'],
  ['three squared plus four cubed', '3^2+4^3'],
  ['two cubed squared', '(2^3)^2'],
  ['five factorial', '5!'],
  ['2 plus 5!', '2+5'],
  ['sine of thirty', 'sin(30)'],
  ['natural log of e', 'ln(ℯ)'],
  ['inverse tangent of one', 'atan(1)'],
  ['two pi', '2π'],
  ['$20 times 3', '20×3'],
  ['two dollars and five cents times three', '2.05×3'],
])('converts "%s" to %s', (transcript, expected) => {
  expect(parseSpokenExpression(transcript)).toEqual({ status: 'ok', value: expected });
});

test.each([
  ['twelve banana four', 'banana'],
  ['twelve by four', 'by'],
  ['ten percent off fifty', 'off'],
  ['subtract three from ten', 'from'],
  ['one plus two all squared', 'all'],
  ['two thirds times six', 'thirds'],
])('names the word that it cannot read in "%s"', (transcript, word) => {
  expect(parseSpokenExpression(transcript)).toEqual({ status: 'error', code: 'unknownWord', word });
});

test.each([
  ['silence', ''],
  ['a missing operand', 'twelve times'],
  ['a missing operator', 'five and three'],
  ['two operators in a row', 'five plus times three'],
  ['a number after "equals"', 'two plus two equals four'],
  ['"of" without a percentage', 'three of five'],
  ['an unopened bracket', 'three close bracket'],
])('rejects %s', (_name, transcript) => {
  expect(parseSpokenExpression(transcript)).toEqual({ status: 'error', code: 'notUnderstood' });
});

describe('outside English', () => {
  const createLocale = (operatorWords) => ({
    language: 'es',
    decimalSeparator: 'comma',
    getOperatorWords: (name) => operatorWords[name] ?? '',
  });

  test.each([
    ['1,5 Geteilt durch 3', { divide: 'durch, geteilt durch' }, '1.5÷3'],
    ['racine carree de 81', { squareRoot: 'racine carrée', of: 'de' }, '√(81)'],
    ['١٢ ضرب ٤', { multiply: 'في، ضرب' }, '12×4'],
    ['3加根号9等于多少？', { add: '加', squareRoot: '根号', equals: '等于、多少' }, '3+√(9)'],
    ['200的百分之15', { of: '的', percent: '百分之' }, '200×15%'],
  ])('converts "%s" with translated operator words', (transcript, operatorWords, expected) => {
    expect(parseSpokenExpression(transcript, createLocale(operatorWords))).toEqual({
      status: 'ok',
      value: expected,
    });
  });

  test('gives no word its English meaning', () => {
    expect(parseSpokenExpression('1 Billion', createLocale({}))).toMatchObject({ word: 'Billion' });
  });
});

test('returns only expressions that the calculator can parse', () => {
  const phrases = ENGLISH_VOCABULARY.filter(([type]) => type !== 'unsupported').map(
    ([, phraseList]) => phraseList.split(',')[0],
  );
  const phrase = fc.oneof(fc.constantFrom('two', 'minus', 'e'), fc.constantFrom(...phrases));
  fc.assert(
    fc.property(fc.array(phrase, { minLength: 2, maxLength: 5 }), (spokenPhrases) => {
      const result = parseSpokenExpression(spokenPhrases.join(' '));
      fc.pre(result.status === 'ok');

      expect(parseExpression(tokenizeExpression(result.value))).toHaveProperty('kind');
    }),
  );
});
