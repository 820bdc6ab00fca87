import type { UnitTable } from '../UnitDefinition';

/** The base unit is the meter per second. */
export const SPEED_UNITS = {
  'kilometer-per-hour': { symbol: 'km/h', definition: 'kilometer / hour' },
  'mile-per-hour': { symbol: 'mph', definition: 'mile / hour' },
  'meter-per-second': { symbol: 'm/s', definition: '1' },
  'foot-per-second': { symbol: 'ft/s', definition: 'foot / second' },
  knot: { symbol: 'kn', definition: 'nautical-mile / hour' },
  'kilometer-per-second': { symbol: 'km/s', definition: 'kilometer / second' },
  'centimeter-per-second': { symbol: 'cm/s', definition: 'centimeter / second' },
  'millimeter-per-second': { symbol: 'mm/s', definition: 'millimeter / second' },
  'inch-per-second': { symbol: 'in/s', definition: 'inch / second' },
  'meter-per-minute': { symbol: 'm/min', definition: 'meter / minute' },
  'foot-per-minute': { symbol: 'ft/min', definition: 'foot / minute' },
  'millimeter-per-minute': { symbol: 'mm/min', definition: 'millimeter / minute' },
  'inch-per-minute': { symbol: 'in/min', definition: 'inch / minute' },
} satisfies UnitTable;
