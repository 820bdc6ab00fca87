import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressTab } from '../../../test/userActions';

beforeEach(async () => {
  await renderApp({ settings: { nextInvoiceSequence: 20 } });
  await pressTab('Settings');
  await pressButton('Next invoice number');
});

test('raises the next number', async () => {
  await enterText('Number', '350');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Next invoice number' })).toHaveAccessibilityValue({
    text: '350',
  });
});

test('refuses a lower number', async () => {
  await enterText('Number', '19');

  expect(screen.getByText('Enter a number from 20 to 999,999,999')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
