import { toTerm, type Equation, type FractionTerm } from './Equation';
import { FRACTION_OPERATORS } from './FractionProblem';
import { calculateGcd, type MixedNumber, type Ratio } from './Ratio';
import type { Operand } from './readOperand';

export interface FractionStep {
  kind:
    | 'toImproper'
    | 'moveSign'
    | 'commonDenominator'
    | 'add'
    | 'subtract'
    | 'reciprocal'
    | 'multiply'
    | 'reduce'
    | 'toMixed';
  /** The common denominator or the GCD that the step uses. */
  value?: bigint;
  /** Empty for a "reduce" step with a GCD of 1. */
  equations: Equation[];
}

/** A value with a positive denominator, and the steps that lead to it. */
export interface Derivation {
  ratio: Ratio;
  steps: FractionStep[];
}

function moveSignToNumerator(ratio: Ratio): Ratio {
  return ratio.denominator < 0n
    ? { numerator: -ratio.numerator, denominator: -ratio.denominator }
    : ratio;
}

/** Writes 1 2/3 as (1 × 3 + 2)/3, and −1 2/3 as (−1 × 3 − 2)/3. */
export function expandMixedNumber({ whole, numerator, denominator }: MixedNumber): FractionTerm {
  return { numerator: [whole, '×', denominator, whole < 0n ? '−' : '+', numerator], denominator };
}

export function normalizeOperand(operand: Operand): Derivation {
  if (typeof operand === 'bigint') {
    const ratio = { numerator: operand, denominator: 1n };
    return { ratio, steps: [{ kind: 'toImproper', equations: [[operand, '=', ratio]] }] };
  }
  if ('whole' in operand) {
    const { whole, numerator, denominator } = operand;
    const signedNumerator = whole < 0n ? -numerator : numerator;
    const ratio = { numerator: whole * denominator + signedNumerator, denominator };
    const equation: Equation = [operand, '=', expandMixedNumber(operand), '=', ratio];
    return { ratio, steps: [{ kind: 'toImproper', equations: [equation] }] };
  }
  if (operand.denominator > 0n) {
    return { ratio: operand, steps: [] };
  }
  const ratio = moveSignToNumerator(operand);
  return { ratio, steps: [{ kind: 'moveSign', equations: [[operand, '=', ratio]] }] };
}

export function sumRatios(first: Ratio, second: Ratio, operation: 'add' | 'subtract'): Derivation {
  const denominator =
    (first.denominator / calculateGcd(first.denominator, second.denominator)) * second.denominator;
  const scaleRatio = (ratio: Ratio) => ({
    numerator: ratio.numerator * (denominator / ratio.denominator),
    denominator,
  });
  const left = scaleRatio(first);
  const right = scaleRatio(second);
  const numerator = left.numerator + (operation === 'add' ? right.numerator : -right.numerator);
  const ratio = { numerator, denominator };
  const conversions = [first, second].map((operand): Equation =>
    operand.denominator === denominator ? [operand] : [operand, '=', scaleRatio(operand)],
  );
  return {
    ratio,
    steps: [
      { kind: 'commonDenominator', value: denominator, equations: conversions },
      { kind: operation, equations: [[left, FRACTION_OPERATORS[operation], right, '=', ratio]] },
    ],
  };
}

export function multiplyRatios(first: Ratio, second: Ratio): Derivation {
  const product: FractionTerm = {
    numerator: [first.numerator, '×', second.numerator],
    denominator: [first.denominator, '×', second.denominator],
  };
  const ratio = {
    numerator: first.numerator * second.numerator,
    denominator: first.denominator * second.denominator,
  };
  return { ratio, steps: [{ kind: 'multiply', equations: [[product, '=', ratio]] }] };
}

/** `divisor` must not be zero. */
export function divideRatios(dividend: Ratio, divisor: Ratio): Derivation {
  const reciprocal = moveSignToNumerator({
    numerator: divisor.denominator,
    denominator: divisor.numerator,
  });
  const equation: Equation = [dividend, '÷', divisor, '=', dividend, '×', reciprocal];
  const { ratio, steps } = multiplyRatios(dividend, reciprocal);
  return { ratio, steps: [{ kind: 'reciprocal', equations: [equation] }, ...steps] };
}

export function reduceRatio(unreduced: Ratio): Derivation {
  const { numerator, denominator } = unreduced;
  const gcd = calculateGcd(numerator, denominator);
  const ratio = { numerator: numerator / gcd, denominator: denominator / gcd };
  const division: FractionTerm = {
    numerator: [numerator, '÷', gcd],
    denominator: [denominator, '÷', gcd],
  };
  const equations: Equation[] = gcd === 1n ? [] : [[unreduced, '=', division, '=', toTerm(ratio)]];
  return { ratio, steps: [{ kind: 'reduce', value: gcd, equations }] };
}
