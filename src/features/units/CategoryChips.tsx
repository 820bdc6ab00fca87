import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { UNIT_CATEGORIES, type UnitCategory } from '../../domain/units/units';
import { ChipGroup } from '../../ui/ChipGroup';

interface CategoryChipsProps {
  category: UnitCategory;
  onChange: (category: UnitCategory) => void;
}

export const CategoryChips = memo(function CategoryChips({
  category,
  onChange,
}: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      options={UNIT_CATEGORIES.map((id) => ({ value: id, label: t(`units.categories.${id}`) }))}
      value={category}
      onChange={onChange}
    />
  );
});
