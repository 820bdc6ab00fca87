const SPEECH_DURATION_MS = 1200;

/** Leaves the Mic button pressed. `page.mouse.up()` releases it. */
export async function holdMic(app) {
  await app.getControl('button', app.t('voice.button')).hover({ force: true });
  await app.page.mouse.down();
  await app.page.waitForTimeout(SPEECH_DURATION_MS);
}
