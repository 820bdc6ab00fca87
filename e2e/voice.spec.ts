import { expect } from '@playwright/test';

import { holdMic } from './holdMic';
import { test } from './PreviewPage';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.pressTab('Calculator');
  await holdMic(app);
});

async function slideAndRelease(app, distance) {
  const { x, y, width, height } = await app.getControl('button', 'Mic').boundingBox();
  await app.page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 4 });
  await app.page.mouse.up();
}

test('a finger that drifts off the Mic button keeps recording', async ({ app, page }) => {
  await slideAndRelease(app, 50);

  await expect(page.getByText('Heard “twelve times four”')).toBeVisible();
});

test('a slide away from the Mic button cancels the recording', async ({ app, page }) => {
  await slideAndRelease(app, 120);

  await expect(page.getByLabel('Result', { exact: true })).toHaveText('0');
});
