import type { UnitDefinition } from './UnitDefinition';
import { UNIT_TABLES } from './unitTables';

export type UnitCategory = keyof typeof UNIT_TABLES;

/** `UnitId` is the ID of any unit, and `UnitId<'length'>` that of a unit of length. */
export type UnitId<Category extends UnitCategory = UnitCategory> = {
  [Key in UnitCategory]: keyof (typeof UNIT_TABLES)[Key];
}[Category];

interface Unit extends UnitDefinition {
  category: UnitCategory;
}

export const UNIT_CATEGORIES = Object.keys(UNIT_TABLES) as UnitCategory[];

const UNITS_BY_ID = new Map<string, Unit>(
  UNIT_CATEGORIES.flatMap((category) =>
    Object.entries<UnitDefinition>(UNIT_TABLES[category]).map(
      ([unitId, definition]): [string, Unit] => [unitId, { ...definition, category }],
    ),
  ),
);

export function isUnitCategory(text: string): text is UnitCategory {
  return UNIT_CATEGORIES.some((category) => category === text);
}

export function isUnitId(text: string): text is UnitId {
  return UNITS_BY_ID.has(text);
}

/** Returns the units of `category`, or of every category, in display order. */
export function listUnitIds(category?: UnitCategory): UnitId[] {
  if (category === undefined) {
    return UNIT_CATEGORIES.flatMap(listUnitIds);
  }
  return Object.keys(UNIT_TABLES[category]).filter(isUnitId);
}

export function getUnit(unitId: UnitId): Unit {
  const unit = UNITS_BY_ID.get(unitId);
  if (unit === undefined) {
    throw new Error(`Unknown unitId "${unitId}"`);
  }
  return unit;
}

export function getUnitSymbol(unitId: UnitId): string {
  return getUnit(unitId).symbol;
}
