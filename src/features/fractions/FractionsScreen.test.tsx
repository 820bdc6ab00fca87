import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressTab } from '../../../test/userActions';

const PART_NAMES = ['whole number', 'numerator', 'denominator'];

let services;

async function enterOperand(ordinal, texts) {
  for (const [index, text] of texts.entries()) {
    await enterText(`${ordinal} ${PART_NAMES[index]}`, text);
  }
}

async function enterProblem(first, operation = 'Simplify', second = []) {
  await pressTab(operation);
  await enterOperand('First', first);
  await enterOperand('Second', second);
}

const queryResult = (name) => screen.queryByRole('math', { name });

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Fractions');
});

test.each([
  ['a mixed number', ['', '-80', '60'], '−1 1/3'],
  ['a repeating decimal', ['', '5', '6'], '0.83, with 3 repeating'],
  ['a rounded decimal', ['', '1', '97'], '≈ 0.0103092783505155'],
])('shows the result as %s', async (_name, parts, expected) => {
  await enterProblem(parts);

  expect(queryResult(expected)).toBeVisible();
});

test.each([
  ['a mixed number', ['1', '2', '3'], '−5/3'],
  ['a fraction with no whole number', ['', '2', '3'], '−2/3'],
  ['a fraction with a whole number of 0', ['0', '2', '3'], '−2/3'],
  ['a negative fraction', ['', '-2', '3'], '2/3'],
])('the sign button negates %s', async (_name, parts, expected) => {
  await enterProblem(parts);

  await pressButton('Change sign: First fraction');

  expect(queryResult(expected)).toBeVisible();
});

test('reads Arabic-Indic digits and a zero decimal', async () => {
  await enterProblem(['', '٢', '4.0']);

  expect(queryResult('1/2')).toBeVisible();
});

test.each([
  ['a zero denominator', ['', '1', '0'], 'A denominator can’t be 0'],
  ['division by a zero fraction', ['', '0', '5'], 'Can’t divide by 0'],
  ['a decimal part', ['', '1.5', '2'], 'Enter a whole number'],
])('explains %s', async (_name, second, expected) => {
  await enterProblem(['', '1', '2'], 'Divide', second);

  expect(screen.getByText(expected)).toBeVisible();
});

test('gives no result while the whole number is unreadable', async () => {
  await enterProblem(['1x', '1', '2']);

  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});

test('copies the fraction as plain text', async () => {
  await enterProblem(['-1000', '2', '3']);

  await pressButton('Copy');

  expect(services.clipboard.text).toBe('-3002/3');
});

test('shares the problem with all three forms of the result', async () => {
  await enterProblem(['', '1', '2'], 'Plus', ['', '2', '3']);

  await pressButton('Share');

  expect(services.shareSheet.sharedTexts).toEqual([
    'Fractions\n\nCalculation: 1/2 + 2/3\n\nResult: 7/6\nMixed number: 1 1/6\nDecimal: 1.16, with 6 repeating',
  ]);
});

test.each([
  ['Plus', ['', '-1', '3'], '7/6', '1 1/2 + (−1/3)'],
  ['Minus', ['', '1', '3'], '7/6', '1 1/2 − 1/3'],
  ['Multiply', ['3'], '9/2', '1 1/2 × 3'],
  ['Divide', ['2', '1', '3'], '9/14', '1 1/2 ÷ 2 1/3'],
  ['Simplify', [], '3/2', '1 1/2'],
])('%s reopens from history', async (operation, second, result, problem) => {
  await enterProblem(['1', '1', '2'], operation, second);
  await pressButton('Save');
  await pressButton('Back');

  await pressButton(`${result}, ${problem}`);

  expect(queryResult(result)).toBeVisible();
});
