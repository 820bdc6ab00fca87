import { expect } from '@playwright/test';

import { test } from './PreviewPage';

for (const language of ['en', 'ar']) {
  test.describe(`in ${language}`, () => {
    test.use({ language });

    test('a swipe toward the start edge reveals Delete', async ({ app, page }) => {
      await app.open('history');
      await app.pressButton(app.t('history.seeAll'));
      const row = page.getByRole('button', { name: '14.5038' });

      await app.swipeRow(row);
      await app.pressButton(app.t('common.delete'));

      await expect(row).toHaveCount(0);
    });
  });
}

test('a swiped row closes when it is recycled for another entry', async ({ app, page }) => {
  await app.open('history');
  await app.pressButton('See all');
  await app.enterText('Search history', '14.5038');
  await expect(page.getByRole('button', { name: 'MCMXCIV' })).toHaveCount(0);
  await app.swipeRow(page.getByRole('button', { name: '14.5038' }));
  await app.getControl('button', 'Delete').waitFor();

  await app.enterText('Search history', 'MCMXCIV');

  await expect(page.getByRole('button', { name: 'MCMXCIV' })).toBeEnabled();
});

test('a long history renders only the rows near the screen', async ({ app, page }) => {
  await app.open('history-long');
  await app.pressButton('See all');
  const numeralRows = page.getByRole('button', { name: 'MCMXCIV' });

  await numeralRows.first().waitFor();

  expect(await numeralRows.count()).toBeLessThan(5);
});
