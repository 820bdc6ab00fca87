import { captureState } from './captureState';

const LONGEST_AMOUNT = '999999999999999.99';

/** `texts` maps the translation key of each field's label to its text. */
async function fillSection(app, section, texts) {
  await app.openTool('finance');
  await app.pressTab(app.t(`finance.sections.${section}`));
  for (const [labelKey, text] of Object.entries(texts)) {
    await app.enterText(app.t(labelKey), text);
  }
}

async function showSteps(app) {
  await app.pressButton(app.t('common.steps'));
  await app.page.getByRole('listitem').last().scrollIntoViewIfNeeded();
}

const ZAKAT = { 'zakat.prices.gold': '70.00', 'zakat.cash': '10,000.00' };
const TAX = { 'tax.amount': '1,250.00', 'tax.rate': '15' };
const LOAN = { 'loan.interest.amount': '427500', 'loan.annualRate': '3.875', 'loan.months': '360' };
const LONGEST_LOAN = { ...LOAN, 'loan.interest.amount': LONGEST_AMOUNT, 'loan.months': '1200' };

const FORM_STATES = {
  zakat: {
    empty: {},
    filled: ZAKAT,
    'below-nisab': { ...ZAKAT, 'zakat.cash': '4200' },
    'price-missing': { ...ZAKAT, 'zakat.metals.silver': '600' },
    invalid: { ...ZAKAT, 'zakat.cash': '1.2.3' },
    longest: { ...ZAKAT, 'zakat.cash': LONGEST_AMOUNT },
  },
  tax: {
    empty: {},
    filled: TAX,
    invalid: { ...TAX, 'tax.amount': '12abc34' },
    longest: { ...TAX, 'tax.amount': LONGEST_AMOUNT },
  },
  loan: {
    empty: {},
    filled: LOAN,
    invalid: { ...LOAN, 'loan.months': '1201' },
    longest: LONGEST_LOAN,
  },
};

for (const [section, states] of Object.entries(FORM_STATES)) {
  for (const [stateName, texts] of Object.entries(states)) {
    captureState(`${section}-${stateName}`, (app) => fillSection(app, section, texts));
  }
}

captureState('zakat-remembered-price', async (app, t) => {
  await fillSection(app, 'zakat', ZAKAT);
  await app.pressButton(t('common.back'));
  await app.pressButton(t('tools.finance'));
});

captureState('zakat-unit-sheet', async (app, t) => {
  await fillSection(app, 'zakat', { ...ZAKAT, 'zakat.metals.gold': '40' });
  await app.pressButton(t('zakat.weightUnit'));
});

captureState('zakat-steps', async (app, t) => {
  await fillSection(app, 'zakat', {
    ...ZAKAT,
    'zakat.metals.gold': '7.5',
    'zakat.goldPurity': '22',
  });
  await app.pressButton(t('zakat.weightUnit'));
  await app.selectOption(t('zakat.units.tola'));
  await showSteps(app);
});

captureState('tax-extract', async (app, t) => {
  await fillSection(app, 'tax', TAX);
  await app.pressTab(t('tax.modes.extract'));
});

captureState('loan-fixed-profit', async (app, t) => {
  await fillSection(app, 'loan', { 'loan.interest.amount': '24000', 'loan.months': '36' });
  await app.pressTab(t('loan.fixedProfit.mode'));
  await app.enterText(t('loan.agreedProfit'), '3500');
});

captureState('loan-chart', async (app, t) => {
  await fillSection(app, 'loan', LOAN);
  await app.getControl('button', t('common.steps')).scrollIntoViewIfNeeded();
});

captureState('loan-steps', async (app) => {
  await fillSection(app, 'loan', LOAN);
  await showSteps(app);
});

for (const [stateName, texts] of Object.entries({ filled: LOAN, longest: LONGEST_LOAN })) {
  captureState(`loan-schedule-${stateName}`, async (app, t) => {
    await fillSection(app, 'loan', texts);
    await app.pressButton(t('loan.fullSchedule'));
  });
}
