import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { test } from '../PreviewPage';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const LAYOUT_DELAY_MS = 250;

/**
 * Registers a screenshot of the state that `reachState(app, t)` leaves the preview in. The file
 * `screenshots/<language>/<name>.png` shows it at both phone sizes, in light and dark.
 */
export function captureState(name, reachState) {
  test(name, async ({ app, page, language }) => {
    await reachState(app, app.t);
    const images = [];
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        images.push(await page.screenshot());
      }
    }
    const languageDirectory = path.join(OUTPUT_DIRECTORY, language);
    mkdirSync(languageDirectory, { recursive: true });
    await sharp(images, {
      join: { across: images.length, shim: 12, background: '#8a8a8a' },
    }).toFile(path.join(languageDirectory, `${name}.png`));
  });
}
