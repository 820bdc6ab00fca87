import { expect } from '@playwright/test';

import { test } from './PreviewPage';

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.pressTab('Calculator');
  await app.pressTab('Scientific');
});

test('scientific mode leaves room for the banner on a 360 × 640 screen', async ({ app }) => {
  const bannerHeightWithGap = 58;

  const equalsKey = await app.getControl('button', 'Equals').boundingBox();
  const tab = await app.getControl('tab', 'Settings').boundingBox();

  expect(tab.y - (equalsKey.y + equalsKey.height)).toBeGreaterThanOrEqual(bannerHeightWithGap);
});

test('keys do not move when the expression wraps', async ({ app, page }) => {
  const initialBox = await app.getControl('button', '7').boundingBox();

  await page.evaluate(() => navigator.clipboard.writeText('123456+'.repeat(40)));
  await app.pressButton('Paste');
  await page.getByText('4,938,240').waitFor();

  expect(await app.getControl('button', '7').boundingBox()).toEqual(initialBox);
});

test('a tap in the expression moves the cursor', async ({ app }) => {
  await app.pressButton('8');
  await app.pressButton('9');

  await app
    .getControl('slider', 'Expression')
    .getByText('8')
    .click({ position: { x: 15, y: 15 } });
  await app.pressButton('Multiply');

  await expect(app.page.getByLabel('Result', { exact: true })).toHaveText('72');
});
