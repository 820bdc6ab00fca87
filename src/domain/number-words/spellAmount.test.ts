import { WORDS_LANGUAGES } from '../languages/Language';
import { CURRENCY_CODES } from '../money/currencies';
import { spellAmount } from './spellAmount';

test.each([
  ['reads one decimal as tens of cents', '1.5', 'USD', 'one dollar and fifty cents'],
  ['omits a zero subunit', '12.00', 'USD', 'twelve dollars'],
  ['keeps the sign of an amount above −1', '-0.50', 'USD', 'minus zero dollars and fifty cents'],
  [
    'uses a minor unit of three digits',
    '1821.5',
    'KWD',
    'one thousand eight hundred twenty-one Kuwaiti dinars and five hundred fils',
  ],
  ['accepts zeros beyond the minor unit', '5.00', 'JPY', 'five yen'],
])('%s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'en', currency)).toBe(expected);
});

test('spells the subunits of the largest amount exactly', () => {
  expect(spellAmount('999999999999999.99', 'en', 'USD')).toMatch(
    /thousand nine hundred ninety-nine dollars and ninety-nine cents$/,
  );
});

test.each([
  ['USD', '1.005'],
  ['JPY', '1.5'],
])('throws rather than round %s %s', (currency, value) => {
  expect(() => spellAmount(value, 'en', currency)).toThrow('fraction digits');
});

describe('a currency without nouns of its own', () => {
  test.each([
    ['writes the subunits as a fraction', '2.56', 'THB', 'deux bahts thaïlandais et 56/100'],
    ['pads the fraction to the minor unit', '2.05', 'KWD', 'deux dinars koweïtiens et 050/1000'],
    ['omits a zero fraction', '1.00', 'SEK', 'une couronne suédoise'],
    ['names VED as it names VES', '1', 'VED', 'un bolivar vénézuélien'],
  ])('%s', (_name, value, currency, expected) => {
    expect(spellAmount(value, 'fr', currency)).toBe(expected);
  });

  test.each(['fa', 'hi', 'kk', 'ms', 'ur'])('is not named in English in %s', (language) => {
    expect(spellAmount('1', language, 'SVC')).not.toMatch(/salvadoran/i);
  });

  test('omits a note in parentheses from its name', () => {
    expect(spellAmount('1', 'de', 'XAF')).toBe('ein CFA-Franc');
  });
});

describe('cheque style', () => {
  test.each([
    ['US', 'en', 'USD', '1234.56', 'One thousand two hundred thirty-four and 56/100 dollars'],
    ['US without cents', 'en', 'USD', '1', 'One and 00/100 dollars'],
    ['US with a sign', 'en', 'USD', '-0.05', 'Minus zero and 05/100 dollars'],
    ['English in rupees', 'en', 'INR', '500', 'Five hundred rupees only'],
    ['UK', 'en-GB', 'GBP', '105', 'One hundred and five pounds only'],
    ['Indian', 'en-IN', 'INR', '100000.5', 'One lakh rupees and fifty paise only'],
    ['Hindi', 'hi', 'INR', '100', 'एक सौ रुपये मात्र'],
    ['Bengali', 'bn', 'BDT', '100', 'একশত টাকা মাত্র'],
    ['Urdu', 'ur', 'PKR', '100', 'ایک سو روپے صرف'],
    ['Arabic', 'ar', 'SAR', '3500', 'فقط ثلاثة آلاف وخمسمائة ريال سعودي لا غير'],
    ['Hebrew', 'he', 'ILS', '100', 'מאה שקלים חדשים בלבד'],
    ['Chinese with a leading ten', 'zh-Hans', 'CNY', '100000', '壹拾万元整'],
    ['Chinese with inner tens', 'zh-Hans', 'CNY', '1101010', '壹佰壹拾万壹仟零壹拾元整'],
    ['Chinese with zeros after 亿', 'zh-Hans', 'CNY', '100100000', '壹亿零壹拾万元整'],
    ['Chinese with 分', 'zh-Hans', 'CNY', '16409.02', '壹万陆仟肆佰零玖元零贰分'],
    ['traditional Chinese', 'zh-Hant', 'TWD', '26000', '貳萬陸仟元整'],
    ['Japanese', 'ja', 'JPY', '120000', '金壱拾弐萬円也'],
    ['Korean', 'ko', 'KRW', '110000', '일금 일십일만원정'],
    ['Malay', 'ms', 'MYR', '100', 'Seratus ringgit sahaja'],
    ['Thai', 'th', 'THB', '100', 'หนึ่งร้อยบาทถ้วน'],
    ['Thai with satang', 'th', 'THB', '1.25', 'หนึ่งบาทยี่สิบห้าสตางค์'],
    ['Vietnamese', 'vi', 'VND', '1000', 'Một nghìn đồng chẵn'],
    ['a language without a convention', 'fr', 'EUR', '2', 'Deux euros'],
  ])('%s', (_name, language, currency, value, expected) => {
    expect(spellAmount(value, language, currency, { style: 'cheque' })).toBe(expected);
  });
});

describe.each(WORDS_LANGUAGES)('%s', (language) => {
  test('every currency has a name in words', () => {
    const spellings = CURRENCY_CODES.flatMap((currency) =>
      ['1', '2', '5'].map((value) => spellAmount(value, language, currency)),
    );

    expect(spellings.filter((words) => /[\d|()]|undefined| {2}| $/.test(words))).toEqual([]);
  });

  test.each(['USD', 'EUR', 'GBP'])('%s has a subunit noun', (currency) => {
    expect(spellAmount('2.56', language, currency)).not.toContain('56/100');
  });
});
