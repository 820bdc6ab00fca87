import type { UnitTable } from '../UnitDefinition';

/** The base unit is the watt. */
export const POWER_UNITS = {
  kilowatt: { symbol: 'kW', definition: '1000 watt' },
  horsepower: {
    symbol: 'hp',
    definition: '550 foot-pound-force / second',
    variant: 'mechanical',
    isAmbiguous: true,
  },
  watt: { symbol: 'W', definition: '1' },
  'horsepower-metric': {
    symbol: 'PS',
    definition: '735.49875 watt',
    variant: 'metric',
    isAmbiguous: true,
  },
  'british-thermal-unit-it-per-hour': {
    symbol: 'Btu/h',
    definition: 'british-thermal-unit-it / hour',
  },
  megawatt: { symbol: 'MW', definition: '1e6 watt' },
  gigawatt: { symbol: 'GW', definition: '1e9 watt' },
  milliwatt: { symbol: 'mW', definition: '0.001 watt' },
  microwatt: { symbol: 'μW', definition: '1e-6 watt' },
  'kilocalorie-per-hour': {
    symbol: 'kcal/h',
    definition: '4.184 kilojoule / hour',
    isAmbiguous: true,
  },
  'ton-refrigeration': {
    symbol: 'TR',
    definition: '12000 british-thermal-unit-it-per-hour',
    isAmbiguous: true,
  },
} satisfies UnitTable;
