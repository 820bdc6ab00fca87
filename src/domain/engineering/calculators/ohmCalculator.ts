import { defineRearrangement, type Calculator, type Rearrangement } from '../Calculator';
import { defineProduct, defineQuotient } from '../commonFormulas';
import type { VariantId } from '../EngineeringProblem';
import { defineFormula, type Formula } from '../Formula';

/** Two known values give the other two, and either of those can be the target. */
function defineKnownPair(
  variantId: VariantId,
  first: Formula,
  second: Formula,
): [Rearrangement, Rearrangement] {
  return [
    defineRearrangement(first, { variantId, after: [second] }),
    defineRearrangement(second, { variantId, after: [first] }),
  ];
}

export const OHM_CALCULATOR: Calculator = {
  rearrangements: [
    ...defineKnownPair(
      'currentResistance',
      defineProduct('voltage', 'current', 'resistance'),
      defineFormula('electricPower', '{current}² × {resistance}', ({ current, resistance }) =>
        current.pow(2).times(resistance),
      ),
    ),
    ...defineKnownPair(
      'voltageResistance',
      defineQuotient('current', 'voltage', 'resistance'),
      defineFormula('electricPower', '{voltage}² ÷ {resistance}', ({ voltage, resistance }) =>
        voltage.pow(2).div(resistance),
      ),
    ),
    ...defineKnownPair(
      'voltageCurrent',
      defineQuotient('resistance', 'voltage', 'current'),
      defineProduct('electricPower', 'voltage', 'current'),
    ),
    ...defineKnownPair(
      'voltagePower',
      defineQuotient('current', 'electricPower', 'voltage'),
      defineFormula('resistance', '{voltage}² ÷ {electricPower}', ({ voltage, electricPower }) =>
        voltage.pow(2).div(electricPower),
      ),
    ),
    ...defineKnownPair(
      'currentPower',
      defineQuotient('voltage', 'electricPower', 'current'),
      defineFormula('resistance', '{electricPower} ÷ {current}²', ({ electricPower, current }) =>
        electricPower.div(current.pow(2)),
      ),
    ),
    ...defineKnownPair(
      'resistancePower',
      defineFormula(
        'voltage',
        '√({electricPower} × {resistance})',
        ({ electricPower, resistance }) => electricPower.times(resistance).sqrt(),
      ),
      defineFormula(
        'current',
        '√({electricPower} ÷ {resistance})',
        ({ electricPower, resistance }) => electricPower.div(resistance).sqrt(),
      ),
    ),
  ],
};
