export const NUMBER_FORMATS = ['dot', 'comma', 'indian'] as const;

export type NumberFormat = (typeof NUMBER_FORMATS)[number];
export type DecimalSeparator = 'dot' | 'comma';

export function getDecimalSeparator(numberFormat: NumberFormat): DecimalSeparator {
  return numberFormat === 'comma' ? 'comma' : 'dot';
}

export function getDecimalMark(numberFormat: NumberFormat): string {
  return numberFormat === 'comma' ? ',' : '.';
}

export function getGroupMark(numberFormat: NumberFormat): string {
  return numberFormat === 'comma' ? '.' : ',';
}
