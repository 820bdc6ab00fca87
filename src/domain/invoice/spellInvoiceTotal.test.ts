import { spellInvoiceTotal } from './spellInvoiceTotal';

test.each([
  ['ja', 'JPY', '120000', '金壱拾弐萬円也'],
  ['ko', 'KRW', '110000', '일금 일십일만원정'],
  ['zh-Hans', 'CNY', '100000', '壹拾万元整'],
])('uses cheque wording in %s', (language, currency, total, expected) => {
  const content = { currency, wordsLanguage: language, secondWordsLanguage: null };

  expect(spellInvoiceTotal(total, content).value).toEqual([{ language, text: expected }]);
});
