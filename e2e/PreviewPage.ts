import { test as baseTest, expect } from '@playwright/test';

import { isRightToLeft } from '../src/domain/languages/Language';
import { createI18n } from '../src/i18n/createI18n';

/** Raised by a failure scenario, and by Reanimated because the tests turn on Reduce Motion. */
const EXPECTED_MESSAGE = /Simulated failure|Reduced motion setting is enabled/;

/** Drives the browser preview. Controls are found by role and accessible name. */
class PreviewPage {
  constructor(page, language) {
    this.page = page;
    this.language = language;
    this.t = createI18n(language).t;
  }

  async open(scenario) {
    const parameters = new URLSearchParams({
      language: this.language,
      ...(scenario && { scenario }),
    });
    await this.page.goto(`/?${parameters}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 120_000 });
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  /** Presses a bottom tab or a segment of a segmented control. */
  pressTab(name) {
    return this.getControl('tab', name).click();
  }

  toggleSwitch(name) {
    return this.getControl('switch', name).click();
  }

  selectOption(name) {
    return this.getControl('radio', name).click();
  }

  enterText(label, text) {
    return this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  async pickOption(rowName, optionName) {
    await this.pressButton(rowName);
    await this.enterText(this.t('common.search'), optionName);
    await this.selectOption(optionName);
  }

  /** Drags `row` toward the start edge. */
  async swipeRow(row) {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(isRightToLeft(this.language) ? x + width : x, y + height / 2, {
      steps: 10,
    });
    await this.page.mouse.up();
  }

  async openTool(tool, scenario) {
    await this.open(scenario);
    await this.pressButton(this.t(`tools.${tool}`));
  }
}

/** Adds the `app` fixture, which fails its test when the page logs a warning or an error. */
export const test = baseTest.extend({
  language: ['en', { option: true }],
  async app({ page, language }, provideFixture) {
    const loggedMessages = [];
    page.on('pageerror', (error) => loggedMessages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) {
        loggedMessages.push(message.text());
      }
    });
    // Without Metro's socket, a file saved during a test does not reload the page.
    await page.routeWebSocket(/.*/, () => undefined);

    await provideFixture(new PreviewPage(page, language));

    expect(loggedMessages.filter((message) => !EXPECTED_MESSAGE.test(message))).toEqual([]);
  },
});
