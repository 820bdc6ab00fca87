export type ExpressionErrorCode =
  | 'unknownCharacter'
  | 'invalidNumber'
  | 'invalidSyntax'
  | 'tooLong'
  | 'tooDeeplyNested'
  | 'divisionByZero'
  | 'negativeRoot'
  | 'logarithmDomain'
  | 'tangentUndefined'
  | 'inverseTrigDomain'
  | 'factorialDomain'
  | 'zeroToZero'
  | 'overflow'
  | 'underflow'
  | 'insufficientPrecision';

/** Unwinds the parser or evaluator. `evaluateExpression` returns it as an error code. */
export class ExpressionError extends Error {
  readonly code: ExpressionErrorCode;

  constructor(code: ExpressionErrorCode) {
    super(`Expression failed with code "${code}"`);
    this.code = code;
  }
}

/** Returns the code of an `ExpressionError`, and rethrows any other `error`. */
export function getErrorCode(error: unknown): ExpressionErrorCode {
  if (error instanceof ExpressionError) {
    return error.code;
  }
  throw error;
}
