import { fillFields, readValue } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import {
  enterText,
  pickOption,
  pressButton,
  pressTab,
  selectOption,
} from '../../../../test/userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Finance');
  await pressTab('Tax');
  await fillFields({ Amount: '40', 'Tax rate': '5' });
});

test('shows net, tax and gross when tax is extracted', async () => {
  await pressTab('Extract tax');

  expect(['Net', 'Tax', 'Gross'].map(readValue)).toEqual(['$38.10', '$1.90', '$40.00']);
});

test('a chip sets the rate', async () => {
  await selectOption('20%');

  expect(readValue('Gross, with tax')).toBe('$48.00');
});

test.each([
  ['Add tax', 'Extract tax', '$42.00, $40.00 plus 5% tax', '$2.00'],
  ['Extract tax', 'Add tax', '$38.10, $40.00 without its 5% tax', '$1.90'],
])('%s reopens from history over later choices', async (mode, laterMode, rowName, expectedTax) => {
  await pressTab(mode);
  await pressButton('Save');
  await pressTab(laterMode);
  await enterText('Tax rate', '20');
  await pickOption('Currency', 'EUR');
  await pressButton('Back');

  await pressButton(rowName);

  expect(readValue('Tax')).toBe(expectedTax);
});
