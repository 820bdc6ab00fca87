import { expect } from '@playwright/test';

import { test } from './PreviewPage';

test('dragging the slider to its end converts 23:45', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-12T12:00:00Z');
  await app.openTool('date');
  const { x, y, width, height } = await app.getControl('slider', 'Time of day').boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 4 });
  await page.mouse.up();

  await expect(app.getControl('button', 'Tokyo, 08:45, Wed, next day · 9 h ahead')).toBeVisible();
});

test('tapping the notification of a due reminder opens Schedule', async ({ app, page }) => {
  await app.open('reminder-due');

  await page.getByRole('button', { name: 'Join the call' }).click();

  await expect(app.getControl('tab', 'Schedule')).toHaveAttribute('aria-selected', 'true');
});
