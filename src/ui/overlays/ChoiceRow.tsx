import { useState, type ReactElement } from 'react';

import { RowGroup } from '../Card';
import { ValueRow } from '../ValueRow';
import { OptionRow, type PickerOption } from './OptionRow';
import { Sheet } from './Sheet';

interface ChoiceRowProps<Value extends string> {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens a sheet of a few options. */
export function ChoiceRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  const selectValue = (selectedValue: Value) => {
    setIsOpen(false);
    onChange(selectedValue);
  };

  return (
    <>
      <ValueRow
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={option.value}
                option={option}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
