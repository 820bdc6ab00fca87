/** Returns true when the value of a canonical `expression` depends on the angle mode. */
export function usesAngles(expression: string): boolean {
  return /sin|cos|tan/.test(expression);
}
