import { captureState } from './captureState';

async function openConverter(app, category, pastedText) {
  await app.openTool('unit');
  await app.selectOption(app.t(`units.categories.${category}`));
  if (pastedText !== undefined) {
    await app.page.evaluate((text) => navigator.clipboard.writeText(text), pastedText);
    await app.pressButton(app.t('common.paste'));
  }
}

async function openPicker(app, category) {
  await openConverter(app, category);
  await app.page.getByRole('button', { name: app.t('units.fromUnit') }).click();
}

const CONVERSIONS = {
  filled: ['pressure'],
  arithmetic: ['length', '120+60.5 cm'],
  definitions: ['time', '2 yr'],
  invalid: ['temperature', '-274'],
  zero: ['fuelEconomy', '0'],
  'paste-failed': ['weight', 'hello'],
};

for (const [stateName, [category, pastedText]] of Object.entries(CONVERSIONS)) {
  captureState(`units-${stateName}`, (app) => openConverter(app, category, pastedText));
}

captureState('units-longest', async (app) => {
  await openConverter(app, 'area', '123456789.012345*98765.4321/3333+1234 marla (Lahore)');
  await app.pressButton(app.t('keys.backspace'));
});

captureState('units-empty', async (app, t) => {
  await openConverter(app, 'data');
  await app.pressButton(t('keys.clear'));
});

captureState('units-formula', async (app, t) => {
  await openConverter(app, 'weight', '2.5 tola');
  await app.pressButton(t('units.formula'));
});

captureState('units-picker', async (app) => {
  await openPicker(app, 'volume');
  await app.page.getByRole('checkbox').nth(1).click();
});

captureState('units-search', async (app, t) => {
  await openPicker(app, 'length');
  await app.enterText(t('common.search'), 'ton');
});

captureState('units-no-matches', async (app, t) => {
  await openPicker(app, 'length');
  await app.enterText(t('common.search'), 'xyz');
});

captureState('units-actions', async (app, t) => {
  await openConverter(app, 'pressure');
  await app.pressButton(t('resultActions.title'));
});
