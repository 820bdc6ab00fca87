import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../../test/renderApp';
import {
  flushPendingWork,
  pressButton,
  pressButtons,
  pressTab,
  runAccessibilityAction,
  toggleSwitch,
} from '../../../test/userActions';
import { Key } from '../../ui/keypad/Key';

const getResult = () => screen.getByLabelText('Result');
const getExpression = () => screen.getByLabelText('Expression');

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressTab('Calculator');
});

async function pasteText(text) {
  services.clipboard.text = text;
  await pressButton('Paste');
}

test('greys out the last result while the expression is incomplete', async () => {
  await pressButtons('6', 'Multiply', '7', 'Plus');

  expect(within(getResult()).getByText('42')).toHaveStyle({ color: '#5F6475' });
});

test('gives the reason for an error', async () => {
  await pressButtons('5', 'Divide', '0');

  expect(screen.getByText('Can’t divide by zero')).toBeOnTheScreen();
});

test('evaluates pasted text with grouped numbers', async () => {
  await pasteText('5,120.22 + 1,000.34');

  expect(getResult()).toHaveTextContent('6,120.56');
});

test('refuses a paste past the length limit', async () => {
  await pasteText('1'.repeat(1001));

  expect(screen.getByRole('status')).toHaveTextContent('The limit is 1000 characters');
});

test('the fraction chip copies the exact fraction', async () => {
  await pasteText('1250*sin(30)/3');

  await pressButton('Copy 625/3');

  expect(services.clipboard.text).toBe('625/3');
});

test('a tap on the start of a digit puts the cursor before it', async () => {
  await pressButtons('1', '3');

  fireEvent.press(within(getExpression()).getByText('3'), { nativeEvent: { locationX: 1 } });
  await pressButton('2');

  expect(getResult()).toHaveTextContent('123');
});

test('a screen reader can move the cursor', async () => {
  await pressButtons('1', '3');

  await runAccessibilityAction(getExpression(), 'decrement');
  await pressButton('2');

  expect(getResult()).toHaveTextContent('123');
});

test('holding Backspace clears the expression', async () => {
  await pressButtons('1', '2', '3');

  fireEvent(screen.getByRole('button', { name: 'Backspace' }), 'longPress');

  expect(getExpression()).toHaveTextContent('');
});

test('the 2nd key offers the inverse functions', async () => {
  await pressTab('Scientific');

  await pressButtons('More functions', 'Inverse tangent', '1');

  expect(getResult()).toHaveTextContent('45');
});

test('the RAD key evaluates the expression in radians', async () => {
  await pressTab('Scientific');
  await pressButtons('Cosine', 'Pi');

  await pressButton('Radians');

  expect(getResult()).toHaveTextContent('−1');
});

test('the expression survives a change of mode', async () => {
  await pressButtons('4', '2');

  await pressTab('Scientific');

  expect(getExpression()).toHaveTextContent('42');
});

test('the expression survives the app being closed in the background', async () => {
  await pressButtons('4', 'Plus');
  act(() => services.appLifecycle.emitState('background'));
  await flushPendingWork();

  await restartApp(services);
  await pressTab('Calculator');

  expect(getExpression()).toHaveTextContent('4 +');
});

test('an entry in the calculator history restores its Ans', async () => {
  await pressButtons('1', 'Divide', '3', 'Equals', 'Multiply', '6', 'Equals', '9', 'Equals');

  await pressButtons('History', '2, Ans × 6');

  expect(getResult()).toHaveTextContent('2');
});

test('an entry in Recent History opens the Calculator tab', async () => {
  await pressButtons('6', 'Multiply', '7', 'Equals', 'All clear');
  await pressTab('Tools');

  await pressButton('42, 6 × 7');

  expect(getExpression()).toHaveTextContent('6 × 7');
});

test('Copy takes the result without grouping', async () => {
  await pasteText('1000*1.5');

  await pressButtons('Use this result', 'Copy');

  expect(services.clipboard.text).toBe('1500');
});

test('a key press does not render the keypad again', async () => {
  const getKeyProps = () => screen.UNSAFE_getAllByType(Key).map((key) => key.props);
  const propsBefore = getKeyProps();

  await pressButtons('7', 'Plus', '1', 'Equals');

  expect(getKeyProps().filter((props) => !propsBefore.includes(props))).toEqual([]);
});

test('a key plays a haptic', async () => {
  await pressButton('7');

  expect(services.haptics.keyPressCount).toBe(1);
});

test('a key plays no haptic when the setting is off', async () => {
  await pressTab('Settings');
  await toggleSwitch('Haptics');
  await pressTab('Calculator');

  await pressButton('7');

  expect(services.haptics.keyPressCount).toBe(0);
});
