import type { UnitTable } from '../UnitDefinition';

/** The base unit is the cubic meter per second. */
export const FLOW_RATE_UNITS = {
  'liter-per-minute': { symbol: 'L/min', definition: 'liter / minute' },
  'gallon-per-minute': { symbol: 'US gpm', definition: 'gallon / minute', variant: 'us' },
  'cubic-meter-per-hour': { symbol: 'm³/h', definition: 'cubic-meter / hour' },
  'cubic-foot-per-minute': { symbol: 'ft³/min', definition: 'cubic-foot / minute' },
  'liter-per-second': { symbol: 'L/s', definition: 'liter / second' },
  'cubic-meter-per-second': { symbol: 'm³/s', definition: '1' },
  'cubic-foot-per-second': { symbol: 'ft³/s', definition: 'cubic-foot / second' },
  'liter-per-hour': { symbol: 'L/h', definition: 'liter / hour' },
  'milliliter-per-minute': { symbol: 'mL/min', definition: 'milliliter / minute' },
  'cubic-meter-per-minute': { symbol: 'm³/min', definition: 'cubic-meter / minute' },
  'cubic-meter-per-day': { symbol: 'm³/d', definition: 'cubic-meter / day' },
  'gallon-per-hour': { symbol: 'US gph', definition: 'gallon / hour', variant: 'us' },
  'gallon-imperial-per-minute': {
    symbol: 'imp gpm',
    definition: 'gallon-imperial / minute',
    variant: 'imperial',
  },
  'barrel-per-day': { symbol: 'bbl/d', definition: '42 gallon / day', isAmbiguous: true },
} satisfies UnitTable;
