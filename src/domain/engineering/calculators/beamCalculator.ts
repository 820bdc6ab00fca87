import { defineRearrangement, type Calculator } from '../Calculator';
import { defineFormula, PI, type Formula } from '../Formula';
import type { QuantityId } from '../quantities';

const STRESS = defineFormula(
  'stress',
  '{moment} × {fiberDistance} ÷ {secondMoment}',
  ({ moment, fiberDistance, secondMoment }) => moment.times(fiberDistance).div(secondMoment),
);
const MOMENT = defineFormula(
  'moment',
  '{stress} × {secondMoment} ÷ {fiberDistance}',
  ({ stress, secondMoment, fiberDistance }) => stress.times(secondMoment).div(fiberDistance),
);
const SECOND_MOMENT = defineFormula(
  'secondMoment',
  '{moment} × {fiberDistance} ÷ {stress}',
  ({ moment, fiberDistance, stress }) => moment.times(fiberDistance).div(stress),
);
const FIBER_DISTANCE = defineFormula(
  'fiberDistance',
  '{stress} × {secondMoment} ÷ {moment}',
  ({ stress, secondMoment, moment }) => stress.times(secondMoment).div(moment),
);

/** The neutral axis of a symmetric section is at half its depth. */
function defineHalfDepth(depthId: QuantityId): Formula {
  return defineFormula('fiberDistance', `{${depthId}} ÷ 2`, (values) => values[depthId].div(2));
}

const RECTANGLE_PROPERTIES = [
  defineFormula('secondMoment', '{width} × {height}³ ÷ 12', ({ width, height }) =>
    width.times(height.pow(3)).div(12),
  ),
  defineHalfDepth('height'),
];
const WIDTH = defineFormula(
  'width',
  '6 × {moment} ÷ ({stress} × {height}²)',
  ({ moment, stress, height }) => moment.times(6).div(stress.times(height.pow(2))),
);
const HEIGHT = defineFormula(
  'height',
  '√(6 × {moment} ÷ ({stress} × {width}))',
  ({ moment, stress, width }) => moment.times(6).div(stress.times(width)).sqrt(),
);

const ROUND_BAR_PROPERTIES = [
  defineFormula('secondMoment', 'π × {diameter}⁴ ÷ 64', ({ diameter }) =>
    diameter.pow(4).times(PI).div(64),
  ),
  defineHalfDepth('diameter'),
];
const DIAMETER = defineFormula(
  'diameter',
  '³√(32 × {moment} ÷ (π × {stress}))',
  ({ moment, stress }) => moment.times(32).div(stress.times(PI)).cbrt(),
);

const TUBE_PROPERTIES = [
  defineFormula(
    'secondMoment',
    'π × ({outerDiameter}⁴ − {innerDiameter}⁴) ÷ 64',
    ({ outerDiameter, innerDiameter }) =>
      outerDiameter.pow(4).minus(innerDiameter.pow(4)).times(PI).div(64),
  ),
  defineHalfDepth('outerDiameter'),
];
const INNER_DIAMETER = defineFormula(
  'innerDiameter',
  '⁴√({outerDiameter}⁴ − 32 × {moment} × {outerDiameter} ÷ (π × {stress}))',
  ({ outerDiameter, moment, stress }) => {
    const loadTerm = moment.times(outerDiameter).times(32).div(stress.times(PI));
    return outerDiameter.pow(4).minus(loadTerm).sqrt().sqrt();
  },
  { quantityId: 'outerDiameter', code: 'sectionTooWeak' },
);

export const BEAM_CALCULATOR: Calculator = {
  rearrangements: [
    defineRearrangement(STRESS, { variantId: 'rectangle', before: RECTANGLE_PROPERTIES }),
    defineRearrangement(MOMENT, { variantId: 'rectangle', before: RECTANGLE_PROPERTIES }),
    defineRearrangement(WIDTH, { variantId: 'rectangle' }),
    defineRearrangement(HEIGHT, { variantId: 'rectangle' }),

    defineRearrangement(STRESS, { variantId: 'roundBar', before: ROUND_BAR_PROPERTIES }),
    defineRearrangement(MOMENT, { variantId: 'roundBar', before: ROUND_BAR_PROPERTIES }),
    defineRearrangement(DIAMETER, { variantId: 'roundBar' }),

    // The outer diameter is the root of a quartic, so it has no rearrangement.
    defineRearrangement(STRESS, { variantId: 'tube', before: TUBE_PROPERTIES }),
    defineRearrangement(MOMENT, { variantId: 'tube', before: TUBE_PROPERTIES }),
    defineRearrangement(INNER_DIAMETER, { variantId: 'tube' }),

    defineRearrangement(STRESS, { variantId: 'otherSection' }),
    defineRearrangement(MOMENT, { variantId: 'otherSection' }),
    defineRearrangement(SECOND_MOMENT, { variantId: 'otherSection' }),
    defineRearrangement(FIBER_DISTANCE, { variantId: 'otherSection' }),
  ],
  constraints: [
    {
      quantityIds: ['innerDiameter', 'outerDiameter'],
      isSatisfied: ({ innerDiameter, outerDiameter }) => innerDiameter.lessThan(outerDiameter),
      code: 'boreTooLarge',
    },
  ],
};
