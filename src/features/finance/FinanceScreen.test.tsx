import { screen } from '@testing-library/react-native';

import { fillFields, readFields, readValue } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressTab } from '../../../test/userActions';

beforeEach(async () => {
  await renderApp({ settings: { defaultCurrency: 'KWD' } });
  await pressButton('Finance');
});

test.each(['Zakat', 'Tax', 'Loan'])('%s starts in the default currency', async (tabName) => {
  await pressTab(tabName);

  expect(readValue('Currency')).toBe('KWD');
});

test.each([
  ['Zakat', 'Cash', 'Loan'],
  ['Tax', 'Amount', 'Zakat'],
  ['Loan', 'Loan amount', 'Tax'],
])('%s keeps its inputs while another sub-tab is shown', async (tabName, label, otherTabName) => {
  await pressTab(tabName);
  await enterText(label, '1 200');
  await pressTab(otherTabName);
  await pressTab(tabName);

  expect(screen.getByLabelText(label)).toHaveDisplayValue('1 200');
});

test('a received value opens Tax with that amount', async () => {
  await fillFields({ 'Gold price': '20', Cash: '10000' });
  await pressButton('Send to');
  await pressButton('Tax');

  expect(readFields().Amount).toBe('250.000');
});

test('a pressed sub-tab stays mounted, so that it keeps the screen reader focus', async () => {
  const loanTab = screen.getByRole('tab', { name: 'Loan' });

  await pressTab('Loan');

  expect(loanTab).toBeOnTheScreen();
});

test.each(['Zakat', 'Tax', 'Loan'])(
  'the sectionId of a search result opens %s',
  async (tabName) => {
    await pressButton('Back');
    await enterText('Calculate or search', tabName);

    await pressButton(`${tabName}, Finance`);

    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  },
);
