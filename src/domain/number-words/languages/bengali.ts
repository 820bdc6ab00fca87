import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';
import { createWordRules } from '../rbnf/createWordRules';

const BELOW_HUNDRED = `
  শূন্য এক দুই তিন চার পাঁচ ছয় সাত আট নয়
  দশ এগারো বারো তেরো চৌদ্দ পনেরো ষোল সতেরো আঠারো উনিশ
  বিশ একুশ বাইশ তেইশ চব্বিশ পঁচিশ ছাব্বিশ সাতাশ আটাশ উনত্রিশ
  ত্রিশ একত্রিশ বত্রিশ তেত্রিশ চৌত্রিশ পঁয়ত্রিশ ছত্রিশ সাঁইত্রিশ আটত্রিশ উনচল্লিশ
  চল্লিশ একচল্লিশ বিয়াল্লিশ তেতাল্লিশ চুয়াল্লিশ পঁয়তাল্লিশ ছেচল্লিশ সাতচল্লিশ আটচল্লিশ উনপঞ্চাশ
  পঞ্চাশ একান্ন বাহান্ন তিপ্পান্ন চুয়ান্ন পঞ্চান্ন ছাপ্পান্ন সাতান্ন আটান্ন উনষাট
  ষাট একষট্টি বাষট্টি তেষট্টি চৌষট্টি পঁয়ষট্টি ছেষট্টি সাতষট্টি আটষট্টি উনসত্তর
  সত্তর একাত্তর বাহাত্তর তিয়াত্তর চুয়াত্তর পঁচাত্তর ছিয়াত্তর সাতাত্তর আটাত্তর উনআশি
  আশি একাশি বিরাশি তিরাশি চুরাশি পঁচাশি ছিয়াশি সাতাশি আটাশি উননব্বই
  নব্বই একানব্বই বিরানব্বই তিরানব্বই চুরানব্বই পঁচানব্বই ছিয়ানব্বই সাতানব্বই আটানব্বই নিরানব্বই
`;

/** CLDR has no Bengali rules. The crore is the largest scale word in use. */
const RULES: RuleLayer = {
  numbering: {
    ...createWordRules(BELOW_HUNDRED),
    100: '<<শত[ >>]',
    1e3: '<< হাজার[ >>]',
    1e5: '<< লাখ[ >>]',
    1e7: '<< কোটি[ >>]',
  },
};

export const bengali: Grammar = {
  formatInteger: createRuleFormatter([RULES]),
  isCaseless: true,
  minusPrefix: 'ঋণাত্মক ',
  spellDecimal: spellDecimalsAsDigits(' দশমিক '),
  conjunction: ' এবং ',
  subunitSeparator: ' ',
  spellCheque: (words) => `${words} মাত্র`,
  currencies: {
    BDT: { unit: ['টাকা'], subunit: ['পয়সা'] },
    EUR: { unit: ['ইউরো'], subunit: ['সেন্ট'] },
    GBP: { unit: ['পাউন্ড'], subunit: ['পেনি', 'পেন্স'] },
    INR: { unit: ['রুপি'], subunit: ['পয়সা'] },
    USD: { unit: ['ডলার'], subunit: ['সেন্ট'] },
    // CLDR misspells the plural of these.
    DKK: { unit: ['ড্যানিশ ক্রোন'] },
    ISK: { unit: ['আইসল্যান্ডীয় ক্রোনা'] },
    // CLDR puts "CFA" in brackets.
    XAF: { unit: ['মধ্য আফ্রিকান সিএফএ ফ্র্যাঙ্ক'] },
    XOF: { unit: ['পশ্চিম আফ্রিকান সিএফএ ফ্র্যাঙ্ক'] },
  },
};
