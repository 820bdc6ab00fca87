import type { ReactElement } from 'react';

import { FieldRow, type FieldRowProps } from '../../ui/fields/FieldRow';
import { getNumberInputProps } from './getNumberInputProps';
import { SignButton } from './SignButton';
import type { NumberField } from './useNumberField';

interface NumberFieldRowProps extends Omit<FieldRowProps, 'value' | 'onChangeText' | 'accessory'> {
  field: NumberField;
}

/** A number input row. `errorMessage` and `hint` show when `field` has none of its own. */
export function NumberFieldRow({
  field,
  errorMessage,
  hint,
  ...rowProps
}: NumberFieldRowProps): ReactElement {
  return (
    <FieldRow
      {...getNumberInputProps(field)}
      {...rowProps}
      errorMessage={field.errorMessage ?? errorMessage}
      hint={field.hint ?? hint}
      accessory={
        field.rules.allowsNegative && <SignButton field={field} fieldLabel={rowProps.label} />
      }
    />
  );
}
