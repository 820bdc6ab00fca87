import { test } from './test';

/** Passes the running test's table cells, by column name, to `TimingReporter`. */
export function reportTiming(cells) {
  test.info().annotations.push({ type: 'timing', description: JSON.stringify(cells) });
}
