import type { UnitTable } from '../UnitDefinition';

/** The base unit is the pascal. Columns of mercury and water have their conventional densities. */
export const PRESSURE_UNITS = {
  bar: { symbol: 'bar', definition: '100000 pascal' },
  'pound-force-per-square-inch': { symbol: 'psi', definition: 'pound-force / square-inch' },
  kilopascal: { symbol: 'kPa', definition: '1000 pascal' },
  atmosphere: { symbol: 'atm', definition: '101325 pascal', isAmbiguous: true },
  'millimeter-ofhg': { symbol: 'mmHg', definition: '133.322387415 pascal', isAmbiguous: true },
  pascal: { symbol: 'Pa', definition: '1' },
  megapascal: { symbol: 'MPa', definition: '1e6 pascal' },
  gigapascal: { symbol: 'GPa', definition: '1e9 pascal' },
  hectopascal: { symbol: 'hPa', definition: '100 pascal' },
  millibar: { symbol: 'mbar', definition: '0.001 bar' },
  'newton-per-square-millimeter': { symbol: 'N/mm²', definition: 'newton / square-millimeter' },
  'kilonewton-per-square-meter': { symbol: 'kN/m²', definition: 'kilonewton / square-meter' },
  'kilogram-force-per-square-centimeter': {
    symbol: 'kgf/cm²',
    definition: 'kilogram-force / square-centimeter',
  },
  'kip-per-square-inch': { symbol: 'ksi', definition: 'kip / square-inch' },
  'pound-force-per-square-foot': { symbol: 'psf', definition: 'pound-force / square-foot' },
  'inch-ofhg': { symbol: 'inHg', definition: '25.4 millimeter-ofhg', isAmbiguous: true },
  torr: { symbol: 'Torr', definition: 'atmosphere / 760' },
  'meter-ofwater': { symbol: 'mH₂O', definition: '9806.65 pascal', isAmbiguous: true },
  'millimeter-ofwater': { symbol: 'mmH₂O', definition: '9.80665 pascal', isAmbiguous: true },
  'inch-ofwater': { symbol: 'inH₂O', definition: '249.08891 pascal', isAmbiguous: true },
} satisfies UnitTable;
