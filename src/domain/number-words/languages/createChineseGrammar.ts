import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Amount, Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';
import { spellCount } from '../spellCount';
import { spellInteger } from '../spellInteger';
import { spellUnitsAndSubunits } from '../spellUnitsAndSubunits';

interface ChineseVariant {
  language: 'zh-Hans' | 'zh-Hant';
  hundredMillion: string;
  /** The form of a lone 2 before a unit. */
  countingTwo: string;
  minusPrefix: string;
  point: string;
  /** The currencies that are counted in 元, 角 and 分, each with the name that precedes the amount. */
  yuanPrefixes: Record<string, string>;
  currencies: Grammar['currencies'];
}

function createCorrections(hundredMillion: string): RuleLayer {
  return {
    // CLDR omits the 零 for zeros after 亿. Its 兆 is ambiguous (10^6 or 10^12), so 万亿 replaces it.
    cardinal: { 1e8: `<<${hundredMillion}[>%cardinal8>]`, 1e12: null },
    // Ten is 一十 inside a number, also when it multiplies 万.
    cardinal8: { 1e5: '零一=%cardinal=', 2e5: '零=%cardinal=' },
    // On a cheque a leading ten is 壹拾 too, so the rules that add 壹 to an inner ten are removed.
    financial: { 10: '壹拾[>>]', 1e8: `<<${hundredMillion}[>%financialnumber8>]`, 1e12: null },
    financialnumber2: { 10: '=%financial=' },
    financialnumber3: { 10: null },
    financialnumber4: { 10: null },
    financialnumber8: { 10: null },
  };
}

/** An amount below one yuan omits 元, and 零 marks a missing 角 between 元 and 分. */
function spellYuan({ unitCount, subunitCount }: Amount, grammar: Grammar): string {
  const spellPart = (count: bigint, unit: string) =>
    count === 0n ? '' : spellInteger(count, grammar) + unit;
  const yuan = unitCount === 0n && subunitCount > 0n ? '' : spellCount(unitCount, ['元'], grammar);
  const jiao = spellPart(subunitCount / 10n, '角');
  const fen = spellPart(subunitCount % 10n, '分');
  const isJiaoSkipped = yuan !== '' && jiao === '' && fen !== '';
  return yuan + (isJiaoSkipped ? '零' : jiao) + fen;
}

export function createChineseGrammar(variant: ChineseVariant): Grammar {
  function spellMoney(amount: Amount, grammar: Grammar): string {
    const prefix = variant.yuanPrefixes[amount.currency];
    return prefix === undefined
      ? spellUnitsAndSubunits(amount, grammar)
      : prefix + amount.signPrefix + spellYuan(amount, grammar);
  }

  const ordinaryGrammar: Grammar = {
    formatInteger: createRuleFormatter([
      loadSpelloutRules(variant.language),
      createCorrections(variant.hundredMillion),
    ]),
    standaloneRuleSet: 'cardinal',
    isCaseless: true,
    minusPrefix: variant.minusPrefix,
    spellDecimal: spellDecimalsAsDigits(variant.point, ''),
    conjunction: '又',
    subunitSeparator: '',
    joinCount: (numeral, nounForm) => (numeral === '二' ? variant.countingTwo : numeral) + nounForm,
    currencies: variant.currencies,
  };
  const financialGrammar = { ...ordinaryGrammar, standaloneRuleSet: 'financial' };
  return {
    ...ordinaryGrammar,
    spellAmount: (amount) => spellMoney(amount, ordinaryGrammar),
    spellCheque: (_words, amount) =>
      spellMoney(amount, financialGrammar) + (amount.subunitCount === 0n ? '整' : ''),
  };
}
