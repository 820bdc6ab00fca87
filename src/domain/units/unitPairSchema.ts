import { type } from 'arktype';

import { unitIdSchema } from './unitIdSchema';
import { getUnit } from './units';

export const unitPairSchema = type({ fromUnitId: unitIdSchema, toUnitId: unitIdSchema }).narrow(
  ({ fromUnitId, toUnitId }) => getUnit(fromUnitId).category === getUnit(toUnitId).category,
);
