import { defineRearrangement, type Calculator } from '../Calculator';
import { defineFormula } from '../Formula';

const TAKT_TIME = defineFormula(
  'taktTime',
  '({availableTime} − {breakTime}) ÷ {demand}',
  ({ availableTime, breakTime, demand }) => availableTime.minus(breakTime).div(demand),
);
const AVAILABLE_TIME = defineFormula(
  'availableTime',
  '{taktTime} × {demand} + {breakTime}',
  ({ taktTime, demand, breakTime }) => taktTime.times(demand).plus(breakTime),
);
const BREAK_TIME = defineFormula(
  'breakTime',
  '{availableTime} − {taktTime} × {demand}',
  ({ availableTime, taktTime, demand }) => availableTime.minus(taktTime.times(demand)),
  { quantityId: 'availableTime', code: 'notEnoughTime' },
);
const DEMAND = defineFormula(
  'demand',
  '({availableTime} − {breakTime}) ÷ {taktTime}',
  ({ availableTime, breakTime, taktTime }) => availableTime.minus(breakTime).div(taktTime),
);

export const TAKT_CALCULATOR: Calculator = {
  rearrangements: [
    defineRearrangement(TAKT_TIME),
    defineRearrangement(AVAILABLE_TIME),
    defineRearrangement(BREAK_TIME),
    defineRearrangement(DEMAND),
  ],
  constraints: [
    {
      quantityIds: ['breakTime', 'availableTime'],
      isSatisfied: ({ breakTime, availableTime }) => breakTime.lessThan(availableTime),
      code: 'breaksTooLong',
    },
  ],
};
