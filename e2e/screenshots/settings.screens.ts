import { captureState } from './captureState';

async function openSettings(app) {
  await app.open();
  await app.pressTab(app.t('tabs.settings'));
}

captureState('settings', openSettings);

for (const row of [
  'interfaceLanguage',
  'numberFormat',
  'defaultCurrency',
  'sellerDetails',
  'clearHistory',
]) {
  captureState(`settings-${row}`, async (app, t) => {
    await openSettings(app);
    await app.pressButton(t(`settings.${row}`));
  });
}

captureState('settings-about', async (app, t) => {
  await openSettings(app);
  await app.pressButton(t('about.title'));
});
