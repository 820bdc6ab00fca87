import { useState } from 'react';

import { getAmountRules } from '../../common/money/moneyFieldRules';
import { useToolCurrency } from '../../common/money/useToolCurrency';
import { useNumberField, type NumberField } from '../../common/number-input/useNumberField';
import type { ToolParams } from '../../common/routes/routes';
import {
  PERCENTAGE_MODES,
  type PercentageFieldId,
  type PercentageMode,
  type PercentageQuestion,
  type PercentOperation,
} from '../../domain/percentage/PercentageQuestion';

const SIGNED = { allowsNegative: true };

export interface PercentageForm {
  mode: PercentageMode;
  operation: PercentOperation;
  currency: string;
  /** Modes share their fields, so a number survives a change of mode. */
  fields: Record<PercentageFieldId, NumberField>;
  setMode: (mode: PercentageMode) => void;
  setOperation: (operation: PercentOperation) => void;
  setCurrency: (currency: string) => void;
  clearFields: () => void;
}

export function usePercentageForm({
  inputs,
  sectionId,
  receivedValue,
}: ToolParams<'percent'> = {}): PercentageForm {
  const [mode, setMode] = useState(
    inputs?.mode ?? PERCENTAGE_MODES.find((modeId) => modeId === sectionId) ?? 'percentOf',
  );
  const [operation, setOperation] = useState(
    inputs?.mode === 'addSubtract' ? inputs.operation : 'add',
  );
  const [currency, setCurrency] = useToolCurrency(
    'percent.currency',
    inputs?.mode === 'discount' ? inputs.currency : undefined,
  );
  const initialValues: Partial<Record<PercentageFieldId, string>> = inputs ?? {
    base: receivedValue,
    price: receivedValue,
  };
  const fields = {
    percent: useNumberField(initialValues.percent, { allowsNegative: mode !== 'discount' }),
    base: useNumberField(initialValues.base, SIGNED),
    part: useNumberField(initialValues.part, SIGNED),
    newValue: useNumberField(initialValues.newValue, SIGNED),
    price: useNumberField(initialValues.price, getAmountRules(currency)),
  };
  return {
    mode,
    operation,
    currency,
    fields,
    setMode,
    setOperation,
    setCurrency,
    clearFields: () => Object.values(fields).forEach((field) => field.setValue(null)),
  };
}

/** Returns null while a field of the current mode is empty or invalid. */
export function readQuestion({
  mode,
  operation,
  currency,
  fields,
}: PercentageForm): PercentageQuestion | null {
  const percent = fields.percent.value;
  const base = fields.base.value;
  const part = fields.part.value;
  const newValue = fields.newValue.value;
  const price = fields.price.value;
  switch (mode) {
    case 'percentOf':
      return percent && base ? { mode, percent, base } : null;
    case 'whatPercent':
      return part && base ? { mode, part, base } : null;
    case 'change':
      return base && newValue ? { mode, base, newValue } : null;
    case 'discount':
      return price && percent ? { mode, price, percent, currency } : null;
    case 'addSubtract':
      return base && percent ? { mode, base, percent, operation } : null;
  }
}
