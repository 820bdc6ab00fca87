import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ToolParams } from '../../common/routes/routes';
import { applyKey, type KeypadKey } from '../../domain/units/keypad/applyKey';
import {
  createKeypadInput,
  DEFAULT_INPUT,
  type KeypadInput,
} from '../../domain/units/keypad/KeypadInput';
import { useToast } from '../../ui/overlays/ToastContext';

interface KeypadInputState {
  input: KeypadInput;
  replaceInput: (input: KeypadInput) => void;
  pressKey: (key: KeypadKey) => void;
}

function getInitialInput({ inputs, receivedValue }: ToolParams<'unit'>): KeypadInput {
  if (inputs?.expression !== undefined) {
    return { expression: inputs.expression, isSelected: true };
  }
  const value = inputs?.value ?? receivedValue;
  return value === undefined ? DEFAULT_INPUT : createKeypadInput(value);
}

export function useKeypadInput(params: ToolParams<'unit'>): KeypadInputState {
  const { t } = useTranslation();
  const showToast = useToast();
  const [input, setInput] = useState(() => getInitialInput(params));
  // Two keys can be pressed between renders, and the second must apply to the first one's result.
  const latestInput = useRef(input);

  const replaceInput = useCallback((newInput: KeypadInput) => {
    latestInput.current = newInput;
    setInput(newInput);
  }, []);

  const pressKey = useCallback(
    (key: KeypadKey) => {
      const newInput = applyKey(latestInput.current, key);
      if (newInput === null) {
        showToast({ message: t('units.inputFull'), isError: true });
      } else {
        replaceInput(newInput);
      }
    },
    [replaceInput, showToast, t],
  );

  return { input, replaceInput, pressKey };
}
