import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNumberField, type NumberField } from '../../../common/number-input/useNumberField';
import type { InvoiceLine } from '../../../domain/invoice/Invoice';
import { Decimal } from '../../../domain/numbers/Decimal';

const MAX_FRACTION_DIGITS = 4;

type NumberKey = 'quantity' | 'unitPrice' | 'taxPercent' | 'discountPercent';

interface LineFormState {
  description: string;
  setDescription: (description: string) => void;
  fields: Record<NumberKey, NumberField>;
  /** The line to store. A field with an error keeps the value that it had when the form opened. */
  line: InvoiceLine;
  hasError: boolean;
}

/** A stored value may have more decimals, if another tool added the line. It is never rounded. */
function getRules(storedValue: string) {
  return {
    maxFractionDigits: Math.max(MAX_FRACTION_DIGITS, new Decimal(storedValue).decimalPlaces()),
  };
}

/** Leaves the field empty, so that its "0" placeholder shows and typing need not delete it. */
function omitZero(value: string): string | null {
  return value === '0' ? null : value;
}

function addError(
  field: NumberField,
  isInvalid: (value: Decimal) => boolean,
  errorMessage: string,
): NumberField {
  return field.value !== null && isInvalid(new Decimal(field.value))
    ? { ...field, value: null, errorMessage }
    : field;
}

export function useLineForm(initialLine: InvoiceLine, receivedPrice?: string): LineFormState {
  const { t } = useTranslation();
  const { quantity, unitPrice, taxPercent, discountPercent } = initialLine;
  const [description, setDescription] = useState(initialLine.description);
  const quantityField = useNumberField(quantity, getRules(quantity));
  const discountField = useNumberField(omitZero(discountPercent), getRules(discountPercent));
  const fields = {
    quantity: addError(quantityField, (value) => value.isZero(), t('invoices.errors.zeroQuantity')),
    unitPrice: useNumberField(receivedPrice ?? omitZero(unitPrice), {
      ...getRules(unitPrice),
      allowsNegative: true,
    }),
    taxPercent: useNumberField(omitZero(taxPercent), getRules(taxPercent)),
    discountPercent: addError(
      discountField,
      (value) => value.greaterThan(100),
      t('invoices.errors.discountTooHigh'),
    ),
  };

  const getValue = (key: NumberKey, placeholderValue: string) =>
    fields[key].isEmpty ? placeholderValue : (fields[key].value ?? initialLine[key]);

  return {
    description,
    setDescription,
    fields,
    line: {
      id: initialLine.id,
      description: description.trim(),
      quantity: getValue('quantity', '1'),
      unitPrice: getValue('unitPrice', '0'),
      taxPercent: getValue('taxPercent', '0'),
      discountPercent: getValue('discountPercent', '0'),
    },
    hasError: Object.values(fields).some(({ errorMessage }) => errorMessage !== undefined),
  };
}
