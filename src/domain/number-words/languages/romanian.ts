import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsInteger } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import type { PluralCategory } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const SHARED_RULES = {
  // CLDR has "șasezeci", "una sută", "una mie" and "unu milion", and no "de" before a scale word.
  60: 'șaizeci[ și >>]',
  70: '<%feminine<zeci[ și >>]',
  100: 'o sută[ >>]',
  1e3: 'o mie[ >>]',
  2e3: '<%feminine< $(cardinal,few{mii}other{de mii})$[ >>]',
  1e6: 'un milion[ >>]',
  2e6: '<%neuter< $(cardinal,few{milioane}other{de milioane})$[ >>]',
  1e9: 'un miliard[ >>]',
  2e9: '<%neuter< $(cardinal,few{miliarde}other{de miliarde})$[ >>]',
  // CLDR's "bilion" also means 10^9.
  1e12: 'un trilion[ >>]',
  2e12: '<%neuter< $(cardinal,few{trilioane}other{de trilioane})$[ >>]',
};

const CORRECTIONS: RuleLayer = {
  // CLDR has "patrusprezece" and "șasesprezece".
  masculine: {
    ...SHARED_RULES,
    14: 'paisprezece',
    15: '>>sprezece',
    16: 'șaisprezece',
    17: '>>sprezece',
  },
  // CLDR lacks the feminine of 12.
  feminine: { ...SHARED_RULES, 12: 'douăsprezece', 13: '=%masculine=' },
  neuter: SHARED_RULES,
};

const BAN: Noun = ['ban', 'bani'];
const CENT: Noun = ['cent', 'cenți'];

/** "Other" is the counts that take "de": those that end in 00 or in 20 to 99. */
function selectPlural(count: bigint): PluralCategory {
  if (count === 1n) {
    return 'one';
  }
  const lastTwoDigits = count % 100n;
  return count === 0n || (lastTwoDigits > 0n && lastTwoDigits < 20n) ? 'few' : 'other';
}

function joinCount(numeral: string, nounForm: string, count: bigint): string {
  switch (selectPlural(count)) {
    case 'one':
      return `${numeral === 'una' ? 'o' : 'un'} ${nounForm}`;
    case 'few':
      return `${numeral} ${nounForm}`;
    case 'other':
      return `${numeral} de ${nounForm}`;
  }
}

export const romanian: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('ro'), CORRECTIONS], selectPlural),
  // A loanword is feminine when its adjective ("naira nigeriană") or its plural ("dobre") is.
  genders: { feminine: /^\S+(ă|ie)( |$)|^\S+ \S+ă$|^(córdoba|dobra)/ },
  selectPlural,
  minusPrefix: 'minus ',
  spellDecimal: spellDecimalsAsInteger(' virgulă '),
  conjunction: ' și ',
  joinCount,
  currencies: {
    EUR: { unit: ['euro'], subunit: CENT },
    GBP: { unit: ['liră sterlină', 'lire sterline'], subunit: ['penny', 'pence'] },
    MDL: { unit: ['leu moldovenesc', 'lei moldovenești'], subunit: BAN },
    RON: { unit: ['leu', 'lei'], subunit: BAN },
    USD: { unit: ['dolar', 'dolari'], subunit: CENT },
    // CLDR has a wrong plural for these.
    TMT: { unit: ['manat turkmen', 'manați turkmeni'] },
    ZMW: { unit: ['kwacha zambian', 'kwacha zambieni'] },
  },
};
