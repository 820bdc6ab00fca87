import { screen } from '@testing-library/react-native';

import { fillFields, readFields, readValue } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressTab } from '../../../../test/userActions';

const MORTGAGE = { 'Loan amount': '427500', 'Annual rate': '3.875', Months: '360' };
const MURABAHA = { 'Cost of goods': '24000', 'Agreed profit': '3000', Months: '36' };

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Finance');
  await pressTab('Loan');
});

test('shows the monthly payment', async () => {
  await fillFields(MORTGAGE);

  expect(readValue('Monthly payment')).toBe('$2,010.26');
});

test('names the month of a last payment that comes early', async () => {
  await fillFields({ 'Loan amount': '1000', 'Annual rate': '0', Months: '600' });

  expect(readValue('Last payment (month 599)')).toBe('$1.34');
});

test('states the limit for a term that is too long', async () => {
  await fillFields({ ...MORTGAGE, Months: '1201' });

  expect(screen.getByText('Enter 1 to 1,200 months')).toBeVisible();
});

test('describes the chart to a screen reader', async () => {
  await fillFields(MORTGAGE);

  expect(
    screen.getByLabelText('Chart of the balance falling from $427,500.00 to zero'),
  ).toBeVisible();
});

test('the full schedule reaches the last payment', async () => {
  await fillFields({ 'Loan amount': '1000', 'Annual rate': '0', Months: '6' });
  await pressButton('Show every payment');

  expect(readValue('Month 6')).toBe(
    'Payment $166.65, Principal $166.65, Interest $0.00, Balance $0.00',
  );
});

test('the PDF lists every month', async () => {
  await fillFields({ ...MORTGAGE, Months: '1200' });
  await pressButton('PDF');

  expect(services.pdfPrinter.jobs[0].html.match(/<tr><td><bdi>\d+</g)).toHaveLength(1200);
});

test.each([
  ['With interest', MORTGAGE, '$2,010.26 a month, $427,500.00 at 3.875% · 360 months'],
  [
    'Fixed profit (murabaha)',
    MURABAHA,
    '$750.00 a month, $24,000.00 plus $3,000.00 profit · 36 months',
  ],
])('%s reopens from history', async (mode, texts, rowName) => {
  await pressTab(mode);
  await fillFields(texts);
  await pressButton('Save');
  await pressButton('Back');

  await pressButton(rowName);

  expect(readFields()).toEqual(texts);
});
