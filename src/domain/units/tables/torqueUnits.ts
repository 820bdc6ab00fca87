import type { UnitTable } from '../UnitDefinition';

/** The base unit is the newton-meter. */
export const TORQUE_UNITS = {
  'newton-meter': { symbol: 'N·m', definition: '1' },
  'pound-force-foot': { symbol: 'lbf·ft', definition: 'pound-force foot' },
  'pound-force-inch': { symbol: 'lbf·in', definition: 'pound-force inch' },
  'kilogram-force-meter': { symbol: 'kgf·m', definition: 'kilogram-force meter' },
  'kilonewton-meter': { symbol: 'kN·m', definition: 'kilonewton meter' },
  'newton-centimeter': { symbol: 'N·cm', definition: 'newton centimeter' },
  'newton-millimeter': { symbol: 'N·mm', definition: 'newton millimeter' },
  'kilogram-force-centimeter': { symbol: 'kgf·cm', definition: 'kilogram-force centimeter' },
  'kip-foot': { symbol: 'kip·ft', definition: 'kip foot' },
  'kip-inch': { symbol: 'kip·in', definition: 'kip inch' },
} satisfies UnitTable;
