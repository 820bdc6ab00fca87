import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';
import { createWordRules } from '../rbnf/createWordRules';

const BELOW_HUNDRED = `
  صفر ایک دو تین چار پانچ چھ سات آٹھ نو
  دس گیارہ بارہ تیرہ چودہ پندرہ سولہ سترہ اٹھارہ انیس
  بیس اکیس بائیس تیئیس چوبیس پچیس چھبیس ستائیس اٹھائیس انتیس
  تیس اکتیس بتیس تینتیس چونتیس پینتیس چھتیس سینتیس اڑتیس انتالیس
  چالیس اکتالیس بیالیس تینتالیس چوالیس پینتالیس چھیالیس سینتالیس اڑتالیس انچاس
  پچاس اکاون باون ترپن چون پچپن چھپن ستاون اٹھاون انسٹھ
  ساٹھ اکسٹھ باسٹھ تریسٹھ چونسٹھ پینسٹھ چھیاسٹھ سڑسٹھ اڑسٹھ انہتر
  ستر اکہتر بہتر تہتر چوہتر پچھتر چھہتر ستتر اٹھہتر اناسی
  اسی اکیاسی بیاسی تریاسی چوراسی پچاسی چھیاسی ستاسی اٹھاسی نواسی
  نوے اکانوے بانوے ترانوے چورانوے پچانوے چھیانوے ستانوے اٹھانوے ننانوے
`;

/** CLDR has no Urdu rules. */
const RULES: RuleLayer = {
  numbering: {
    ...createWordRules(BELOW_HUNDRED),
    100: '<< سو[ >>]',
    1e3: '<< ہزار[ >>]',
    1e5: '<< لاکھ[ >>]',
    1e7: '<< کروڑ[ >>]',
    1e9: '<< ارب[ >>]',
    1e11: '<< کھرب[ >>]',
    1e13: '<< نیل[ >>]',
  },
};

const PAISA: Noun = ['پیسہ', 'پیسے'];

export const urdu: Grammar = {
  formatInteger: createRuleFormatter([RULES]),
  isCaseless: true,
  minusPrefix: 'منفی ',
  spellDecimal: spellDecimalsAsDigits(' اعشاریہ '),
  conjunction: ' اور ',
  spellCheque: (words) => `${words} صرف`,
  currencies: {
    BAM: { unit: ['بوسنیائی مارک'] },
    CHF: { unit: ['سوئس فرانک'] },
    EUR: { unit: ['یورو'], subunit: ['سینٹ'] },
    GBP: { unit: ['پاؤنڈ'], subunit: ['پینی', 'پینس'] },
    IDR: { unit: ['انڈونیشین روپیہ', 'انڈونیشین روپے'] },
    ILS: { unit: ['اسرائیلی شیکل'] },
    INR: { unit: ['بھارتی روپیہ', 'بھارتی روپے'], subunit: PAISA },
    ISK: { unit: ['آئس لینڈی کرونا'] },
    LKR: { unit: ['سری لنکن روپیہ', 'سری لنکن روپے'] },
    MUR: { unit: ['ماریشسی روپیہ', 'ماریشسی روپے'] },
    NPR: { unit: ['نیپالی روپیہ', 'نیپالی روپے'], subunit: PAISA },
    PKR: { unit: ['روپیہ', 'روپے'], subunit: PAISA },
    SCR: { unit: ['سیشلز روپیہ', 'سیشلز روپے'] },
    // CLDR has no name for SVC in this language.
    SVC: { unit: ['سلواڈور کولون'] },
    USD: { unit: ['ڈالر'], subunit: ['سینٹ'] },
  },
};
