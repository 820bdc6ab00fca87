import type { QuantityId, QuantityRecord } from './quantities';
import type { QuantityUnitId } from './quantityUnits';

/** In display order. Calculator and variant IDs are stored, so they must not change. */
export const CALCULATOR_IDS = [
  'ohm',
  'beam',
  'pressure',
  'flow',
  'torque',
  'thermal',
  'oee',
  'takt',
] as const;

export const VARIANT_IDS = [
  'voltageCurrent',
  'voltageResistance',
  'voltagePower',
  'currentResistance',
  'currentPower',
  'resistancePower',
  'rectangle',
  'roundBar',
  'tube',
  'otherSection',
  'pipe',
  'area',
  'percentages',
  'shift',
] as const;

export type CalculatorId = (typeof CALCULATOR_IDS)[number];
export type VariantId = (typeof VARIANT_IDS)[number];

export interface EngineeringProblem {
  calculatorId: CalculatorId;
  /** Absent for a calculator that has one set of inputs. */
  variantId?: VariantId;
  /** The quantity to solve for. */
  targetId: QuantityId;
  /** The inputs as decimal strings, each in its unit. */
  values: QuantityRecord<string>;
  /** The units of the inputs and outputs. */
  unitIds: QuantityRecord<QuantityUnitId>;
}
