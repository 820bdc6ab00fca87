import { captureState } from './captureState';

const STATES = {
  empty: ['percentOf', {}],
  'percent-of': ['percentOf', { percent: '15', base: '80' }],
  'what-percent': ['whatPercent', { part: '20', base: '60' }],
  change: ['change', { base: '80', newValue: '100' }],
  discount: ['discount', { price: '59.99', percent: '25' }],
  'add-subtract': ['addSubtract', { base: '1250', percent: '18' }],
  undefined: ['change', { base: '0', newValue: '100' }],
  invalid: ['discount', { price: '59.99', percent: '125' }],
  longest: ['percentOf', { percent: '12.3456789', base: '999999999999999.999999999' }],
};

for (const [stateName, [mode, texts]] of Object.entries(STATES)) {
  captureState(`percentage-${stateName}`, async (app, t) => {
    await app.openTool('percent');
    await app.selectOption(t(`percentage.modes.${mode}`));
    for (const [fieldId, text] of Object.entries(texts)) {
      await app.enterText(t(`percentage.terms.${fieldId}`), text);
    }
  });
}
