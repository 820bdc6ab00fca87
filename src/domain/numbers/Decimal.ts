import { Decimal as BaseDecimal } from 'decimal.js';

/** 80 digits keep a product of three 25-digit inputs exact. `toFixed()` gives a decimal string. */
export const Decimal = BaseDecimal.clone({ precision: 80, rounding: BaseDecimal.ROUND_HALF_UP });
export type Decimal = BaseDecimal;
