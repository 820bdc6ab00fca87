import type { UnitTable } from '../UnitDefinition';

/** The base unit is the joule. A calorie or Btu without "-it" is thermochemical, as in CLDR. */
export const ENERGY_UNITS = {
  kilocalorie: { symbol: 'kcal', definition: '4.184 kilojoule', isAmbiguous: true },
  kilojoule: { symbol: 'kJ', definition: '1000 joule' },
  joule: { symbol: 'J', definition: '1' },
  'kilowatt-hour': { symbol: 'kWh', definition: 'kilowatt hour' },
  'british-thermal-unit-it': {
    symbol: 'Btu',
    definition: '1055.05585262 joule',
    isAmbiguous: true,
  },
  calorie: { symbol: 'cal', definition: '4.184 joule', isAmbiguous: true },
  'watt-hour': { symbol: 'Wh', definition: 'watt hour' },
  'megawatt-hour': { symbol: 'MWh', definition: 'megawatt hour' },
  'gigawatt-hour': { symbol: 'GWh', definition: 'gigawatt hour' },
  millijoule: { symbol: 'mJ', definition: '0.001 joule' },
  megajoule: { symbol: 'MJ', definition: '1e6 joule' },
  gigajoule: { symbol: 'GJ', definition: '1e9 joule' },
  'foot-pound-force': { symbol: 'ft·lbf', definition: 'foot pound-force' },
  'calorie-it': {
    symbol: 'cal (IT)',
    definition: '4.1868 joule',
    variant: 'international',
    isAmbiguous: true,
  },
  'british-thermal-unit': {
    symbol: 'Btu (th)',
    definition: '453.59237 calorie / 1.8',
    variant: 'thermochemical',
    isAmbiguous: true,
  },
  'therm-us': { symbol: 'US thm', definition: '105.4804 megajoule', isAmbiguous: true },
  electronvolt: { symbol: 'eV', definition: '1.602176634e-19 joule' },
  kiloelectronvolt: { symbol: 'keV', definition: '1000 electronvolt' },
  megaelectronvolt: { symbol: 'MeV', definition: '1e6 electronvolt' },
} satisfies UnitTable;
