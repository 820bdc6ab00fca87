import { createTap } from './createTap';
import { createFieldKeystrokes, createKeypadKeystrokes, timeKeystrokes } from './timeKeystrokes';

const AMOUNTS = { '4 digits': '1250', '14 digits': '98765432109876' };

/** Each form as its tool, the label key of its sub-tab, and its texts by label key. */
const FORMS = {
  words: ['words', null, (amount) => ({ 'numberWords.number': amount })],
  price: [
    'price',
    'price.modes.margin',
    (amount) => ({ 'price.modes.margin': '20', 'tax.rate': '15', 'price.unitCost': amount }),
  ],
  zakat: [
    'finance',
    'finance.sections.zakat',
    (amount) => ({ 'zakat.prices.gold': '7', 'zakat.cash': amount }),
  ],
  tax: [
    'finance',
    'finance.sections.tax',
    (amount) => ({ 'tax.rate': '15', 'tax.amount': amount }),
  ],
  percentage: [
    'percent',
    null,
    (amount) => ({ 'percentage.terms.percent': '15', 'percentage.terms.base': amount }),
  ],
  fractions: [
    'fraction',
    null,
    (amount) => ({
      'fractions.first.numerator': '1',
      'fractions.first.denominator': '7',
      'fractions.second.numerator': '5',
      'fractions.second.denominator': amount,
    }),
  ],
};

for (const termCount of [4, 40, 124]) {
  timeKeystrokes(`calculator, ${termCount} terms`, async (app) => {
    await app.openTool('calc');
    return createKeypadKeystrokes(app, `${'1234.56+'.repeat(termCount - 1)}78`);
  });
}

for (const [name, [tool, tabKey, createTexts]] of Object.entries(FORMS)) {
  for (const [size, amount] of Object.entries(AMOUNTS)) {
    timeKeystrokes(`${name}, ${size}`, async (app, t) => {
      await app.openTool(tool);
      if (tabKey !== null) {
        await app.pressTab(t(tabKey));
      }
      return createFieldKeystrokes(app, createTexts(amount));
    });
  }
}

for (const monthCount of ['36', '360', '1200']) {
  timeKeystrokes(`loan, ${monthCount} months`, async (app, t) => {
    await app.openTool('finance');
    await app.pressTab(t('finance.sections.loan'));
    return createFieldKeystrokes(app, {
      'loan.annualRate': '3.875',
      'loan.months': monthCount,
      'loan.interest.amount': '42750',
    });
  });
}

timeKeystrokes('roman', async (app) => {
  await app.openTool('roman');
  return createFieldKeystrokes(app, { 'roman.input': '388' });
});

for (const [size, amount] of Object.entries(AMOUNTS)) {
  timeKeystrokes(`units, ${size}`, async (app) => {
    await app.openTool('unit');
    return createKeypadKeystrokes(app, `1+${amount}`);
  });
}

for (const [size, amount] of Object.entries(AMOUNTS)) {
  timeKeystrokes(`engineering, ${size}`, async (app, t) => {
    await app.openTool('eng');
    await app.pressButton(t('engineering.calculators.beam'));
    await app.page.getByRole('textbox', { name: '(M)' }).fill('5');
    await app.page.getByRole('textbox', { name: '(b)' }).fill('50');
    await app.page.getByRole('textbox', { name: '(h)' }).fill(amount);
    return createFieldKeystrokes(app, {});
  });
}

for (const zoneCount of [2, 20]) {
  timeKeystrokes(`time slider, ${zoneCount} zones`, async (app, t) => {
    await app.open(`history-${zoneCount}-zones`);
    await app.page.getByRole('button', { name: 'London' }).click();
    const slider = app.getControl('slider', t('zones.slider'));
    const widthFractions = [0.1, 0.5, 0.9, 0.2, 0.6, 0.3, 0.7, 0.4, 0.8];
    return Promise.all(widthFractions.map((widthFraction) => createTap(slider, widthFraction)));
  });
}

for (const [size, query] of Object.entries({
  'a number': '1250',
  '4 terms': `${'12+'.repeat(3)}7`,
  '40 terms': `${'12+'.repeat(39)}7`,
})) {
  timeKeystrokes(`quick answers, ${size}`, async (app) => {
    await app.open();
    return createFieldKeystrokes(app, { 'quickAnswers.field': query });
  });
}

for (const [size, scenario] of [
  ['8 entries', 'history'],
  ['1,000 entries', 'history-long'],
]) {
  timeKeystrokes(`history search, ${size}`, async (app, t) => {
    await app.open(scenario);
    await app.pressButton(t('history.seeAll'));
    return createFieldKeystrokes(app, { 'history.search': '1' });
  });
}

for (const [size, scenario, clientName, description] of [
  ['2 lines', 'invoices', 'North Bakery', 'Bread board'],
  ['500 lines', 'invoices-longest', 'Parts Depot', 'Part 1'],
]) {
  timeKeystrokes(`invoice line, ${size}`, async (app, t) => {
    await app.open(scenario);
    await app.pressTab(t('tabs.invoices'));
    await app.page.getByRole('button', { name: clientName }).click();
    await app.page.getByText(description, { exact: true }).click();
    return createFieldKeystrokes(app, { 'invoices.quantity': '6' });
  });
}
