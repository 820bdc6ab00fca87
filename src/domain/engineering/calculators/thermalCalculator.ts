import { defineRearrangement, type Calculator } from '../Calculator';
import { defineFormula } from '../Formula';

const LENGTH_CHANGE = defineFormula(
  'lengthChange',
  '{coefficient} × {length} × {temperatureChange}',
  ({ coefficient, length, temperatureChange }) =>
    coefficient.times(length).times(temperatureChange),
);
const COEFFICIENT = defineFormula(
  'coefficient',
  '{lengthChange} ÷ ({length} × {temperatureChange})',
  ({ lengthChange, length, temperatureChange }) =>
    lengthChange.div(length.times(temperatureChange)),
);
const LENGTH = defineFormula(
  'length',
  '{lengthChange} ÷ ({coefficient} × {temperatureChange})',
  ({ lengthChange, coefficient, temperatureChange }) =>
    lengthChange.div(coefficient.times(temperatureChange)),
  { quantityId: 'lengthChange', code: 'signMismatch' },
);
const TEMPERATURE_CHANGE = defineFormula(
  'temperatureChange',
  '{lengthChange} ÷ ({coefficient} × {length})',
  ({ lengthChange, coefficient, length }) => lengthChange.div(coefficient.times(length)),
);

export const THERMAL_CALCULATOR: Calculator = {
  rearrangements: [
    defineRearrangement(LENGTH_CHANGE),
    defineRearrangement(COEFFICIENT),
    defineRearrangement(LENGTH),
    defineRearrangement(TEMPERATURE_CHANGE),
  ],
  constraints: [
    {
      quantityIds: ['lengthChange', 'coefficient', 'length'],
      isSatisfied: ({ length, lengthChange }) => length.plus(lengthChange).greaterThan(0),
      code: 'lengthVanishes',
    },
  ],
};
