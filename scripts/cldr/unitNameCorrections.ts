import type { Language } from '../../src/domain/languages/Language';
import type { UnitId } from '../../src/domain/units/units';

/** Model-translated names, for where CLDR's name is missing or wrong or its patterns misspell one. */
export const UNIT_NAME_CORRECTIONS: Partial<Record<Language, Partial<Record<UnitId, string>>>> = {};
