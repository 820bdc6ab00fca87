import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnit, isUnitId, listUnitIds, type UnitId } from '../../domain/units/units';
import { useFavoriteUnits } from './useFavoriteUnits';
import { useUnitNames } from './useUnitNames';

export interface UnitSection {
  title: string;
  unitIds: UnitId[];
}

interface UnitSectionOptions {
  selectedUnitId: UnitId;
  recentUnitIds: string[];
  query: string;
  isCategoryFixed: boolean;
}

/**
 * Returns the picker's sections: the favorite, recent and remaining units of the selected unit's
 * category or, given a query, the matches by category, starting with that of the best match.
 */
export function useUnitSections({
  selectedUnitId,
  recentUnitIds,
  query,
  isCategoryFixed,
}: UnitSectionOptions): UnitSection[] {
  const { t } = useTranslation();
  const { searchUnitIds } = useUnitNames();
  // The favorites are fixed on opening, so that a row does not move when its star is pressed.
  const [favoriteUnitIds] = useState(useFavoriteUnits()[0]);
  const { category } = getUnit(selectedUnitId);
  const isInCategory = (unitId: UnitId) => getUnit(unitId).category === category;

  if (query.trim() !== '') {
    const matches = searchUnitIds(query).filter((id) => !isCategoryFixed || isInCategory(id));
    return [...new Set(matches.map((id) => getUnit(id).category))].map((matchCategory) => ({
      title: t(`units.categories.${matchCategory}`),
      unitIds: matches.filter((id) => getUnit(id).category === matchCategory),
    }));
  }

  const favorites = favoriteUnitIds.filter(isInCategory);
  const recents = [...new Set([selectedUnitId, ...recentUnitIds.filter(isUnitId)])].filter(
    (id) => !favorites.includes(id),
  );
  const others = listUnitIds(category).filter(
    (id) => !favorites.includes(id) && !recents.includes(id),
  );
  return [
    { title: t('units.favorites'), unitIds: favorites },
    { title: t('units.recent'), unitIds: recents },
    { title: t(`units.categories.${category}`), unitIds: others },
  ];
}
