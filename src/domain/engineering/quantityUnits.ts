import { Decimal } from '../numbers/Decimal';
import { convertFromBaseUnit, convertToBaseUnit } from '../units/baseUnitConversion';
import { getUnit, isUnitId, type UnitCategory, type UnitId } from '../units/units';

type DerivedKind =
  'voltage' | 'current' | 'resistance' | 'secondMoment' | 'expansion' | 'ratio' | 'count';

/** Its size in SI units is `scale`, times a power of a Unit Converter unit where it has one. */
interface DerivedUnit {
  kind: DerivedKind;
  symbol: string;
  scale?: string;
  power?: [unitId: UnitId, exponent: number];
}

/** The units that the Unit Converter has no category for. The IDs are stored. */
const DERIVED_UNITS = {
  microvolt: { kind: 'voltage', symbol: 'μV', scale: '1e-6' },
  millivolt: { kind: 'voltage', symbol: 'mV', scale: '1e-3' },
  volt: { kind: 'voltage', symbol: 'V' },
  kilovolt: { kind: 'voltage', symbol: 'kV', scale: '1e3' },
  microampere: { kind: 'current', symbol: 'μA', scale: '1e-6' },
  milliampere: { kind: 'current', symbol: 'mA', scale: '1e-3' },
  ampere: { kind: 'current', symbol: 'A' },
  kiloampere: { kind: 'current', symbol: 'kA', scale: '1e3' },
  milliohm: { kind: 'resistance', symbol: 'mΩ', scale: '1e-3' },
  ohm: { kind: 'resistance', symbol: 'Ω' },
  kilohm: { kind: 'resistance', symbol: 'kΩ', scale: '1e3' },
  megohm: { kind: 'resistance', symbol: 'MΩ', scale: '1e6' },
  'pow4-millimeter': { kind: 'secondMoment', symbol: 'mm⁴', power: ['millimeter', 4] },
  'pow4-centimeter': { kind: 'secondMoment', symbol: 'cm⁴', power: ['centimeter', 4] },
  'pow4-meter': { kind: 'secondMoment', symbol: 'm⁴' },
  'pow4-inch': { kind: 'secondMoment', symbol: 'in⁴', power: ['inch', 4] },
  'pow4-foot': { kind: 'secondMoment', symbol: 'ft⁴', power: ['foot', 4] },
  'ppm-per-kelvin': { kind: 'expansion', symbol: 'ppm/K', scale: '1e-6' },
  'ppm-per-fahrenheit': {
    kind: 'expansion',
    symbol: 'ppm/°F',
    scale: '1e-6',
    power: ['fahrenheit', -1],
  },
  'per-kelvin': { kind: 'expansion', symbol: 'K⁻¹' },
  'per-fahrenheit': { kind: 'expansion', symbol: '°F⁻¹', power: ['fahrenheit', -1] },
  percent: { kind: 'ratio', symbol: '%', scale: '0.01' },
  item: { kind: 'count', symbol: '' },
} satisfies Record<string, DerivedUnit>;

type DerivedUnitId = keyof typeof DERIVED_UNITS;
export type QuantityUnitId = UnitId | DerivedUnitId;

const DERIVED_UNIT_IDS = Object.keys(DERIVED_UNITS) as DerivedUnitId[];

/** The only temperature in a formula is a change of temperature. */
const AS_DIFFERENCE = { isDifference: true };

export function isQuantityUnitId(text: string): text is QuantityUnitId {
  return isUnitId(text) || Object.hasOwn(DERIVED_UNITS, text);
}

export function getUnitKind(unitId: QuantityUnitId): UnitCategory | DerivedKind {
  return isUnitId(unitId) ? getUnit(unitId).category : DERIVED_UNITS[unitId].kind;
}

/** A percentage or a count, which has no other unit to choose. */
export function isDimensionless(unitId: QuantityUnitId): boolean {
  return unitId === 'percent' || unitId === 'item';
}

export function getQuantityUnitSymbol(unitId: QuantityUnitId): string {
  return (isUnitId(unitId) ? getUnit(unitId) : DERIVED_UNITS[unitId]).symbol;
}

/** Returns the units that measure the same thing as `unitId`, including itself. */
export function listAlternativeUnitIds(unitId: DerivedUnitId): DerivedUnitId[] {
  return DERIVED_UNIT_IDS.filter((otherId) => getUnitKind(otherId) === getUnitKind(unitId));
}

function getDerivedFactor(unitId: DerivedUnitId): Decimal {
  const { scale = '1', power }: DerivedUnit = DERIVED_UNITS[unitId];
  if (power === undefined) {
    return new Decimal(scale);
  }
  const [sourceUnitId, exponent] = power;
  return convertToBaseUnit(new Decimal(1), sourceUnitId, AS_DIFFERENCE).pow(exponent).times(scale);
}

export function convertToSi(value: Decimal, unitId: QuantityUnitId): Decimal {
  return isUnitId(unitId)
    ? convertToBaseUnit(value, unitId, AS_DIFFERENCE)
    : value.times(getDerivedFactor(unitId));
}

export function convertFromSi(siValue: Decimal, unitId: QuantityUnitId): Decimal {
  return isUnitId(unitId)
    ? convertFromBaseUnit(siValue, unitId, AS_DIFFERENCE)
    : siValue.dividedBy(getDerivedFactor(unitId));
}
