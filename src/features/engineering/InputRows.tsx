import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { NumberFieldRow } from '../../common/number-input/NumberFieldRow';
import type { VariantId } from '../../domain/engineering/EngineeringProblem';
import type { QuantityError } from '../../domain/engineering/Formula';
import { findMaterialId, getMaterialCoefficient } from '../../domain/engineering/materials';
import { getChosenUnitId } from '../../domain/engineering/quantities';
import type { QuantityUnitId } from '../../domain/engineering/quantityUnits';
import { getVariantKind, listVariantIds } from '../../domain/engineering/rearrangementChoices';
import { RowGroup } from '../../ui/Card';
import { ChoiceRow } from '../../ui/overlays/ChoiceRow';
import { formatQuantityLabel } from './formatQuantityLabel';
import { MaterialRow } from './MaterialRow';
import { QuantityUnitChip } from './QuantityUnitChip';
import type { EngineeringForm, QuantityField } from './useEngineeringForm';

interface InputRowsProps {
  form: EngineeringForm;
  error?: QuantityError;
  onVariantChange: (variantId: VariantId) => void;
}

/** The choice of variant or material, and a field for each input. */
export function InputRows({ form, error, onVariantChange }: InputRowsProps): ReactElement {
  const { t } = useTranslation();
  const context = { ...useFormatters(), t };
  const { calculatorId, variantId, unitIds } = form.problem;
  const coefficientField = form.inputFields.find(({ quantityId }) => quantityId === 'coefficient');
  const coefficientUnitId = getChosenUnitId(unitIds, 'coefficient');
  const materialId = coefficientField?.value
    ? findMaterialId(coefficientField.value, coefficientUnitId)
    : undefined;

  // A typed number stays as typed when its unit changes. A preset stays the same material.
  function changeUnit(field: QuantityField, unitId: QuantityUnitId) {
    form.setUnitId(field.quantityId, unitId);
    if (field === coefficientField && materialId !== undefined) {
      field.setValue(getMaterialCoefficient(materialId, unitId));
    }
  }

  function renderField(field: QuantityField) {
    const { quantityId } = field;
    const unitId = getChosenUnitId(unitIds, quantityId);
    const unitChip = (
      <QuantityUnitChip
        quantityId={quantityId}
        unitId={unitId}
        onChange={(nextUnitId) => changeUnit(field, nextUnitId)}
      />
    );
    return (
      <NumberFieldRow
        key={quantityId}
        label={formatQuantityLabel(quantityId, context)}
        field={field}
        suffix={unitId === 'percent' ? '%' : unitChip}
        errorMessage={
          error?.quantityId === quantityId ? t(`engineering.errors.${error.code}`) : undefined
        }
      />
    );
  }

  return (
    <RowGroup>
      {variantId && (
        <ChoiceRow
          label={t(`engineering.${getVariantKind(calculatorId)}`)}
          options={listVariantIds(calculatorId).map((value) => ({
            value,
            label: t(`engineering.variants.${value}`),
          }))}
          value={variantId}
          onChange={onVariantChange}
        />
      )}
      {coefficientField && (
        <MaterialRow
          materialId={materialId}
          unitId={coefficientUnitId}
          onCoefficientChange={coefficientField.setValue}
        />
      )}
      {form.inputFields.map(renderField)}
    </RowGroup>
  );
}
