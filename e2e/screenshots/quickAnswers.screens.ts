import { captureState } from './captureState';

const QUERIES = {
  'common-units': '1,234 kg',
  'two-readings': '2 gal → L',
  fraction: '1/2+1/3',
  time: '11pm London → Karachi',
  longest: '777777777777777.77 usd',
  'numeral-and-tools': 'mi',
  error: '5/0',
  'no-match': 'qqq',
};

for (const [state, query] of Object.entries(QUERIES)) {
  captureState(`quick-${state}`, async (app, t) => {
    await app.open();
    await app.enterText(t('quickAnswers.field'), query);
  });
}
