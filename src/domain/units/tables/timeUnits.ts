import type { UnitTable } from '../UnitDefinition';

/** The base unit is the second. The year is the Julian year. */
export const TIME_UNITS = {
  hour: { symbol: 'h', definition: '60 minute' },
  minute: { symbol: 'min', definition: '60 second' },
  second: { symbol: 's', definition: '1' },
  day: { symbol: 'd', definition: '24 hour' },
  week: { symbol: 'wk', definition: '7 day' },
  month: { symbol: 'mo', definition: '30.4375 day', isAmbiguous: true },
  year: { symbol: 'yr', definition: '365.25 day', isAmbiguous: true },
  millisecond: { symbol: 'ms', definition: '0.001 second' },
  microsecond: { symbol: 'μs', definition: '1e-6 second' },
  nanosecond: { symbol: 'ns', definition: '1e-9 second' },
  quarter: { symbol: 'qtr', definition: '91.3125 day', isAmbiguous: true },
  decade: { symbol: 'dec', definition: '3652.5 day', isAmbiguous: true },
  century: { symbol: 'cent', definition: '36525 day', isAmbiguous: true },
} satisfies UnitTable;
