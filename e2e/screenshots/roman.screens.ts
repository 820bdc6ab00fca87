import { captureState } from './captureState';

const INPUTS = { empty: '', filled: '1994', longest: '3888', invalid: 'IIII' };

for (const [stateName, text] of Object.entries(INPUTS)) {
  captureState(`roman-${stateName}`, async (app, t) => {
    await app.openTool('roman');
    await app.enterText(t('roman.input'), text);
  });
}
