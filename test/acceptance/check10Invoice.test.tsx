import { screen } from '@testing-library/react-native';

import { addItem, openInvoices } from '../invoiceActions';
import { pressButton } from '../userActions';

let services;

beforeEach(async () => {
  services = await openInvoices();
  await pressButton('New invoice');
  await addItem({ Description: 'Oak stool', Quantity: '50', 'Unit price': '100', Tax: '15' });
  await addItem({ Description: 'Delivery', 'Unit price': '80', Tax: '15' });
  await pressButton('Issue');
  // The confirmation dialog's button has the same name.
  await pressButton('Issue');
});

test('the first invoice of 2027 is INV-2027-0001', () => {
  expect(screen.getByRole('heading', { name: 'INV-2027-0001' })).toBeVisible();
});

test('Export PDF shares a PDF that has the total in words', async () => {
  await pressButton('Export PDF');

  expect(services.pdfPrinter.jobs[0].html).toContain(
    'Five thousand eight hundred forty-two dollars',
  );
  expect(services.shareSheet.sharedFiles).toEqual([
    { uri: 'file:///cache/INV-2027-0001.pdf', fileType: 'pdf' },
  ]);
});
