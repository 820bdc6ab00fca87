import { TOOL_IDS } from '../../src/domain/history/HistoryEntry';
import { createTap } from './createTap';
import { createThreadTimer } from './createThreadTimer';
import { reportTiming } from './reportTiming';
import { test } from './test';

async function reportAction(page, action) {
  const measureAction = await createThreadTimer(page);
  reportTiming({ 'first opening (ms)': Math.round(await measureAction(action)) });
}

function timeOpening(name, scenario, findControl) {
  test(name, async ({ app, page }) => {
    await app.open(scenario);
    await reportAction(page, await createTap(await findControl(app, app.t)));
  });
}

test('app start', ({ page }) =>
  reportAction(page, async () => {
    await page.goto('/?language=en');
    await page.waitForFunction(() => document.querySelector('[role=heading]') !== null);
  }));

for (const tool of TOOL_IDS) {
  timeOpening(`tool: ${tool}`, undefined, (app, t) => app.getControl('button', t(`tools.${tool}`)));
}

for (const tab of ['invoices', 'settings']) {
  timeOpening(`tab: ${tab}`, undefined, (app, t) => app.getControl('tab', t(`tabs.${tab}`)));
}

for (const [size, scenario] of [
  ['8 entries', 'history'],
  ['1,000 entries', 'history-long'],
]) {
  timeOpening(`history, ${size}`, scenario, (app, t) =>
    app.getControl('button', t('history.seeAll')),
  );
}

for (const [size, scenario, clientName] of [
  ['2 lines', 'invoices', 'North Bakery'],
  ['500 lines', 'invoices-longest', 'Parts Depot'],
]) {
  timeOpening(`invoice, ${size}`, scenario, async (app, t) => {
    await app.pressTab(t('tabs.invoices'));
    return app.page.getByRole('button', { name: clientName });
  });
}

for (const [size, scenario] of [
  ['4 reminders', 'reminders'],
  ['300 reminders', 'reminders-long'],
]) {
  timeOpening(`schedule, ${size}`, scenario, async (app, t) => {
    await app.pressButton(t('tools.date'));
    return app.getControl('tab', t('dateTime.sections.schedule'));
  });
}
