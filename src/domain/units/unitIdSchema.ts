import { type } from 'arktype';

import { isUnitId } from './units';

export const unitIdSchema = type('string').narrow(isUnitId);
