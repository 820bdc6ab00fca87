export const PERCENTAGE_MODES = [
  'percentOf',
  'whatPercent',
  'change',
  'discount',
  'addSubtract',
] as const;

export type PercentageMode = (typeof PERCENTAGE_MODES)[number];
export type PercentOperation = 'add' | 'subtract';

/** Numbers are decimal strings. */
export type PercentageQuestion =
  | { mode: 'percentOf'; percent: string; base: string }
  | { mode: 'whatPercent'; part: string; base: string }
  | { mode: 'change'; base: string; newValue: string }
  | { mode: 'discount'; price: string; percent: string; currency: string }
  | { mode: 'addSubtract'; base: string; percent: string; operation: PercentOperation };

/** The two numbers that each mode asks for. */
export const PERCENTAGE_FIELD_IDS = {
  percentOf: ['percent', 'base'],
  whatPercent: ['part', 'base'],
  change: ['base', 'newValue'],
  discount: ['price', 'percent'],
  addSubtract: ['base', 'percent'],
} as const;

export type PercentageFieldId = (typeof PERCENTAGE_FIELD_IDS)[PercentageMode][number];
