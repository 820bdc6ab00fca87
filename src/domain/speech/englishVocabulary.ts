import type { VocabularyEntry } from './SpeechToken';

// prettier-ignore
const NUMBERS_FROM_ZERO = [
  'zero, nought, oh, o', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine',
  'ten', 'eleven', 'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen',
  'nineteen',
];
const TENS_FROM_TWENTY = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

// prettier-ignore
const ORDINALS_FROM_FIRST = [
  ['first', '1st'], ['second', '2nd'], ['third', '3rd'], ['fourth', '4th'], ['fifth', '5th'],
  ['sixth', '6th'], ['seventh', '7th'], ['eighth', '8th'], ['ninth', '9th'], ['tenth', '10th'],
  ['eleventh', '11th'], ['twelfth', '12th'],
];

/** "By" and "into" are left out: each means times to some speakers and divided by to others. */
export const ENGLISH_VOCABULARY: readonly VocabularyEntry[] = [
  ...NUMBERS_FROM_ZERO.map((words, index) => ['digits', words, String(index)] as const),
  ...TENS_FROM_TWENTY.map((word, index) => ['tens', word, String(index + 2)] as const),
  ['scale', 'dozen', '12'],
  ['scale', 'hundred', '100'],
  ['scale', 'thousand, grand, k', '1e3'],
  ['scale', 'lakh, lakhs, lac, lacs', '1e5'],
  ['scale', 'million, millions', '1e6'],
  ['scale', 'crore, crores', '1e7'],
  ['scale', 'billion, billions', '1e9'],
  ['scale', 'trillion, trillions', '1e12'],
  ['scale', 'quadrillion', '1e15'],
  ['repeat', 'double', '2'],
  ['repeat', 'triple', '3'],
  ['point', 'point, dot, decimal, decimal point'],
  ['and', 'and'],
  ['article', 'a'],
  ['half', 'half'],
  ['currency', 'dollar, dollars, buck, bucks, euro, euros, pound, pounds, rupee, rupees, yen'],
  ['currency', 'peso, pesos, dinar, dinars, dirham, dirhams, riyal, riyals, rand, naira, taka'],
  ['subunit', 'cent, cents, ¢, penny, pence, p, paisa, paise, centavos, halalas, kobo'],
  ['unsupported', 'halves, quarter, quarters, hundredth, hundredths, thousandth, thousandths'],
  ['unsupported', 'hundreds, thousands, m, mil, b, bn, fils, comma'],
  ...ORDINALS_FROM_FIRST.flat().map((word) => ['unsupported', word] as const),
  ...ORDINALS_FROM_FIRST.slice(2).map(([word]) => ['unsupported', `${word}s`] as const),

  ['operator', 'plus, add, added to', '+'],
  ['minus', 'minus, negative, subtract, take away'],
  ['operator', 'times, multiplied by, multiply by', '×'],
  ['operator', 'divided by, divide by, over', '÷'],
  ['operator', 'to the power of, to the power, power, raised to', '^'],
  ['operator', 'raised to the power of, raised to the power', '^'],
  ...ORDINALS_FROM_FIRST.flatMap((ordinals, index) =>
    ordinals
      .flatMap((ordinal) => [`to the ${ordinal}`, `raised to the ${ordinal}`])
      .map((phrase) => ['postfix', `${phrase}, ${phrase} power`, `^${index + 1}`] as const),
  ),
  ['postfix', 'squared', '^2'],
  ['postfix', 'cubed', '^3'],
  ['postfix', 'factorial', '!'],
  ['percent', 'percent, per cent'],
  ['of', 'of'],
  ['function', 'square root, root', '√'],
  ['function', 'sine, sin', 'sin'],
  ['function', 'cosine, cos', 'cos'],
  ['function', 'tangent, tan', 'tan'],
  ['function', 'arcsine, arc sine, inverse sine', 'asin'],
  ['function', 'arccosine, arc cosine, inverse cosine', 'acos'],
  ['function', 'arctangent, arc tangent, inverse tangent', 'atan'],
  ['function', 'logarithm, log', 'log'],
  ['function', 'natural logarithm, natural log, ln', 'ln'],
  ['constant', 'e', 'ℯ'],
  ['openParenthesis', 'open bracket, open parenthesis, open parentheses, open paren'],
  ['closeParenthesis', 'close bracket, close parenthesis, close parentheses, close paren'],
  ['filler', "what, what's, how much, is, calculate, please, the, equals, equal, equal to"],
];
