import { useState } from 'react';

import type { ToolParams } from '../../common/routes/routes';
import { definePreference, usePreference } from '../../common/settings/usePreference';
import {
  getDefaultPair,
  getPairCategory,
  replaceUnit,
  swapUnits,
  type UnitPair,
} from '../../domain/units/UnitPair';
import { unitPairSchema } from '../../domain/units/unitPairSchema';
import { getUnit, isUnitCategory, type UnitCategory, type UnitId } from '../../domain/units/units';

/** The last pair of each category that has been used, newest first. */
const RECENT_PAIRS_PREFERENCE = definePreference({
  key: 'units.recentPairs',
  schema: unitPairSchema.array(),
  defaultValue: [],
});

interface UnitPairState {
  pair: UnitPair;
  selectCategory: (category: UnitCategory) => void;
  /** A unit of another category changes the category too. */
  selectUnit: (side: keyof UnitPair, unitId: UnitId) => void;
  swapPair: () => void;
}

export function useUnitPair({ inputs, sectionId = '' }: ToolParams<'unit'>): UnitPairState {
  const [recentPairs, setRecentPairs] = usePreference(RECENT_PAIRS_PREFERENCE);

  const getRecentPair = (category: UnitCategory) =>
    recentPairs.find((recentPair) => getPairCategory(recentPair) === category) ??
    getDefaultPair(category);

  const [pair, setPair] = useState((): UnitPair => {
    if (inputs !== undefined) {
      return { fromUnitId: inputs.fromUnitId, toUnitId: inputs.toUnitId };
    }
    return isUnitCategory(sectionId)
      ? getRecentPair(sectionId)
      : (recentPairs[0] ?? getDefaultPair('length'));
  });

  const getPair = (category: UnitCategory) =>
    category === getPairCategory(pair) ? pair : getRecentPair(category);

  function changePair(newPair: UnitPair) {
    const otherPairs = recentPairs.filter(
      (recentPair) => getPairCategory(recentPair) !== getPairCategory(newPair),
    );
    setPair(newPair);
    setRecentPairs([newPair, ...otherPairs]);
  }

  return {
    pair,
    selectCategory: (category) => changePair(getPair(category)),
    selectUnit: (side, unitId) =>
      changePair(replaceUnit(getPair(getUnit(unitId).category), side, unitId)),
    swapPair: () => changePair(swapUnits(pair)),
  };
}
