import { defineRearrangement, type Calculator, type Rearrangement } from '../Calculator';
import { defineQuotient } from '../commonFormulas';
import { defineFormula } from '../Formula';
import type { QuantityId } from '../quantities';

const OEE = defineFormula(
  'oee',
  '{availability} × {performance} × {quality}',
  ({ availability, performance, quality }) => availability.times(performance).times(quality),
);

const SHIFT_FACTORS = [
  defineFormula(
    'availability',
    '({plannedTime} − {downtime}) ÷ {plannedTime}',
    ({ plannedTime, downtime }) => plannedTime.minus(downtime).div(plannedTime),
  ),
  defineFormula(
    'performance',
    '{idealCycleTime} × {totalCount} ÷ ({plannedTime} − {downtime})',
    ({ idealCycleTime, totalCount, plannedTime, downtime }) =>
      idealCycleTime.times(totalCount).div(plannedTime.minus(downtime)),
    { quantityId: 'idealCycleTime', code: 'cycleTimeTooLong' },
  ),
  defineQuotient('quality', 'goodCount', 'totalCount'),
];

/** Solves for the factor that a given OEE requires of the other two. */
function defineRequiredFactor(
  factorId: QuantityId,
  [firstId, secondId]: [QuantityId, QuantityId],
): Rearrangement {
  const formula = defineFormula(
    factorId,
    `{oee} ÷ ({${firstId}} × {${secondId}})`,
    (values) => values.oee.div(values[firstId].times(values[secondId])),
    { quantityId: 'oee', code: 'oeeUnreachable' },
  );
  return defineRearrangement(formula, { variantId: 'percentages' });
}

export const OEE_CALCULATOR: Calculator = {
  rearrangements: [
    defineRearrangement(OEE, { variantId: 'percentages' }),
    defineRequiredFactor('availability', ['performance', 'quality']),
    defineRequiredFactor('performance', ['availability', 'quality']),
    defineRequiredFactor('quality', ['availability', 'performance']),
    defineRearrangement(OEE, { variantId: 'shift', before: SHIFT_FACTORS }),
  ],
  constraints: [
    {
      quantityIds: ['downtime', 'plannedTime'],
      isSatisfied: ({ downtime, plannedTime }) => downtime.lessThan(plannedTime),
      code: 'downtimeTooLong',
    },
    {
      quantityIds: ['goodCount', 'totalCount'],
      isSatisfied: ({ goodCount, totalCount }) => goodCount.lessThanOrEqualTo(totalCount),
      code: 'tooManyGoodParts',
    },
  ],
};
