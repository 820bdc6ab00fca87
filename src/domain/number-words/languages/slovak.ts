import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { spellDecimalsAsFraction } from '../decimalSpellers';
import type { Grammar, Noun } from '../Grammar';
import { selectCzechPlural } from '../pluralRules';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  masculine: {
    // CLDR has "jednasto" and "jedna tisíc", and splits groups that are written as one word.
    100: 'sto[>>]',
    200: '<%feminine<sto[>>]',
    1e3: 'tisíc[ >>]',
    2e3: 'dvetisíc[ >>]',
    3e3: '<<tisíc[ >>]',
    // "Miliarda" is feminine. CLDR has "jeden miliarda" and "päť miliardov".
    1e9: '<%jedna< $(cardinal,one{miliarda}few{miliardy}other{miliárd})$[ >>]',
  },
  // Only 1 and 2 themselves agree with the noun. CLDR also inflects the end of a compound.
  jedna: { 0: '=%feminine=', 3: '=%masculine=' },
  jedno: { 0: '=%neuter=', 3: '=%masculine=' },
};

const CENT: Noun = ['cent', 'centy', 'centov'];

export const slovak: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('sk'), CORRECTIONS], selectCzechPlural),
  genders: { jedna: /[aá]$/, jedno: /^euro|^\S+[eé] / },
  selectPlural: selectCzechPlural,
  minusPrefix: 'mínus ',
  spellDecimal: spellDecimalsAsFraction({
    whole: ['celá', 'celé', 'celých'],
    tenths: ['desatina', 'desatiny', 'desatín'],
    hundredths: ['stotina', 'stotiny', 'stotín'],
  }),
  conjunction: ' a ',
  currencies: {
    EUR: { unit: ['euro', 'eurá', 'eur'], subunit: CENT },
    GBP: { unit: ['libra', 'libry', 'libier'], subunit: ['penca', 'pence', 'pencí'] },
    USD: { unit: ['dolár', 'doláre', 'dolárov'], subunit: CENT },
    // CLDR has a wrong plural for this one.
    DOP: { unit: ['dominikánske peso', 'dominikánske pesos', 'dominikánskych pesos'] },
  },
};
