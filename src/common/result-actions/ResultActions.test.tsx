import { screen } from '@testing-library/react-native';

import { failDatabaseWrites } from '../../../test/fakes/failDatabaseWrites';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Roman Numerals');
  await enterText('Number or numeral', '14');
});

test('Copy writes the result to the clipboard', async () => {
  await pressButton('Copy');

  expect(services.clipboard.text).toBe('XIV');
});

test('Copy confirms with a toast', async () => {
  await pressButton('Copy');

  expect(screen.getByRole('status')).toHaveTextContent('Copied');
});

test('Share sends the input and the result as text', async () => {
  await pressButton('Share');

  expect(services.shareSheet.sharedTexts).toEqual([
    'Roman Numerals\n\nNumber: 14\n\nRoman numeral: XIV',
  ]);
});

test('PDF shares a file named after the tool', async () => {
  await pressButton('PDF');

  expect(services.shareSheet.sharedFiles).toEqual([
    { uri: 'file:///cache/Roman Numerals.pdf', fileType: 'pdf' },
  ]);
});

test('PDF prints on Letter paper in the US', async () => {
  await pressButton('PDF');

  expect(services.pdfPrinter.jobs[0].pageSize.name).toBe('Letter');
});

test('a failed print is reported', async () => {
  services.pdfPrinter.printToFile = () => Promise.reject(new Error('Print failed'));

  await pressButton('PDF');

  expect(screen.getByRole('status')).toHaveTextContent('Couldn’t create the PDF. Try again.');
});

test('Save adds a row to Recent History', async () => {
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'XIV, 14' })).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  failDatabaseWrites(services.database);

  await pressButton('Save');

  expect(screen.getByRole('status')).toHaveTextContent(/Couldn’t save/);
});

test('the actions are disabled without a result', async () => {
  await enterText('Number or numeral', '');

  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});
