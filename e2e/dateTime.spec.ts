import { expect } from '@playwright/test';

import { test } from './PreviewPage';

async function openSlider(app) {
  await app.page.clock.setSystemTime('2027-01-12T09:00:00Z');
  await app.openTool('date');
  return app.getControl('slider', app.t('zones.slider'));
}

async function dragToRightEdge(page, slider) {
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

test('dragging the slider to its end converts 23:45', async ({ app, page }) => {
  await dragToRightEdge(page, await openSlider(app));

  await expect(app.getControl('button', 'Tokyo, 08:45, Wed, next day · 9 h ahead')).toBeVisible();
});

test('tapping the middle of the slider selects noon', async ({ app }) => {
  const slider = await openSlider(app);

  await slider.click();

  await expect(slider).toHaveAttribute('aria-valuetext', '12:00');
});

test.describe('in a right-to-left language', () => {
  test.use({ language: 'he' });

  test('the right edge of the slider is midnight', async ({ app, page }) => {
    const slider = await openSlider(app);

    await dragToRightEdge(page, slider);

    await expect(slider).toHaveAttribute('aria-valuetext', /^\D*0?0:00/);
  });
});

test('tapping the notification of a due reminder opens Schedule', async ({ app, page }) => {
  await app.open('reminder-due');

  await page.getByRole('button', { name: 'Join the call' }).click();

  await expect(app.getControl('tab', 'Schedule')).toHaveAttribute('aria-selected', 'true');
});

test.describe('with 300 reminders', () => {
  const getRow = (page, rowNumber) => page.getByRole('button', { name: `Delivery ${rowNumber},` });

  test.beforeEach(async ({ app, page }) => {
    await app.openTool('date', 'reminders-long');
    await app.pressTab('Schedule');
    await getRow(page, 2).hover();
  });

  test('a distant row is not rendered', async ({ page }) => {
    await expect(getRow(page, 100)).toHaveCount(0);
  });

  test('scrolling renders a distant row', async ({ page }) => {
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      expect(await getRow(page, 100).count()).toBe(1);
    }).toPass({ intervals: [200] });
  });
});
