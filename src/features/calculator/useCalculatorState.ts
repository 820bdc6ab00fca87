import { useCallback, useEffect, useRef, useState } from 'react';

import { usePreference } from '../../common/settings/usePreference';
import {
  createCalculatorState,
  toLiteral,
  type CalculatorState,
} from '../../domain/calculator/CalculatorState';
import { useServices } from '../../services/ServicesContext';
import { STATE_PREFERENCE } from './calculatorPreferences';

const SAVE_DELAY_MS = 400;

interface CalculatorStateHandle {
  state: CalculatorState;
  /** Returns the latest state, also between renders. Its identity is stable. */
  getState: () => CalculatorState;
  setState: (state: CalculatorState) => void;
}

/**
 * Holds the expression, and stores it when typing pauses or the app leaves the screen. A calculator
 * opened with `receivedValue` stores nothing, so the Calculator tab keeps its own expression.
 */
export function useCalculatorState(receivedValue: string | undefined): CalculatorStateHandle {
  const { appLifecycle } = useServices();
  const [storedState, storeState] = usePreference(STATE_PREFERENCE);
  const [state, setRenderedState] = useState(() =>
    receivedValue === undefined
      ? storedState
      : { ...createCalculatorState(toLiteral(receivedValue)), isCommitted: true },
  );
  const latestState = useRef(state);
  const needsSaving = receivedValue === undefined && state !== storedState;

  useEffect(() => {
    if (!needsSaving) {
      return;
    }
    const timeout = setTimeout(() => storeState(state), SAVE_DELAY_MS);
    const removeListener = appLifecycle.addListener(() => storeState(state));
    return () => {
      clearTimeout(timeout);
      removeListener();
    };
  }, [appLifecycle, needsSaving, state, storeState]);

  const getState = useCallback(() => latestState.current, []);
  const setState = useCallback((nextState: CalculatorState) => {
    latestState.current = nextState;
    setRenderedState(nextState);
  }, []);

  return { state, getState, setState };
}
