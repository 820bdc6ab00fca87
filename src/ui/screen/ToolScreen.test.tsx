import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { fillFields } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { PinnedResult } from '../result/PinnedResult';

test.each([
  ['pins the result while the keyboard is open', true, ['$100.00']],
  ['pins nothing while the keyboard is closed', false, []],
])('%s', async (_name, isVisible, expected) => {
  useKeyboardState.mockImplementation((selectValue) => selectValue({ isVisible, height: 300 }));
  await renderApp();
  await pressButton('Price & Cost');

  await fillFields({ 'Unit cost': '80', Markup: '25' });

  expect(screen.UNSAFE_queryAllByType(PinnedResult).map(({ props }) => props.value)).toEqual(
    expected,
  );
});
