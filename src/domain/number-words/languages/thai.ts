import { loadSpelloutRules } from '../../cldr/loadSpelloutRules';
import { joinWithoutSpace } from '../countJoiners';
import { spellDecimalsAsDigits } from '../decimalSpellers';
import type { Grammar } from '../Grammar';
import { createRuleFormatter, type RuleLayer } from '../rbnf/createRuleFormatter';

const CORRECTIONS: RuleLayer = {
  // A final 1 is "เอ็ด" after every larger digit. CLDR applies that only after the tens.
  cardinal: {
    100: '<<ร้อย[>%alt-ones>]',
    1e3: '<<พัน[>%alt-ones>]',
    1e4: '<<หมื่น[>%alt-ones>]',
    1e5: '<<แสน[>%alt-ones>]',
    1e6: '<<ล้าน[>%alt-ones>]',
  },
};

export const thai: Grammar = {
  formatInteger: createRuleFormatter([loadSpelloutRules('th'), CORRECTIONS]),
  isCaseless: true,
  minusPrefix: 'ลบ',
  spellDecimal: spellDecimalsAsDigits('จุด', ''),
  conjunction: 'และ ',
  subunitSeparator: '',
  joinCount: joinWithoutSpace,
  spellCheque: (words, { subunitCount }) => (subunitCount === 0n ? `${words}ถ้วน` : words),
  currencies: {
    EUR: { unit: ['ยูโร'], subunit: ['เซนต์'] },
    GBP: { unit: ['ปอนด์สเตอร์ลิง'], subunit: ['เพนนี'] },
    THB: { unit: ['บาท'], subunit: ['สตางค์'] },
    USD: { unit: ['ดอลลาร์สหรัฐ'], subunit: ['เซนต์'] },
  },
};
