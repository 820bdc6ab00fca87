import { getUnitKind, isQuantityUnitId, type QuantityUnitId } from './quantityUnits';

export interface Quantity {
  symbol: string;
  defaultUnitId: QuantityUnitId;
  /** "ratio" is 0 to 100%. */
  range: 'positive' | 'nonNegative' | 'signed' | 'ratio';
  /** A blank field counts as 0. */
  isOptional?: boolean;
  isInteger?: boolean;
}

/** In the order of the fields on screen. The IDs are stored, so they must not change. */
// prettier-ignore
const QUANTITIES = {
  voltage: { symbol: 'V', defaultUnitId: 'volt', range: 'nonNegative' },
  current: { symbol: 'I', defaultUnitId: 'ampere', range: 'nonNegative' },
  resistance: { symbol: 'R', defaultUnitId: 'ohm', range: 'nonNegative' },
  electricPower: { symbol: 'P', defaultUnitId: 'watt', range: 'nonNegative' },

  stress: { symbol: 'σ', defaultUnitId: 'megapascal', range: 'positive' },
  moment: { symbol: 'M', defaultUnitId: 'kilonewton-meter', range: 'positive' },
  width: { symbol: 'b', defaultUnitId: 'millimeter', range: 'positive' },
  height: { symbol: 'h', defaultUnitId: 'millimeter', range: 'positive' },
  diameter: { symbol: 'd', defaultUnitId: 'millimeter', range: 'positive' },
  outerDiameter: { symbol: 'D', defaultUnitId: 'millimeter', range: 'positive' },
  innerDiameter: { symbol: 'd', defaultUnitId: 'millimeter', range: 'nonNegative' },
  secondMoment: { symbol: 'I', defaultUnitId: 'pow4-centimeter', range: 'positive' },
  fiberDistance: { symbol: 'c', defaultUnitId: 'millimeter', range: 'positive' },

  pressure: { symbol: 'p', defaultUnitId: 'kilopascal', range: 'nonNegative' },
  force: { symbol: 'F', defaultUnitId: 'newton', range: 'nonNegative' },
  area: { symbol: 'A', defaultUnitId: 'square-meter', range: 'positive' },

  flowRate: { symbol: 'Q', defaultUnitId: 'liter-per-second', range: 'nonNegative' },
  pipeDiameter: { symbol: 'd', defaultUnitId: 'millimeter', range: 'positive' },
  flowArea: { symbol: 'A', defaultUnitId: 'square-centimeter', range: 'positive' },
  velocity: { symbol: 'v', defaultUnitId: 'meter-per-second', range: 'nonNegative' },

  shaftPower: { symbol: 'P', defaultUnitId: 'kilowatt', range: 'nonNegative' },
  torque: { symbol: 'T', defaultUnitId: 'newton-meter', range: 'nonNegative' },
  rotationalSpeed: { symbol: 'n', defaultUnitId: 'revolution-per-minute', range: 'nonNegative' },

  lengthChange: { symbol: 'ΔL', defaultUnitId: 'millimeter', range: 'signed' },
  coefficient: { symbol: 'α', defaultUnitId: 'ppm-per-kelvin', range: 'signed' },
  length: { symbol: 'L', defaultUnitId: 'meter', range: 'positive' },
  temperatureChange: { symbol: 'ΔT', defaultUnitId: 'celsius', range: 'signed' },

  oee: { symbol: 'OEE', defaultUnitId: 'percent', range: 'ratio' },
  availability: { symbol: 'A', defaultUnitId: 'percent', range: 'ratio' },
  performance: { symbol: 'P', defaultUnitId: 'percent', range: 'ratio' },
  quality: { symbol: 'Q', defaultUnitId: 'percent', range: 'ratio' },
  plannedTime: { symbol: 'T', defaultUnitId: 'minute', range: 'positive' },
  downtime: { symbol: 'D', defaultUnitId: 'minute', range: 'nonNegative', isOptional: true },
  idealCycleTime: { symbol: 'C', defaultUnitId: 'second', range: 'positive' },
  totalCount: { symbol: 'N', defaultUnitId: 'item', range: 'positive', isInteger: true },
  goodCount: { symbol: 'G', defaultUnitId: 'item', range: 'nonNegative', isInteger: true },

  taktTime: { symbol: 'T', defaultUnitId: 'second', range: 'positive' },
  availableTime: { symbol: 'A', defaultUnitId: 'hour', range: 'positive' },
  breakTime: { symbol: 'B', defaultUnitId: 'minute', range: 'nonNegative', isOptional: true },
  demand: { symbol: 'D', defaultUnitId: 'item', range: 'positive' },
} satisfies Record<string, Quantity>;

export type QuantityId = keyof typeof QUANTITIES;
export type QuantityRecord<Value> = Partial<Record<QuantityId, Value>>;

export const QUANTITY_IDS = Object.keys(QUANTITIES) as QuantityId[];

export function isQuantityId(text: string): text is QuantityId {
  return Object.hasOwn(QUANTITIES, text);
}

export function getQuantity(quantityId: QuantityId): Quantity {
  return QUANTITIES[quantityId];
}

export function getChosenUnitId(
  unitIds: QuantityRecord<QuantityUnitId>,
  quantityId: QuantityId,
): QuantityUnitId {
  return unitIds[quantityId] ?? QUANTITIES[quantityId].defaultUnitId;
}

/** Checks stored data: every key is a quantity, and its value a unit that measures it. */
export function areUnitChoices(value: object): value is QuantityRecord<QuantityUnitId> {
  return Object.entries(value).every(
    ([quantityId, unitId]) =>
      isQuantityId(quantityId) &&
      isQuantityUnitId(unitId) &&
      getUnitKind(unitId) === getUnitKind(QUANTITIES[quantityId].defaultUnitId),
  );
}
