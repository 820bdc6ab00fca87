import type { NumberField } from './useNumberField';

export function hasInvalidField(fields: NumberField[]): boolean {
  return fields.some(({ errorMessage }) => errorMessage !== undefined);
}
