import { act, fireEvent, screen } from '@testing-library/react-native';

const FLUSH_ROUND_COUNT = 4;
const FLUSH_ROUND_MS = 20;

/** Advances the fake timers, and lets React apply what they trigger. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Finishes database work. Each round lets an effect start the query that the next one awaits. */
export async function flushPendingWork() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await advanceTime(FLUSH_ROUND_MS);
  }
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushPendingWork();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Presses a bottom tab or a segment of a segmented control. */
export function pressTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

/** Presses an option of a sheet or a chip group. */
export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Replaces the text of the input with this label. */
export async function enterText(label, text) {
  const inputs = screen.getAllByLabelText(label).filter((element) => element.type === 'TextInput');
  if (inputs.length !== 1) {
    throw new Error(`Expected 1 input with label "${label}", found ${inputs.length}`);
  }
  fireEvent.changeText(inputs[0], text);
  await flushPendingWork();
}

/** Opens the picker of the row `rowName`, searches for `optionName` and selects it. */
export async function pickOption(rowName, optionName) {
  await pressButton(rowName);
  await enterText('Search', optionName);
  await selectOption(optionName);
}

/** Runs a swipe action in the way that a screen reader does. */
export async function runAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPendingWork();
}
