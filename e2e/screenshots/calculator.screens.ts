import { captureState } from './captureState';

async function openCalculator(app, mode, expression) {
  await app.open();
  await app.pressTab(app.t('tabs.calculator'));
  await app.pressTab(app.t(`calculator.modes.${mode}`));
  if (expression !== '') {
    await app.page.evaluate((text) => navigator.clipboard.writeText(text), expression);
    await app.pressButton(app.t('common.paste'));
  }
}

const STATES = {
  empty: ['basic', ''],
  incomplete: ['basic', '5120.22+1000.34*'],
  scientific: ['scientific', '1250*sin(30)/3'],
  error: ['scientific', '2.5!'],
  longest: ['scientific', `-${'123456789.123*'.repeat(20)}1E-300`],
};

for (const [stateName, [mode, expression]] of Object.entries(STATES)) {
  captureState(`calculator-${stateName}`, (app) => openCalculator(app, mode, expression));
}

captureState('calculator-history', async (app, t) => {
  await openCalculator(app, 'basic', '200+25%');
  await app.pressButton(t('calculator.keys.equals'));
  await app.pressButton(t('history.title'));
});

captureState('calculator-actions', async (app, t) => {
  await openCalculator(app, 'basic', '200+25%');
  await app.pressButton(t('resultActions.title'));
});
