import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { UnitButton } from '../../common/units/UnitButton';
import { UnitPicker } from '../../common/units/UnitPicker';
import type { QuantityId } from '../../domain/engineering/quantities';
import {
  getQuantityUnitSymbol,
  isDimensionless,
  listAlternativeUnitIds,
  type QuantityUnitId,
} from '../../domain/engineering/quantityUnits';
import { isUnitId } from '../../domain/units/units';
import { RowGroup } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { OptionRow } from '../../ui/overlays/OptionRow';
import { Sheet } from '../../ui/overlays/Sheet';

interface QuantityUnitChipProps {
  quantityId: QuantityId;
  unitId: QuantityUnitId;
  onChange: (unitId: QuantityUnitId) => void;
}

/** Opens the Unit Converter's picker, or a short list for a kind of unit that it lacks. */
export function QuantityUnitChip({
  quantityId,
  unitId,
  onChange,
}: QuantityUnitChipProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMath } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  const closeSheet = () => setIsOpen(false);
  const label = t(`engineering.quantities.${quantityId}`);
  const formatSymbol = (id: QuantityUnitId) => formatMath(getQuantityUnitSymbol(id));

  function selectUnit(selectedUnitId: QuantityUnitId) {
    closeSheet();
    onChange(selectedUnitId);
  }

  if (isDimensionless(unitId)) {
    return null;
  }
  if (isUnitId(unitId)) {
    return (
      <>
        <UnitButton label={label} unitId={unitId} size="small" onPress={openSheet} />
        {isOpen && (
          <UnitPicker
            title={label}
            selectedUnitId={unitId}
            isCategoryFixed
            onSelect={onChange}
            onClose={closeSheet}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Chip
        text={formatSymbol(unitId)}
        label={`${label}, ${formatSymbol(unitId)}`}
        size="small"
        endIcon={ChevronDown}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <RowGroup>
            {listAlternativeUnitIds(unitId).map((value) => (
              <OptionRow
                key={value}
                option={{ value, label: formatSymbol(value) }}
                isSelected={value === unitId}
                onPress={() => selectUnit(value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
