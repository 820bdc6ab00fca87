import type { UnitTable } from '../UnitDefinition';

/** The base unit is the meter per second squared. */
export const ACCELERATION_UNITS = {
  'meter-per-square-second': { symbol: 'm/s²', definition: '1' },
  'g-force': { symbol: 'g₀', definition: '9.80665 meter-per-square-second', isAmbiguous: true },
  'foot-per-square-second': { symbol: 'ft/s²', definition: 'foot / second second' },
  'centimeter-per-square-second': { symbol: 'cm/s²', definition: 'centimeter / second second' },
  'inch-per-square-second': { symbol: 'in/s²', definition: 'inch / second second' },
} satisfies UnitTable;
