import { unitIdSchema } from '../../domain/units/unitIdSchema';
import type { UnitId } from '../../domain/units/units';
import { definePreference, usePreference } from '../settings/usePreference';

const FAVORITES_PREFERENCE = definePreference({
  key: 'units.favorites',
  schema: unitIdSchema.array(),
  defaultValue: [],
});

/** Returns the user's favorite units, and a function that adds or removes one. */
export function useFavoriteUnits(): [UnitId[], (unitId: UnitId) => void] {
  const [favoriteUnitIds, setFavoriteUnitIds] = usePreference(FAVORITES_PREFERENCE);
  const toggleFavorite = (unitId: UnitId) =>
    setFavoriteUnitIds(
      favoriteUnitIds.includes(unitId)
        ? favoriteUnitIds.filter((favoriteId) => favoriteId !== unitId)
        : [...favoriteUnitIds, unitId],
    );
  return [favoriteUnitIds, toggleFavorite];
}
