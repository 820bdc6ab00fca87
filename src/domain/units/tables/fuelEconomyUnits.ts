import type { UnitTable } from '../UnitDefinition';

/** The base unit is the meter per cubic meter. Fuel per distance is its reciprocal. */
export const FUEL_ECONOMY_UNITS = {
  'mile-per-gallon': { symbol: 'US mpg', definition: 'mile / gallon', variant: 'us' },
  'liter-per-100-kilometer': {
    symbol: 'L/100 km',
    definition: '100 kilometer / liter',
    isReciprocal: true,
  },
  'kilometer-per-liter': { symbol: 'km/L', definition: 'kilometer / liter' },
  'mile-per-gallon-imperial': {
    symbol: 'imp mpg',
    definition: 'mile / gallon-imperial',
    variant: 'imperial',
  },
  'mile-per-liter': { symbol: 'mi/L', definition: 'mile / liter' },
  'liter-per-kilometer': { symbol: 'L/km', definition: 'kilometer / liter', isReciprocal: true },
} satisfies UnitTable;
