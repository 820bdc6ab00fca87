import { test as previewTest } from '../PreviewPage';

/** Adds the preview's style sheet, which Metro leaves out of a production bundle. */
export const test = previewTest.extend({
  async page({ page }, provideFixture) {
    page.on('domcontentloaded', () =>
      page.addStyleTag({ path: require.resolve('../../dev/preview.css') }),
    );
    await provideFixture(page);
  },
});
