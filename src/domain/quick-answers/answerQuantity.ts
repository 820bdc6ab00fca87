import type { UnitId } from '../units/units';
import { parseQuantity } from './parseQuantity';
import type { QueryContext } from './QueryContext';
import { listSplits } from './queryNames';
import {
  convertQuantity,
  findSourceUnits,
  findTargetUnits,
  isRareReading,
  listCommonUnits,
} from './queryUnits';
import type { Reading } from './QuickAnswer';
import type { WordMatcher } from './WordMatcher';

/** The unit of similar size in the other system, where it is not the category's first choice. */
const COUNTERPART_UNIT_IDS: Partial<Record<UnitId, UnitId>> = {
  kilometer: 'mile',
  mile: 'kilometer',
  centimeter: 'inch',
  millimeter: 'inch',
  inch: 'centimeter',
  gram: 'ounce',
  ounce: 'gram',
  milliliter: 'fluid-ounce',
  'fluid-ounce': 'milliliter',
  'fluid-ounce-imperial': 'milliliter',
  acre: 'hectare',
  hectare: 'acre',
};

/** The first target leads. A rare reading gets only that target, as a secondary answer. */
function convertToCommonUnits(value: string, fromUnitId: UnitId, isRare: boolean): Reading[] {
  const unitIds = [COUNTERPART_UNIT_IDS[fromUnitId] ?? fromUnitId, ...listCommonUnits(fromUnitId)];
  return [...new Set(unitIds)]
    .filter((toUnitId) => toUnitId !== fromUnitId)
    .slice(0, isRare ? 1 : undefined)
    .map((toUnitId, index) =>
      convertQuantity({ value, fromUnitId, toUnitId }, isRare || index > 0),
    );
}

/** Also accepts a connecting word that is still being typed, such as the "i" of "5 kg i". */
function startsWithConnector(text: string, { atStart, words }: WordMatcher): boolean {
  return atStart.test(text) || words.some((word) => word.startsWith(text));
}

/** Answers "5 kg" in the common units of its category, also while its target is unfinished. */
export function answerQuantity(query: string, context: QueryContext): Reading[] {
  const quantity = parseQuantity(query, context);
  if (quantity === null) {
    return [];
  }
  const { value, unitsText } = quantity;
  const connectors = context.vocabulary.conversion;
  const splits = listSplits(unitsText, connectors).filter(
    ([, targetText]) => startsWithConnector(targetText, connectors) && !/\d/.test(targetText),
  );
  for (const [sourceText, targetText] of [[unitsText, ''] as const, ...splits]) {
    const sources = [...new Set(findSourceUnits(sourceText, context))];
    const [firstSource] = sources;
    if (firstSource !== undefined) {
      const readings = sources.flatMap((source) =>
        convertToCommonUnits(value, source, isRareReading(source, firstSource)),
      );
      const targets = findTargetUnits(targetText, context);
      const isIncompatible = targets.length > 0 && !targets.some((id) => sources.includes(id));
      return isIncompatible
        ? [...readings, { status: 'error', tool: 'unit', code: 'incompatibleUnits' }]
        : readings;
    }
  }
  return [];
}
