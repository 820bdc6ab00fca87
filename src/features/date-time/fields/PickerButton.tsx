import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { PickerPrompt, type PickerField } from '../../../common/pickers/PickerPrompt';
import { Touchable, type TouchableProps } from '../../../ui/Touchable';

interface PickerButtonProps extends PickerField, Pick<TouchableProps, 'style' | 'hitSlop'> {
  /** The formatted value, which a screen reader speaks. */
  valueText: string;
}

/** Shows `children`, and opens the date or time picker when pressed. */
export function PickerButton({
  valueText,
  style,
  hitSlop,
  children,
  ...field
}: PropsWithChildren<PickerButtonProps>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={field.label}
        aria-valuetext={valueText}
        hitSlop={hitSlop}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {children}
      </Touchable>
      {isOpen && <PickerPrompt {...field} onClose={() => setIsOpen(false)} />}
    </>
  );
}
