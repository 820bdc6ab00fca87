const splitPhrases = (phrases: string) => phrases.split(', ');

/** Phrases that are interchangeable and about equally frequent. */
export const PHRASE_CLASSES = {
  start: ['<s>'],
  end: ['</s>'],
  zero: ['zero'],
  oh: ['oh'],
  digit: splitPhrases('one, two, three, four, five, six, seven, eight, nine'),
  teen: splitPhrases(
    'ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen',
  ),
  tens: splitPhrases('twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety'),
  scale: splitPhrases('hundred, thousand'),
  rareScale: splitPhrases('million, billion, trillion, lakh, lakhs, crore, crores, dozen'),
  article: splitPhrases('a, half a'),
  repeat: splitPhrases('double, triple'),
  point: ['point'],
  and: ['and'],
  half: ['and a half'],
  sign: splitPhrases('minus, negative'),
  currency: splitPhrases('dollar, dollars, euro, euros, pound, pounds, rupee, rupees'),
  subunit: splitPhrases('cent, cents, pence, paise'),
  operator: splitPhrases('plus, minus, times, divided by, multiplied by'),
  rareOperator: splitPhrases('over, to the power of, to the power, raised to, take away'),
  percentOf: ['percent of'],
  postfix: splitPhrases('percent, squared, cubed, factorial'),
  function: splitPhrases(
    'square root, the square root, sine, cosine, tangent, log, logarithm, natural log',
  ),
  of: ['of'],
  constant: ['pi'],
  opening: splitPhrases('open bracket, open parenthesis'),
  closing: splitPhrases('close bracket, close parenthesis'),
  question: splitPhrases("what is, what's, how much is, calculate"),
  equals: ['equals'],
};

export type PhraseClass = keyof typeof PHRASE_CLASSES;

type Successors = Partial<Record<PhraseClass, number>>;

const NUMBER: Successors = {
  digit: 50,
  tens: 25,
  teen: 15,
  zero: 5,
  oh: 0.5,
  point: 1,
  article: 1,
};
const OPERAND: Successors = { ...NUMBER, function: 5, sign: 2, opening: 1, constant: 0.1 };
const AFTER_OPERAND: Successors = {
  end: 30,
  operator: 15,
  rareOperator: 2,
  closing: 0.5,
  equals: 0.5,
};
const AFTER_NUMBER: Successors = {
  ...AFTER_OPERAND,
  postfix: 2,
  percentOf: 1,
  currency: 2,
  subunit: 0.5,
};
const AFTER_NUMERAL: Successors = {
  ...AFTER_NUMBER,
  point: 5,
  rareScale: 2,
  half: 0.2,
  repeat: 0.2,
};

/** The relative frequency with which each class follows another: a class bigram model. */
export const SUCCESSORS: Record<PhraseClass, Successors> = {
  start: { ...OPERAND, question: 4, repeat: 0.3 },
  end: {},
  zero: { ...AFTER_NUMERAL, digit: 40, zero: 6 },
  // A drawn-out vowel sounds like "oh", which seldom ends a number.
  oh: { digit: 85, oh: 6, point: 3, operator: 2, end: 4 },
  digit: { ...AFTER_NUMERAL, digit: 30, zero: 3, oh: 2, scale: 20, tens: 6, teen: 3 },
  teen: { ...AFTER_NUMERAL, scale: 10, tens: 8, teen: 3, zero: 0.3, oh: 1, digit: 1 },
  tens: { ...AFTER_NUMERAL, digit: 100, scale: 8, tens: 6, teen: 3, zero: 0.3, oh: 1 },
  scale: { ...AFTER_NUMERAL, and: 25, digit: 25, tens: 25, teen: 6, scale: 4 },
  rareScale: { ...AFTER_NUMBER, and: 3, digit: 25, tens: 20, teen: 5 },
  article: { scale: 70, rareScale: 30 },
  repeat: { digit: 70, zero: 15, oh: 15 },
  point: { digit: 75, zero: 8, oh: 5, tens: 9, teen: 3 },
  and: { tens: 60, digit: 20, teen: 20 },
  half: { ...AFTER_NUMBER, scale: 10, rareScale: 20 },
  sign: NUMBER,
  currency: { ...AFTER_OPERAND, and: 25, tens: 15, teen: 3, digit: 2 },
  subunit: AFTER_OPERAND,
  operator: OPERAND,
  rareOperator: OPERAND,
  percentOf: NUMBER,
  postfix: AFTER_OPERAND,
  function: { ...OPERAND, of: 300 },
  of: OPERAND,
  constant: AFTER_OPERAND,
  opening: OPERAND,
  closing: { ...AFTER_OPERAND, postfix: 5 },
  question: OPERAND,
  equals: { end: 100 },
};
