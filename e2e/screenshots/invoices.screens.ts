import { captureState } from './captureState';

async function openList(app, scenario) {
  await app.open(scenario);
  await app.pressTab(app.t('tabs.invoices'));
}

function pressRow(app, title) {
  return app.page.getByRole('button', { name: title }).click();
}

async function openInvoice(app, clientName, scenario = 'invoices') {
  await openList(app, scenario);
  await pressRow(app, clientName);
}

async function pressButtons(app, labelKeys) {
  for (const labelKey of labelKeys) {
    await app.pressButton(app.t(labelKey));
  }
}

captureState('invoices-empty', (app) => openList(app));
captureState('invoices-list', (app) => openList(app, 'invoices'));
captureState('invoices-longest-list', (app) => openList(app, 'invoices-longest'));
captureState('invoices-read-failure', (app) => openList(app, 'read-failure'));
captureState('invoices-issued', (app) => openInvoice(app, 'Harbour Café'));
captureState('invoices-longest-issued', (app) => openInvoice(app, 'Donau', 'invoices-longest'));

captureState('invoices-no-matches', async (app, t) => {
  await openList(app, 'invoices');
  await app.enterText(t('invoices.search'), 'zebra');
});

const NEW_DRAFT_STATES = {
  new: [],
  'no-lines': ['invoices.issue'],
  'client-sheet': ['invoices.client.label'],
  'new-line': ['invoices.addItem'],
};
for (const [stateName, labelKeys] of Object.entries(NEW_DRAFT_STATES)) {
  captureState(`invoices-${stateName}`, async (app) => {
    await openList(app, 'invoices');
    await pressButtons(app, ['invoices.add', ...labelKeys]);
  });
}

const STORED_DRAFT_STATES = {
  draft: [],
  'seller-sheet': ['invoices.seller.label'],
  'due-date': ['invoices.moreOptions', 'invoices.dueDate'],
  notes: ['invoices.moreOptions', 'invoices.notes'],
  'issue-dialog': ['invoices.issue'],
  menu: ['invoices.menu'],
  'delete-dialog': ['invoices.menu', 'common.delete'],
};
for (const [stateName, labelKeys] of Object.entries(STORED_DRAFT_STATES)) {
  captureState(`invoices-${stateName}`, async (app) => {
    await openInvoice(app, 'North Bakery');
    await pressButtons(app, labelKeys);
  });
}

captureState('invoices-options', async (app, t) => {
  await openInvoice(app, 'North Bakery');
  await pressButtons(app, ['invoices.moreOptions', 'invoices.notes']);
  await app.enterText(t('invoices.notesLabel'), 'Payment by bank transfer within 30 days.');
  await pressButtons(app, ['common.done', 'invoices.dueDate']);
  await app.selectOption(t('invoices.dueInDays', { count: 30 }));
  await app.toggleSwitch(t('invoices.pricesIncludeTax'));
});

captureState('invoices-invalid-line', async (app, t) => {
  await openInvoice(app, 'North Bakery');
  await pressRow(app, 'Bread board');
  await app.pressButton(t('invoices.addDiscount'));
  await app.enterText(t('invoices.discount'), '120');
});

captureState('invoices-write-failure', async (app, t) => {
  await openInvoice(app, 'North Bakery', 'invoices,write-failure');
  await pressRow(app, 'Bread board');
  await app.enterText(t('invoices.quantity'), '6');
});
