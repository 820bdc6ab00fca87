const IDLE_INTERVAL_MS = 40;
const MAX_IDLE_TASK_MS = 3;

/**
 * Returns `measureAction(action)`, which resolves to the CPU time in milliseconds that the page's
 * main thread spends from the start of `action` until it is idle: script, style, layout and paint.
 */
export async function createThreadTimer(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });

  async function readTaskMs() {
    const { metrics } = await session.send('Performance.getMetrics');
    return 1000 * metrics.find(({ name }) => name === 'TaskDuration').value;
  }

  async function readTaskMsWhenIdle() {
    const startMs = await readTaskMs();
    await page.waitForTimeout(IDLE_INTERVAL_MS);
    const endMs = await readTaskMs();
    return endMs - startMs < MAX_IDLE_TASK_MS ? endMs : readTaskMsWhenIdle();
  }

  return async function measureAction(action) {
    const startMs = await readTaskMsWhenIdle();
    await action();
    return (await readTaskMsWhenIdle()) - startMs;
  };
}
