import type { UnitTable } from '../UnitDefinition';

/** The base unit is the radian. */
export const ANGLE_UNITS = {
  degree: { symbol: '°', definition: 'revolution / 360' },
  radian: { symbol: 'rad', definition: '1' },
  gradian: { symbol: 'gon', definition: 'revolution / 400' },
  revolution: { symbol: 'rev', definition: '2 pi radian' },
  'arc-minute': { symbol: 'arcmin', definition: 'degree / 60' },
  'arc-second': { symbol: 'arcsec', definition: 'arc-minute / 60' },
  milliradian: { symbol: 'mrad', definition: '0.001 radian' },
} satisfies UnitTable;
