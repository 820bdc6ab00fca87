import type { Precision } from './Precision';
import { isExact, type Real } from './Real';

const MAX_CACHE_SIZE = 1000;
const cache = new Map<string, Real>();

function serializeReal(real: Real): string {
  return isExact(real)
    ? `${real.s * real.n}/${real.d}`
    : `${real.value.toExponential()}~${real.errorLog}~${real.inputDigitCount}`;
}

/** Each key press evaluates the whole expression again. This reuses the unchanged function calls. */
export function getCachedResult(
  operationName: string,
  operands: Real[],
  precision: Precision,
  calculate: () => Real,
): Real {
  const key = `${operationName} ${precision.ArithmeticDecimal.precision} ${operands.map(serializeReal).join(' ')}`;
  const result = cache.get(key) ?? calculate();
  if (cache.size >= MAX_CACHE_SIZE) {
    cache.clear();
  }
  cache.set(key, result);
  return result;
}
