import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, runAccessibilityAction } from '../../../test/userActions';

const getRowNames = () =>
  screen.queryAllByRole('button', { name: /, \d+$/ }).map((row) => row.props.accessibilityLabel);
const deleteRow = (name) => runAccessibilityAction(screen.getByRole('button', { name }), 'Delete');

beforeEach(async () => {
  await renderApp();
  await pressButton('Roman Numerals');
  for (const number of ['14', '2027']) {
    await enterText('Number or numeral', number);
    await pressButton('Save');
  }
  await pressButton('Back');
  await pressButton('See all');
});

test('lists entries newest first', () => {
  expect(getRowNames()).toEqual(['MMXXVII, 2027', 'XIV, 14']);
});

test.each([
  ['its result', 'xiv', ['XIV, 14']],
  ['its tool', 'roman', ['MMXXVII, 2027', 'XIV, 14']],
])('finds an entry by %s', async (_name, query, expected) => {
  await enterText('Search history', query);

  expect(getRowNames()).toEqual(expected);
});

test('says so when a search matches nothing', async () => {
  await enterText('Search history', 'zakat');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('a row reopens its tool with the input filled in', async () => {
  await pressButton('XIV, 14');

  expect(screen.getByLabelText('Number or numeral')).toHaveDisplayValue('14');
});

test('Delete removes the row', async () => {
  await deleteRow('XIV, 14');

  expect(getRowNames()).toEqual(['MMXXVII, 2027']);
});

test('Undo restores a deleted row', async () => {
  await deleteRow('XIV, 14');

  await pressButton('Undo');

  expect(getRowNames()).toEqual(['MMXXVII, 2027', 'XIV, 14']);
});
