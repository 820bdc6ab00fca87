/** The outcome of a calculation on user input. Screens translate `code`. */
export type Result<Value, ErrorCode extends string> =
  { status: 'ok'; value: Value } | { status: 'error'; code: ErrorCode };
