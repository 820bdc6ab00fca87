import { listResults, runQuery } from '../../../test/quickAnswerQueries';

describe('an expression', () => {
  test.each([
    ['operator precedence', '12*4+5', '53'],
    ['a trailing operator', '12*4+', '48'],
    ['a question', 'What is 12 x 4?', '48'],
    ['a trailing equals sign', '12×4 =', '48'],
    ['a capitalised function', 'Sin(30)', '0.5'],
    ['Arabic-Indic digits', '١٢×٤', '48'],
    ['a subtracted percentage', '80 -15%', '68'],
    ['more than 200 characters', Array(150).fill('2').join('+'), '300'],
  ])('is evaluated with %s', (_name, query, expected) => {
    expect(listResults(query)).toEqual([expected]);
  });

  test('follows the angle mode', () => {
    expect(listResults('cos(pi)', { angleMode: 'rad' })).toEqual(['-1']);
  });
});

describe('a percentage', () => {
  test.each([
    ['English', '15% of 80', {}],
    ['English words', 'what is 15 percent of $80?', {}],
    ['Japanese', '80の15%', { percentOf: 'の' }],
    ['Turkish', '80’in %15’i', { percentOf: 'in, i' }],
    ['Hindi', '80 का 15%', { percentOf: 'का' }],
    ['Arabic', '١٥٪ من ٨٠', { percentOf: 'من' }],
    ['Hebrew, whose hyphen is no minus sign', '15% מ-80', { percentOf: 'מ' }],
    ['Persian, without a connecting word', '۱۵ درصد ۸۰', { percentSign: 'درصد' }],
    ['Finnish', '15 % 80:stä', { percentOf: 'stä' }],
    ['Chinese', '80的百分之15', { percentOf: '的', percentSign: '百分之' }],
  ])('is read in %s', (_name, query, wordLists) => {
    expect(runQuery(query, { wordLists }).answers).toMatchObject([
      { tool: 'percent', inputs: { percent: '15', base: '80' }, result: '12' },
    ]);
  });
});

describe('fractions', () => {
  test('give a sum as a fraction and as a decimal', () => {
    expect(runQuery('1/2+1/3').answers).toMatchObject([
      { result: '5/6', decimal: { value: '0.833333333333333', isExact: false } },
    ]);
  });

  test.each([
    ['a division sign', '1/2÷1/3', '3/2'],
    ['a spaced slash', '1/2 / 1/3', '3/2'],
    ['a mixed number', '1 1/2 - 1/3', '7/6'],
    ['a whole number', '3 -1/2', '5/2'],
    ['fraction characters', '1½+⅓', '11/6'],
  ])('are read with %s', (_name, query, expected) => {
    expect(listResults(query)).toEqual([expected]);
  });

  test('follow the quotient when there is only one', () => {
    expect(runQuery('6/8').answers).toMatchObject([
      { result: '0.75' },
      { result: '3/4', isSecondary: true },
    ]);
  });
});

describe('a Roman numeral', () => {
  test.each([
    ['upper case', 'MCMXCIV', '1994'],
    ['lower case', 'xiv', '14'],
    ['a request by name', '1994 in roman numerals', 'MCMXCIV'],
  ])('is converted from %s', (_name, query, expected) => {
    expect(listResults(query)).toEqual([expected]);
  });

  test('follows the words of a number', () => {
    expect(runQuery('14').answers).toMatchObject([
      { result: 'fourteen' },
      { result: 'XIV', isSecondary: true },
    ]);
  });
});

describe('an amount', () => {
  test.each([
    ['a code', '1250.75 usd', 'one thousand two hundred fifty dollars and seventy-five cents'],
    ['a leading symbol', '€20', 'twenty euros'],
    ['a noun', '20 euros', 'twenty euros'],
    ['a request by name', '$20 in words', 'twenty dollars'],
    ['a minus sign', '-$20', 'minus twenty dollars'],
    ['a mark of several currencies', 'Rs. 500', 'five hundred'],
  ])('is spelled with %s', (_name, query, expected) => {
    expect(listResults(query)).toEqual([expected]);
  });

  test('in dollars has two readings in Canada', () => {
    const { answers } = runQuery('$5', { defaultCurrency: 'CAD' });

    expect(answers.map(({ inputs }) => inputs.currency)).toEqual(['CAD', 'USD']);
  });
});

describe('a number with two readings', () => {
  test.each(['1,234', '1,234*2', '1,234 kg in lb', '10% of 1,234'])('is listed for %s', (query) => {
    expect(runQuery(query).ambiguousValues).toEqual(['1234']);
  });

  test('is a decimal under the comma setting', () => {
    expect(listResults('1,234*2', { decimalSeparator: 'comma' })).toEqual(['2.468']);
  });
});

test.each([
  ['5/0', 'divisionByZero'],
  ['1/0+1/3', 'zeroDenominator'],
  ['4000 in roman', 'outOfRange'],
  ['1234567890123456', 'tooLarge'],
  ['1.2345 usd', 'tooManyDecimals'],
  ['5.5 jpy', 'notInteger'],
  ['5% of 1234567890123456', 'tooLarge'],
])('refuses %s as %s', (query, code) => {
  expect(runQuery(query)).toMatchObject({ answers: [], error: { code } });
});

test.each([
  ['a multiplier', '$5k'],
  ['an exchange', '100 usd in eur'],
  ['two currencies', '$5 eur'],
  ['an unknown connecting word', '20% off 80'],
  ['a term after a percentage', '15% of 80+5'],
  ['a fraction character as an exponent', '2^½'],
  ['the previous answer', 'ans+1'],
  ['a malformed number', '1.2.3'],
  ['a malformed numeral', 'IIII'],
])('gives no partial answer to a query with %s', (_name, query) => {
  expect(runQuery(query).answers).toEqual([]);
});
