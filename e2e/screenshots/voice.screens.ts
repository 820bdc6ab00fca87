import { holdMic } from '../holdMic';
import { captureState } from './captureState';

const SCREEN_OPENERS = {
  words: (app, scenario) => app.openTool('words', scenario),
  async calculator(app, scenario) {
    await app.open(scenario);
    await app.pressTab(app.t('tabs.calculator'));
  },
};

/** For each state: its scenario, and the key of a button that appears once it is reached. */
const STATES_AFTER_SPEAKING = {
  heard: [undefined, 'common.undo'],
  longest: ['long-transcript', 'common.undo'],
  transcribing: ['slow-reply', 'common.cancel'],
  'unknown-word': ['unknown-word', 'common.close'],
  silence: ['silence', 'common.close'],
  offline: ['offline', 'common.close'],
  timeout: ['timeout', 'common.close'],
  denied: ['microphone-denied', 'common.close'],
  failure: ['microphone-failure', 'common.close'],
};

for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS)) {
  captureState(`voice-${screenName}-recording`, async (app) => {
    await openScreen(app);
    await holdMic(app);
  });

  for (const [stateName, [scenario, buttonKey]] of Object.entries(STATES_AFTER_SPEAKING)) {
    captureState(`voice-${screenName}-${stateName}`, async (app, t) => {
      await openScreen(app, scenario);
      await holdMic(app);
      await app.page.mouse.up();
      await app.page.getByRole('timer').waitFor({ state: 'hidden' });
      await app.getControl('button', t(buttonKey)).waitFor();
    });
  }
}
