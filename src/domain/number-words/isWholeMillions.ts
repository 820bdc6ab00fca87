/** Returns true when the spelling of `count` ends in "million" or a larger scale word. */
export function isWholeMillions(count: bigint): boolean {
  return count > 0n && count % 1_000_000n === 0n;
}
