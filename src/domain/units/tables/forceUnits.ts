import type { UnitTable } from '../UnitDefinition';

/** The base unit is the newton. */
export const FORCE_UNITS = {
  newton: { symbol: 'N', definition: '1' },
  'pound-force': { symbol: 'lbf', definition: 'pound g-force' },
  kilonewton: { symbol: 'kN', definition: '1000 newton' },
  'kilogram-force': { symbol: 'kgf', definition: 'kilogram g-force' },
  kip: { symbol: 'kip', definition: '1000 pound-force' },
  'tonne-force': { symbol: 'tf', definition: '1000 kilogram-force', isAmbiguous: true },
  meganewton: { symbol: 'MN', definition: '1e6 newton' },
  millinewton: { symbol: 'mN', definition: '0.001 newton' },
  dyne: { symbol: 'dyn', definition: '1e-5 newton' },
} satisfies UnitTable;
