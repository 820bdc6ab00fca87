import { useKeyboardState } from 'react-native-keyboard-controller';

/** The Previous, Next and Done toolbar, with the gap that it keeps from a rounded iOS keyboard. */
export const KEYBOARD_TOOLBAR_HEIGHT = 53;

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}
