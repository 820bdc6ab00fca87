import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { getUnitSymbol, type UnitId } from '../../domain/units/units';
import { Chip } from '../../ui/Chip';
import { useFormatters } from '../formatting/useFormatters';
import { useUnitNames } from './useUnitNames';

interface UnitButtonProps {
  /** A screen reader speaks it before the unit's name: "Force, Newtons". */
  label: string;
  unitId: UnitId;
  size?: 'regular' | 'small';
  onPress: () => void;
}

/** A chip that shows a unit's symbol. */
export function UnitButton({ label, unitId, size, onPress }: UnitButtonProps): ReactElement {
  const { formatMath } = useFormatters();
  const { getUnitName } = useUnitNames();
  return (
    <Chip
      text={formatMath(getUnitSymbol(unitId))}
      label={`${label}, ${getUnitName(unitId)}`}
      size={size}
      endIcon={ChevronDown}
      onPress={onPress}
    />
  );
}
