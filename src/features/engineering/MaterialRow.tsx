import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { formatMeasurement } from '../../domain/engineering/formatMeasurement';
import {
  getMaterialCoefficient,
  MATERIAL_IDS,
  type MaterialId,
} from '../../domain/engineering/materials';
import type { QuantityUnitId } from '../../domain/engineering/quantityUnits';
import { ChoiceRow } from '../../ui/overlays/ChoiceRow';

interface MaterialRowProps {
  /** Undefined for a coefficient that is no preset. */
  materialId?: MaterialId;
  /** The unit of the coefficient's field. */
  unitId: QuantityUnitId;
  onCoefficientChange: (coefficient: string | null) => void;
}

export function MaterialRow({
  materialId,
  unitId,
  onCoefficientChange,
}: MaterialRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMath, numberFormat } = useFormatters();
  const presetOptions = useMemo(
    () =>
      MATERIAL_IDS.map((value) => ({
        value,
        label: t(`engineering.materials.${value}`),
        caption: formatMath(
          formatMeasurement(getMaterialCoefficient(value, unitId), unitId, numberFormat),
        ),
      })),
    [t, formatMath, numberFormat, unitId],
  );

  function selectMaterial(selection: MaterialId | 'custom') {
    if (selection !== 'custom') {
      onCoefficientChange(getMaterialCoefficient(selection, unitId));
    } else if (materialId !== undefined) {
      onCoefficientChange(null);
    }
  }

  return (
    <ChoiceRow
      label={t('engineering.material')}
      options={[{ value: 'custom', label: t('engineering.materials.custom') }, ...presetOptions]}
      value={materialId ?? 'custom'}
      onChange={selectMaterial}
    />
  );
}
