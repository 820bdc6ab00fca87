import { getPercentile, roundFigure } from '../../benchmarks/harness/measure';
import { createTap } from './createTap';
import { createThreadTimer } from './createThreadTimer';
import { reportTiming } from './reportTiming';
import { test } from './test';

const DIGITS = ['1', '2', '3', '4', '5'];

/** Registers a timing of each keystroke that `prepareKeystrokes(app, t)` returns. */
export function timeKeystrokes(name, prepareKeystrokes) {
  test(name, async ({ app, page }) => {
    const keystrokes = await prepareKeystrokes(app, app.t);
    const measureAction = await createThreadTimer(page);
    const durationsMs = [];
    for (const keystroke of keystrokes) {
      durationsMs.push(await measureAction(keystroke));
    }
    reportTiming({
      'median keystroke (ms)': roundFigure(getPercentile(durationsMs, 50)),
      'slowest (ms)': roundFigure(Math.max(...durationsMs)),
    });
  });
}

/** Fills `texts` by label key. The keystrokes append a digit to the last field and delete it. */
export async function createFieldKeystrokes(app, texts) {
  for (const [labelKey, text] of Object.entries(texts)) {
    await app.enterText(app.t(labelKey), text);
  }
  const keys = DIGITS.flatMap((digit) => [digit, 'Backspace']);
  return keys.map((key) => () => app.page.keyboard.press(key));
}

/** Pastes `text`. The keystrokes append a digit on the app's keypad and delete it. */
export async function createKeypadKeystrokes(app, text) {
  await app.page.evaluate((pastedText) => navigator.clipboard.writeText(pastedText), text);
  const taps = [];
  const tapBackspace = await createTap(app.getControl('button', app.t('keys.backspace')));
  for (const digit of DIGITS) {
    taps.push(await createTap(app.getControl('button', digit)), tapBackspace);
  }
  await app.pressButton(app.t('common.paste'));
  return taps;
}
