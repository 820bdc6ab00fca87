import type { FractionParts } from './FractionProblem';
import type { MixedNumber, Ratio } from './Ratio';

export type Operand = bigint | Ratio | MixedNumber;

export interface OperandError {
  code: 'zeroDenominator' | 'misplacedSign' | 'divisionByZero';
  part: keyof FractionParts;
}

type OperandResult =
  | { status: 'ok'; value: Operand }
  | { status: 'incomplete' }
  | ({ status: 'error' } & OperandError);

/** Reads an integer, a fraction or a mixed number, without changing how it is written. */
export function readOperand(parts: FractionParts): OperandResult {
  const whole = BigInt(parts.whole ?? 0);
  if (parts.denominator === undefined) {
    const isInteger = parts.whole !== undefined && parts.numerator === undefined;
    return isInteger ? { status: 'ok', value: whole } : { status: 'incomplete' };
  }
  const denominator = BigInt(parts.denominator);
  if (denominator === 0n) {
    return { status: 'error', code: 'zeroDenominator', part: 'denominator' };
  }
  if (parts.numerator === undefined) {
    return { status: 'incomplete' };
  }
  const numerator = BigInt(parts.numerator);
  if (whole === 0n) {
    return { status: 'ok', value: { numerator, denominator } };
  }
  // "1 −2/3" could mean 1/3 or −5/3.
  if (numerator < 0n || denominator < 0n) {
    const part = numerator < 0n ? 'numerator' : 'denominator';
    return { status: 'error', code: 'misplacedSign', part };
  }
  return { status: 'ok', value: { whole, numerator, denominator } };
}
