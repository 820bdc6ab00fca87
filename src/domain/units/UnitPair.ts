import { COMMON_UNIT_IDS } from './commonUnitIds';
import { getUnit, type UnitCategory, type UnitId } from './units';

/** Two units of one category. */
export interface UnitPair {
  fromUnitId: UnitId;
  toUnitId: UnitId;
}

export function getPairCategory({ fromUnitId }: UnitPair): UnitCategory {
  return getUnit(fromUnitId).category;
}

export function getDefaultPair(category: UnitCategory): UnitPair {
  const [fromUnitId, toUnitId] = COMMON_UNIT_IDS[category];
  return { fromUnitId, toUnitId };
}

export function swapUnits({ fromUnitId, toUnitId }: UnitPair): UnitPair {
  return { fromUnitId: toUnitId, toUnitId: fromUnitId };
}

/** Puts `unitId` on `side` of `pair`. A unit that is on the other side swaps the two. */
export function replaceUnit(pair: UnitPair, side: keyof UnitPair, unitId: UnitId): UnitPair {
  const swappedPair = swapUnits(pair);
  return swappedPair[side] === unitId ? swappedPair : { ...pair, [side]: unitId };
}

/** Returns the reading of a typed unit that changes `pair` least, or its source unit without one. */
export function selectLikeliestUnit(readings: UnitId[], pair: UnitPair): UnitId {
  if (readings.includes(pair.fromUnitId)) {
    return pair.fromUnitId;
  }
  const sameCategoryUnitId = readings.find(
    (unitId) => getUnit(unitId).category === getPairCategory(pair),
  );
  return sameCategoryUnitId ?? readings[0] ?? pair.fromUnitId;
}
