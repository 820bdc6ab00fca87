import { captureState } from './captureState';

/** For each state: its scenario, and the keys of the buttons to press after Scan. */
const STATES = {
  sources: [undefined],
  offline: ['offline'],
  camera: [undefined, 'scan.camera'],
  'camera-denied': ['camera-denied', 'scan.camera'],
  'camera-failure': ['camera-failure', 'scan.camera', 'scan.takePhoto'],
  reading: ['slow-reply', 'scan.gallery'],
  results: ['receipt', 'scan.gallery'],
  longest: ['many-numbers', 'scan.gallery'],
  'no-numbers': ['no-numbers', 'scan.gallery'],
  unreadable: ['unreadable', 'scan.gallery'],
  timeout: ['timeout', 'scan.gallery'],
  unavailable: ['unavailable', 'scan.gallery'],
};

for (const [stateName, [scenario, ...buttonKeys]] of Object.entries(STATES)) {
  captureState(`scan-${stateName}`, async (app, t) => {
    await app.openTool('words', scenario);
    for (const buttonKey of ['scan.button', ...buttonKeys]) {
      await app.pressButton(t(buttonKey));
    }
  });
}

captureState('scan-flags-off', (app) => app.openTool('words', 'flags-off'));
