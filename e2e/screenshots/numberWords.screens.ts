import { getNativeLanguageName } from '../../src/domain/languages/languageNames';
import { captureState } from './captureState';

async function enterNumber(app, text, scenario) {
  await app.openTool('words', scenario);
  await app.enterText(app.t('numberWords.number'), text);
}

async function enterAmount(app, text, language, currency) {
  await enterNumber(app, text);
  await app.pickOption(app.t('common.language'), getNativeLanguageName(language));
  await app.toggleSwitch(app.t('numberWords.currencyMode'));
  await app.pickOption(app.t('common.currency'), currency);
}

async function pinLanguages(app, languages) {
  await app.pressButton(app.t('numberWords.addLanguages'));
  for (const name of languages.map(getNativeLanguageName)) {
    await app.enterText(app.t('common.search'), name);
    await app.getControl('checkbox', name).click();
  }
  await app.pressButton(app.t('common.close'));
}

captureState('words-empty', (app) => app.openTool('words'));

captureState('words-filled', async (app, t) => {
  await enterNumber(app, '1,234.56');
  await app.toggleSwitch(t('numberWords.currencyMode'));
  await pinLanguages(app, ['fr']);
});

captureState('words-invalid', (app) => enterNumber(app, '1234567890123456'));

captureState('words-longest', (app) => enterAmount(app, '-777777777777777.77', 'de', 'BAM'));

captureState('words-compound', async (app, t) => {
  await enterAmount(app, '888888', 'fi', 'EUR');
  await app.pressTab(t('numberWords.styles.upper'));
});

captureState('words-cheque', async (app, t) => {
  await enterAmount(app, '3500', 'ar', 'SAR');
  await app.pressTab(t('numberWords.styles.cheque'));
});

captureState('words-also-in', async (app, t) => {
  await enterNumber(app, '120450.75');
  await pinLanguages(app, ['ur', 'hi', 'th', 'zh-Hans']);
  const lastLabel = t('numberWords.copyLanguage', { language: getNativeLanguageName('zh-Hans') });
  await app.getControl('button', lastLabel).scrollIntoViewIfNeeded();
});

captureState('words-also-in-picker', async (app, t) => {
  await enterNumber(app, '80');
  await pinLanguages(app, ['fr', 'es']);
  await app.pressButton(t('common.edit'));
});

captureState('words-speaking', async (app, t) => {
  await enterNumber(app, '80');
  await app.pressButton(t('numberWords.speak'));
});

captureState('words-speech-failure', async (app, t) => {
  await enterNumber(app, '80', 'read-aloud-failure');
  await app.pressButton(t('numberWords.speak'));
});
