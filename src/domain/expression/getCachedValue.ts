import type { Real } from './real/Real';

const MAX_CACHE_SIZE = 2000;

/** One cache per value of "Ans", because the same subexpression has another value under another one. */
const cachesByAnswer = new WeakMap<Real, Map<string, Real>>();

/** Remembers subexpressions, so that a key press evaluates only the ones that it changed. */
export function getCachedValue(answer: Real, key: string, evaluateValue: () => Real): Real {
  let cache = cachesByAnswer.get(answer);
  if (cache === undefined || cache.size > MAX_CACHE_SIZE) {
    cache = new Map();
    cachesByAnswer.set(answer, cache);
  }
  let value = cache.get(key);
  if (value === undefined) {
    value = evaluateValue();
    cache.set(key, value);
  }
  return value;
}
