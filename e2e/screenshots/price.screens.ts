import { captureState } from './captureState';

async function fillPrice(
  app,
  t,
  { unitCost = '76.00', quantity = '50', margin = '20', scenario } = {},
) {
  await app.openTool('price', scenario);
  await app.pressTab(t('price.modes.margin'));
  await app.enterText(t('tax.rate'), '15');
  await app.enterText(t('price.modes.margin'), margin);
  await app.enterText(t('price.quantity'), quantity);
  await app.enterText(t('price.extraCosts'), '200.00');
  await app.enterText(t('price.unitCost'), unitCost);
}

async function addItem(app, t, description) {
  await app.pressButton(t('price.addToInvoice'));
  await app.enterText(t('invoices.description'), description);
  await app.pressButton(t('invoices.addItem'));
}

captureState('price-empty', (app) => app.openTool('price'));
captureState('price-filled', (app, t) => fillPrice(app, t));
captureState('price-loss', (app, t) => fillPrice(app, t, { margin: '-25' }));
captureState('price-invalid', (app, t) => fillPrice(app, t, { margin: '100' }));
captureState('price-longest', (app, t) =>
  fillPrice(app, t, { unitCost: '999999999999999.99', quantity: '999999999999999' }),
);

captureState('price-steps', async (app, t) => {
  await fillPrice(app, t);
  await app.pressButton(t('common.steps'));
  await app.page.getByRole('listitem').nth(4).scrollIntoViewIfNeeded();
});

captureState('price-invoice-added', async (app, t) => {
  await fillPrice(app, t);
  await addItem(app, t, 'Oak stool');
});

captureState('price-invoice-sheet', async (app, t) => {
  await fillPrice(app, t);
  await addItem(app, t, 'Oak stool');
  await app.pressButton(t('price.openDraft'));
  await app.pressButton(t('common.back'));
  await addItem(app, t, '');
});

captureState('price-invoice-failure', async (app, t) => {
  await fillPrice(app, t, { scenario: 'write-failure' });
  await addItem(app, t, 'Oak stool');
});
