import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import type { PluralCategory } from '../pluralRules';
import { createRuleFormatter } from '../rbnf/createRuleFormatter';
import { getNounForm } from '../spellCount';
import { ARABIC_RULES } from './arabicRules';
import { inflectArabicNoun } from './inflectArabicNoun';

const DUAL_NUMERALS = ['مئتان', 'ألفان', 'مليونان', 'ملياران', 'تريليونان'];
const TANWIN = 'اً';

const CENT: Noun = ['سنت'];
const CENTIME: Noun = ['سنتيم'];
const DIRHAM: Noun = ['درهم'];
const FILS: Noun = ['فلس'];
const PIASTRE: Noun = ['قرش'];

/** By the last two digits: 0 to 2 take the singular, 3 to 10 the plural, the rest the accusative. */
function selectPlural(count: bigint): PluralCategory {
  const lastTwoDigits = count % 100n;
  if (lastTwoDigits <= 2n) {
    return 'one';
  }
  return lastTwoDigits <= 10n ? 'few' : 'other';
}

const formatInteger = createRuleFormatter([ARABIC_RULES], selectPlural);

/** Directly before a noun, a dual numeral loses its nun and a scale word loses its tanwin. */
function toConstructState(numeral: string): string {
  if (numeral.endsWith(TANWIN)) {
    return numeral.slice(0, -TANWIN.length);
  }
  return DUAL_NUMERALS.some((dual) => numeral.endsWith(dual)) ? numeral.slice(0, -1) : numeral;
}

function spellCount(count: bigint, [singular]: Noun): string {
  const { gender, dual, plural, accusative } = inflectArabicNoun(singular);
  const numeral = formatInteger(count, gender);
  if (count === 1n) {
    return `${singular} ${numeral}`;
  }
  if (count === 2n && dual !== null) {
    return dual;
  }
  // After hundreds or a scale word, 1 and 2 cannot precede the noun, so the noun is repeated.
  const lastTwoDigits = count % 100n;
  if (dual !== null && (lastTwoDigits === 1n || lastTwoDigits === 2n)) {
    return [count - lastTwoDigits, lastTwoDigits]
      .map((addend) => spellCount(addend, [singular]))
      .join(' و');
  }
  const nounForm = getNounForm([singular, plural, accusative], selectPlural(count));
  return `${toConstructState(numeral)} ${nounForm}`;
}

export const arabic: Grammar = {
  formatInteger,
  isCaseless: true,
  minusPrefix: 'سالب ',
  spellDecimal: spellDecimalsAsInteger(' فاصلة '),
  conjunction: ' و ',
  subunitSeparator: ' و',
  spellCount,
  spellCheque: (words) => `فقط ${words} لا غير`,
  // CLDR gives three rupees, a feminine noun, a masculine adjective.
  adaptCldrName: (name) => name.replace(/^\S+ة \S+ي$/, '$&ة'),
  currencies: {
    AED: { unit: ['درهم إماراتي'], subunit: FILS },
    BHD: { unit: ['دينار بحريني'], subunit: FILS },
    DZD: { unit: ['دينار جزائري'], subunit: CENTIME },
    EGP: { unit: ['جنيه مصري'], subunit: PIASTRE },
    EUR: { unit: ['يورو'], subunit: CENT },
    GBP: { unit: ['جنيه إسترليني'], subunit: ['بنس'] },
    ILS: { unit: ['شيكل'], subunit: ['أغورة'] },
    IQD: { unit: ['دينار عراقي'], subunit: FILS },
    JOD: { unit: ['دينار أردني'], subunit: FILS },
    KWD: { unit: ['دينار كويتي'], subunit: FILS },
    LBP: { unit: ['ليرة لبنانية'], subunit: PIASTRE },
    LYD: { unit: ['دينار ليبي'], subunit: DIRHAM },
    MAD: { unit: ['درهم مغربي'], subunit: CENTIME },
    OMR: { unit: ['ريال عماني'], subunit: ['بيسة'] },
    QAR: { unit: ['ريال قطري'], subunit: DIRHAM },
    SAR: { unit: ['ريال سعودي'], subunit: ['هللة'] },
    SDG: { unit: ['جنيه سوداني'], subunit: PIASTRE },
    SOS: { unit: ['شلن صومالي'], subunit: CENT },
    SYP: { unit: ['ليرة سورية'], subunit: PIASTRE },
    TND: { unit: ['دينار تونسي'], subunit: ['مليم'] },
    USD: { unit: ['دولار أمريكي'], subunit: CENT },
    YER: { unit: ['ريال يمني'], subunit: FILS },
  },
};
