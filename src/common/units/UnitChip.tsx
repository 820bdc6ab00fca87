import { useState, type ReactElement } from 'react';

import type { UnitId } from '../../domain/units/units';
import { UnitButton, type UnitButtonProps } from './UnitButton';
import { UnitPicker } from './UnitPicker';

interface UnitChipProps extends Omit<UnitButtonProps, 'onPress'> {
  onChange: (unitId: UnitId) => void;
  /** Limits the picker to the category of `unitId`. */
  isCategoryFixed: boolean;
}

/** A chip that shows a unit's symbol and opens the unit picker, titled by `label`. */
export function UnitChip({
  onChange,
  isCategoryFixed,
  ...buttonProps
}: UnitChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <UnitButton {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <UnitPicker
          title={buttonProps.label}
          selectedUnitId={buttonProps.unitId}
          isCategoryFixed={isCategoryFixed}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
