import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { test } from '../PreviewPage';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(__dirname, '../../screenshots');
const VIEWPORTS = {
  large: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  tall: { width: 360, height: 1500 },
  tablet: { width: 820, height: 1180 },
};
const VARIANTS = (
  process.env.SCREENSHOT_VARIANTS ?? 'large-light,large-dark,small-light,small-dark'
).split(',');
const LAYOUT_DELAY_MS = 250;

/**
 * Registers a screenshot of the state that `reachState(app, t)` leaves the preview in. The file
 * `screenshots/<language>/<name>.png` shows it in each of `VARIANTS`, side by side.
 */
export function captureState(name, reachState) {
  test(name, async ({ app, page, language }) => {
    await reachState(app, app.t);
    const images = [];
    for (const variant of VARIANTS) {
      const [size, colorScheme] = variant.split('-');
      await page.setViewportSize(VIEWPORTS[size]);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      images.push(await page.screenshot());
    }
    const languageDirectory = path.join(OUTPUT_DIRECTORY, language);
    mkdirSync(languageDirectory, { recursive: true });
    const join = { across: images.length, shim: 12, background: '#8a8a8a' };
    const image = images.length === 1 ? sharp(images[0]) : sharp(images, { join });
    await image.toFile(path.join(languageDirectory, `${name}.png`));
  });
}
