import { renderApp } from './renderApp';
import { enterText, flushPendingWork, pressButton, pressTab } from './userActions';

/** Resolves to the result of a database operation, which needs the fake timers to advance. */
async function finishOperation(operation) {
  let isSettled = false;
  const result = operation.finally(() => {
    isSettled = true;
  });
  while (!isSettled) {
    await flushPendingWork();
  }
  return result;
}

/** Renders the app, runs `storeRecords(database)` and opens the Invoices tab. */
export async function openInvoices(storeRecords = async () => {}) {
  const services = await renderApp();
  await finishOperation(storeRecords(services.database));
  await pressTab('Invoices');
  return services;
}

/** Adds a line to the open draft. `texts` is keyed by field label. */
export async function addItem(texts) {
  await pressButton('Add item');
  for (const [label, text] of Object.entries(texts)) {
    await enterText(label, text);
  }
  await pressButton('Done');
}
