import type { FieldRowProps } from '../../ui/fields/FieldRow';
import type { NumberField } from './useNumberField';

type NumberInputProps = Pick<
  FieldRowProps,
  'value' | 'onChangeText' | 'inputMode' | 'autoCorrect' | 'placeholder'
>;

/** Returns the props that connect `field` to an `Input`, `FieldRow` or `HeroField`. */
export function getNumberInputProps({ text, setText, rules }: NumberField): NumberInputProps {
  return {
    value: text,
    onChangeText: setText,
    inputMode: rules.maxFractionDigits === 0 ? 'numeric' : 'decimal',
    autoCorrect: false,
    placeholder: '0',
  };
}
