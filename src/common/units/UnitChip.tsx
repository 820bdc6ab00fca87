import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { getUnitSymbol, type UnitId } from '../../domain/units/units';
import { Chip } from '../../ui/Chip';
import { useFormatters } from '../formatting/useFormatters';
import { UnitPicker } from './UnitPicker';
import { useUnitNames } from './useUnitNames';

interface UnitChipProps {
  /** The picker's title. A screen reader speaks it before the unit's name: "Force, Newtons". */
  label: string;
  unitId: UnitId;
  onChange: (unitId: UnitId) => void;
  /** Limits the picker to the category of `unitId`. */
  isCategoryFixed?: boolean;
  size?: 'regular' | 'small';
}

/** A chip that shows a unit's symbol and opens the unit picker. */
export function UnitChip({
  label,
  unitId,
  onChange,
  isCategoryFixed = false,
  size,
}: UnitChipProps): ReactElement {
  const { formatMath } = useFormatters();
  const { getUnitName } = useUnitNames();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        text={formatMath(getUnitSymbol(unitId))}
        label={`${label}, ${getUnitName(unitId)}`}
        size={size}
        endIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UnitPicker
          title={label}
          selectedUnitId={unitId}
          isCategoryFixed={isCategoryFixed}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
