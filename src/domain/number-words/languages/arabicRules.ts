import type { RuleLayer } from '../rbnf/createRuleFormatter';
import { createWordRules } from '../rbnf/createWordRules';

function createTensRules(onesRuleSet: string): Record<string, string> {
  const tens = ['عشرون', 'ثلاثون', 'أربعون', 'خمسون', 'ستون', 'سبعون', 'ثمانون', 'تسعون'];
  return Object.fromEntries(
    tens.map((word, index) => [20 + 10 * index, `[>%${onesRuleSet}> و]${word}`]),
  );
}

/** A scale word is a counted masculine noun: singular, dual, plural or accusative. */
const HUNDREDS_AND_SCALES = {
  100: 'مائة[ و>>]',
  200: 'مئتان[ و>>]',
  300: '<%feminine-ones<مائة[ و>>]',
  1e3: 'ألف[ و>>]',
  2e3: 'ألفان[ و>>]',
  3e3: '<%multiplier< $(cardinal,one{ألف}few{آلاف}other{ألفاً})$[ و>>]',
  1e6: 'مليون[ و>>]',
  2e6: 'مليونان[ و>>]',
  3e6: '<%multiplier< $(cardinal,one{مليون}few{ملايين}other{مليوناً})$[ و>>]',
  1e9: 'مليار[ و>>]',
  2e9: 'ملياران[ و>>]',
  3e9: '<%multiplier< $(cardinal,one{مليار}few{مليارات}other{ملياراً})$[ و>>]',
  1e12: 'تريليون[ و>>]',
  2e12: 'تريليونان[ و>>]',
  3e12: '<%multiplier< $(cardinal,one{تريليون}few{تريليونات}other{تريليوناً})$[ و>>]',
};

/** Nominative numerals, named by the gender of the counted noun. CLDR's do not inflect scale words. */
export const ARABIC_RULES: RuleLayer = {
  numbering: { 0: '=%masculine=' },
  masculine: {
    ...createWordRules('صفر واحد اثنان ثلاثة أربعة خمسة ستة سبعة ثمانية تسعة عشرة'),
    11: 'أحد عشر',
    12: 'اثنا عشر',
    13: '>> عشر',
    ...createTensRules('masculine'),
    ...HUNDREDS_AND_SCALES,
  },
  feminine: {
    ...createWordRules('صفر واحدة اثنتان ثلاث أربع خمس ست سبع ثماني تسع عشر'),
    11: 'إحدى عشرة',
    12: 'اثنتا عشرة',
    13: '>> عشرة',
    ...createTensRules('feminine-ones'),
    ...HUNDREDS_AND_SCALES,
  },
  'feminine-ones': {
    1: 'إحدى',
    2: '=%feminine=',
    8: 'ثمان',
    9: '=%feminine=',
  },
  multiplier: {
    3: '=%masculine=',
    200: 'مئتا',
    201: '=%masculine=',
  },
};
