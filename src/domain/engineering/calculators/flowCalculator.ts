import { defineRearrangement, type Calculator } from '../Calculator';
import { defineProduct, defineQuotient } from '../commonFormulas';
import { defineFormula, PI } from '../Formula';

const FLOW_RATE = defineProduct('flowRate', 'flowArea', 'velocity');
const VELOCITY = defineQuotient('velocity', 'flowRate', 'flowArea');
const AREA = defineQuotient('flowArea', 'flowRate', 'velocity');

const PIPE_AREA = defineFormula('flowArea', 'π × {pipeDiameter}² ÷ 4', ({ pipeDiameter }) =>
  pipeDiameter.pow(2).times(PI).div(4),
);
const PIPE_DIAMETER = defineFormula(
  'pipeDiameter',
  '√(4 × {flowRate} ÷ (π × {velocity}))',
  ({ flowRate, velocity }) => flowRate.times(4).div(velocity.times(PI)).sqrt(),
);

export const FLOW_CALCULATOR: Calculator = {
  rearrangements: [
    defineRearrangement(FLOW_RATE, { variantId: 'pipe', before: [PIPE_AREA] }),
    defineRearrangement(VELOCITY, { variantId: 'pipe', before: [PIPE_AREA] }),
    defineRearrangement(PIPE_DIAMETER, { variantId: 'pipe' }),

    defineRearrangement(FLOW_RATE, { variantId: 'area' }),
    defineRearrangement(VELOCITY, { variantId: 'area' }),
    defineRearrangement(AREA, { variantId: 'area' }),
  ],
};
