import type { TFunction } from 'i18next';

import { loadUnitNames } from '../../domain/cldr/loadUnitNames';
import type { Language } from '../../domain/languages/Language';
import { createUnitLookup, type UnitLookup } from '../../domain/units/createUnitLookup';
import { getUnit, type UnitId } from '../../domain/units/units';
import type { Translations } from '../../i18n/loadTranslations';

/** The lookup knows the names of the interface language and of English. */
export interface UnitNames extends UnitLookup {
  /** Returns a name that no other unit of the category has, for example "Gallons (US)". */
  getUnitName: (unitId: UnitId) => string;
}

/** A unit that CLDR has no name for. A test checks that every unit has one name or the other. */
type TranslatedUnitId = keyof Translations['units']['names'];

const unitNamesCache = new Map<Language, UnitNames>();

function listCldrNames(unitId: UnitId, language: Language): string[] {
  return loadUnitNames(language)[unitId]?.split('|') ?? [];
}

function createUnitNames(language: Language, t: TFunction): UnitNames {
  function getUnitName(unitId: UnitId): string {
    const [name] = listCldrNames(unitId, language);
    if (name === undefined) {
      return t(`units.names.${unitId as TranslatedUnitId}`);
    }
    const { variant } = getUnit(unitId);
    return variant === undefined ? name : t(`units.variants.${variant}`, { name });
  }

  const lookup = createUnitLookup((unitId) => [
    ...new Set([
      getUnitName(unitId),
      ...listCldrNames(unitId, language),
      ...listCldrNames(unitId, 'en'),
    ]),
  ]);
  return { ...lookup, getUnitName };
}

/** Returns one object per language, so that its search index is built once. `t` is that language's. */
export function getUnitNames(language: Language, t: TFunction): UnitNames {
  const unitNames = unitNamesCache.get(language) ?? createUnitNames(language, t);
  unitNamesCache.set(language, unitNames);
  return unitNames;
}
