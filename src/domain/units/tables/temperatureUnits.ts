import type { UnitTable } from '../UnitDefinition';

/** The base unit is the kelvin. `definition` is the size of one degree. */
export const TEMPERATURE_UNITS = {
  celsius: { symbol: '°C', definition: 'kelvin', offset: '273.15' },
  fahrenheit: { symbol: '°F', definition: 'rankine', offset: '459.67' },
  kelvin: { symbol: 'K', definition: '1' },
  rankine: { symbol: '°R', definition: '5 kelvin / 9' },
} satisfies UnitTable;
