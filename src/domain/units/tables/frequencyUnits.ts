import type { UnitTable } from '../UnitDefinition';

/** The base unit is the hertz. One revolution counts as one cycle, so 1 Hz is 2π rad/s. */
export const FREQUENCY_UNITS = {
  hertz: { symbol: 'Hz', definition: '1' },
  'revolution-per-minute': { symbol: 'rpm', definition: 'hertz / 60' },
  'radian-per-second': { symbol: 'rad/s', definition: 'hertz / 2 pi', isAmbiguous: true },
  kilohertz: { symbol: 'kHz', definition: '1000 hertz' },
  megahertz: { symbol: 'MHz', definition: '1e6 hertz' },
  gigahertz: { symbol: 'GHz', definition: '1e9 hertz' },
  terahertz: { symbol: 'THz', definition: '1e12 hertz' },
  'degree-per-second': { symbol: '°/s', definition: 'hertz / 360', isAmbiguous: true },
} satisfies UnitTable;
