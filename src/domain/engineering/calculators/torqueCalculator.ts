import { defineRearrangement, type Calculator } from '../Calculator';
import { defineFormula, PI } from '../Formula';

/** The SI value of a rotational speed is in revolutions per second. */
const RADIANS_PER_REVOLUTION = PI.times(2);

const POWER = defineFormula(
  'shaftPower',
  '2π × {rotationalSpeed} × {torque}',
  ({ rotationalSpeed, torque }) => rotationalSpeed.times(RADIANS_PER_REVOLUTION).times(torque),
);
const TORQUE = defineFormula(
  'torque',
  '{shaftPower} ÷ (2π × {rotationalSpeed})',
  ({ shaftPower, rotationalSpeed }) =>
    shaftPower.div(rotationalSpeed.times(RADIANS_PER_REVOLUTION)),
);
const SPEED = defineFormula(
  'rotationalSpeed',
  '{shaftPower} ÷ (2π × {torque})',
  ({ shaftPower, torque }) => shaftPower.div(torque.times(RADIANS_PER_REVOLUTION)),
);

export const TORQUE_CALCULATOR: Calculator = {
  rearrangements: [
    defineRearrangement(POWER),
    defineRearrangement(TORQUE),
    defineRearrangement(SPEED),
  ],
};
