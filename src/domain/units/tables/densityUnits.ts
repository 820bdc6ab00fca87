import type { UnitTable } from '../UnitDefinition';

/** The base unit is the kilogram per cubic meter. */
export const DENSITY_UNITS = {
  'kilogram-per-cubic-meter': { symbol: 'kg/m³', definition: '1' },
  'pound-per-cubic-foot': { symbol: 'lb/ft³', definition: 'pound / cubic-foot' },
  'gram-per-cubic-centimeter': { symbol: 'g/cm³', definition: 'gram / cubic-centimeter' },
  'kilogram-per-liter': { symbol: 'kg/L', definition: 'kilogram / liter' },
  'gram-per-milliliter': { symbol: 'g/mL', definition: 'gram / milliliter' },
  'gram-per-liter': { symbol: 'g/L', definition: 'gram / liter' },
  'milligram-per-liter': { symbol: 'mg/L', definition: 'milligram / liter' },
  'pound-per-cubic-inch': { symbol: 'lb/in³', definition: 'pound / cubic-inch' },
  'pound-per-gallon': { symbol: 'lb/US gal', definition: 'pound / gallon', variant: 'us' },
} satisfies UnitTable;
