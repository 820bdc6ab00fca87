import { screen } from '@testing-library/react-native';

import { enterText } from './userActions';

/** `texts` maps the label of each input to its text. */
export async function fillFields(texts) {
  for (const [label, text] of Object.entries(texts)) {
    await enterText(label, text);
  }
}

/** Returns the text of every input on screen, by label. */
export function readFields() {
  const inputs = screen.getAllByDisplayValue(/.*/);
  return Object.fromEntries(inputs.map(({ props }) => [props['aria-label'], props.value]));
}

/** Returns the value that a screen reader speaks for the figure or row with this label. */
export function readValue(label) {
  const elements = screen.getAllByLabelText(label);
  return elements
    .map(({ props }) => props['aria-valuetext'] ?? props.accessibilityValue?.text)
    .find(Boolean);
}
