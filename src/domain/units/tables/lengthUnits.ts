import type { UnitTable } from '../UnitDefinition';

/** The base unit is the meter. The inch is that of the 1959 international yard agreement. */
export const LENGTH_UNITS = {
  meter: { symbol: 'm', definition: '1' },
  foot: { symbol: 'ft', definition: '12 inch' },
  centimeter: { symbol: 'cm', definition: '0.01 meter' },
  inch: { symbol: 'in', definition: '2.54 centimeter' },
  kilometer: { symbol: 'km', definition: '1000 meter' },
  mile: { symbol: 'mi', definition: '5280 foot' },
  millimeter: { symbol: 'mm', definition: '0.001 meter' },
  yard: { symbol: 'yd', definition: '3 foot' },
  'nautical-mile': { symbol: 'nmi', definition: '1852 meter' },
  decimeter: { symbol: 'dm', definition: '0.1 meter' },
  dekameter: { symbol: 'dam', definition: '10 meter' },
  hectometer: { symbol: 'hm', definition: '100 meter' },
  micrometer: { symbol: 'μm', definition: '1e-6 meter' },
  nanometer: { symbol: 'nm', definition: '1e-9 meter' },
  picometer: { symbol: 'pm', definition: '1e-12 meter' },
  angstrom: { symbol: 'Å', definition: '1e-10 meter' },
  thou: { symbol: 'mil', definition: '0.001 inch', isAmbiguous: true },
  point: { symbol: 'pt', definition: 'inch / 72', isAmbiguous: true },
  fathom: { symbol: 'ftm', definition: '6 foot' },
  furlong: { symbol: 'fur', definition: '660 foot' },
  'mile-scandinavian': { symbol: 'smi', definition: '10 kilometer', isAmbiguous: true },
  'astronomical-unit': { symbol: 'au', definition: '149597870700 meter' },
  'light-year': { symbol: 'ly', definition: '299792458 meter-per-second year' },
  parsec: { symbol: 'pc', definition: '648000 astronomical-unit / pi' },
} satisfies UnitTable;
