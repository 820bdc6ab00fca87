import type { UnitPair } from '../units/UnitPair';
import { getUnit } from '../units/units';
import { parseQuantity } from './parseQuantity';
import type { QueryContext } from './QueryContext';
import { listSplits } from './queryNames';
import { convertQuantity, findSourceUnits, findTargetUnits, isRareReading } from './queryUnits';
import type { Reading } from './QuickAnswer';

function listUnitPairs(text: string, context: QueryContext): UnitPair[] {
  const pairsByKey = new Map<string, UnitPair>();
  for (const [sourceText, targetText] of listSplits(text, context.vocabulary.conversion)) {
    for (const fromUnitId of findSourceUnits(sourceText, context)) {
      for (const toUnitId of findTargetUnits(targetText, context)) {
        pairsByKey.set(`${fromUnitId} ${toUnitId}`, { fromUnitId, toUnitId });
      }
    }
  }
  return [...pairsByKey.values()].filter(
    ({ fromUnitId, toUnitId }) =>
      fromUnitId !== toUnitId && getUnit(fromUnitId).category === getUnit(toUnitId).category,
  );
}

/** Answers "5 kg in lb", once for each pair of units that the two names may mean. */
export function answerConversion(query: string, context: QueryContext): Reading[] {
  const quantity = parseQuantity(query, context);
  const pairs = quantity === null ? [] : listUnitPairs(quantity.unitsText, context);
  const [firstPair] = pairs;
  if (quantity === null || firstPair === undefined) {
    return [];
  }
  return pairs.map((pair) =>
    convertQuantity(
      { ...pair, value: quantity.value },
      isRareReading(pair.fromUnitId, firstPair.fromUnitId) ||
        isRareReading(pair.toUnitId, firstPair.toUnitId),
    ),
  );
}
