import { expect } from '@playwright/test';

import { test } from './PreviewPage';

test.beforeEach(async ({ app }) => {
  await app.openTool('finance');
  await app.pressTab('Loan');
  await app.enterText('Loan amount', '100000');
  await app.enterText('Annual rate', '5');
  await app.enterText('Months', '1200');
  await app.pressButton('Show every payment');
  await app.getControl('listitem', 'Month 5').hover();
});

test('renders only the rows near the viewport', async ({ page }) => {
  expect(await page.getByRole('listitem').count()).toBeLessThan(50);
});

test('scrolls to the last of 1,200 payments', async ({ app, page }) => {
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(app.getControl('listitem', 'Month 1200')).toContainText('Balance $0.00', {
      timeout: 1000,
    });
  }).toPass();
});
