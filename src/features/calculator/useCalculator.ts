import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ToolInputs } from '../../common/history/loadToolHistory';
import { useSaveCalculation } from '../../common/history/useSaveCalculation';
import { useSettings, useUpdateSettings } from '../../common/settings/SettingsContext';
import { usePreference } from '../../common/settings/usePreference';
import {
  applyCalculatorKey,
  applyCalculatorText,
  type CalculatorKey,
} from '../../domain/calculator/applyCalculatorInput';
import {
  createCalculatorState,
  type CalculatorState,
} from '../../domain/calculator/CalculatorState';
import {
  getCalculatorOutcome,
  type CalculatorOutcome,
} from '../../domain/calculator/getCalculatorOutcome';
import { MAX_EXPRESSION_LENGTH } from '../../domain/expression/tokenizeExpression';
import { useToast } from '../../ui/overlays/ToastContext';
import { MODE_PREFERENCE, type CalculatorMode } from './calculatorPreferences';
import { createCalculation } from './createCalculatorResult';
import { useCalculatorState } from './useCalculatorState';

export interface Calculator {
  state: CalculatorState;
  outcome: CalculatorOutcome;
  mode: CalculatorMode;
  setMode: (mode: CalculatorMode) => void;
  setState: (state: CalculatorState) => void;
  /** Keeps its identity across key presses, so that the keypad does not render again. */
  pressKey: (key: CalculatorKey) => void;
  moveCursor: (cursorIndex: number) => void;
  insertExpression: (expression: string) => void;
  restoreInputs: (inputs: ToolInputs<'calc'>) => void;
  toggleAngleMode: () => void;
}

export function useCalculator(receivedValue: string | undefined): Calculator {
  const { t } = useTranslation();
  const { angleMode } = useSettings();
  const updateSettings = useUpdateSettings();
  const saveCalculation = useSaveCalculation();
  const showToast = useToast();
  const [mode, setMode] = usePreference(MODE_PREFERENCE);
  const { state, getState, setState } = useCalculatorState(receivedValue);
  const outcome = useMemo(() => getCalculatorOutcome(state, angleMode), [state, angleMode]);

  const setStateWithinLimit = useCallback(
    (nextState: CalculatorState) => {
      if (nextState.expression.length > MAX_EXPRESSION_LENGTH) {
        showToast({ message: t('calculator.errors.tooLong'), isError: true });
      } else {
        setState(nextState);
      }
    },
    [setState, showToast, t],
  );

  const pressKey = useCallback(
    (key: CalculatorKey) => {
      const nextState = applyCalculatorKey(getState(), key, angleMode);
      setStateWithinLimit(nextState);
      const committedOutcome = key === '=' ? getCalculatorOutcome(nextState, angleMode) : null;
      if (committedOutcome?.status === 'ok') {
        void saveCalculation(
          createCalculation({ ...nextState, angleMode, mode }, committedOutcome.value),
        );
      }
    },
    [angleMode, getState, mode, saveCalculation, setStateWithinLimit],
  );

  const moveCursor = useCallback(
    (cursorIndex: number) => setState({ ...getState(), cursorIndex, isCommitted: false }),
    [getState, setState],
  );

  const toggleAngleMode = useCallback(
    () => void updateSettings({ angleMode: angleMode === 'deg' ? 'rad' : 'deg' }),
    [angleMode, updateSettings],
  );

  function insertExpression(expression: string) {
    setStateWithinLimit(applyCalculatorText(getState(), expression, angleMode));
  }

  function restoreInputs(inputs: ToolInputs<'calc'>) {
    setState({
      ...createCalculatorState(inputs.expression, inputs.answerSteps),
      isCommitted: true,
    });
    setMode(inputs.mode);
    void updateSettings({ angleMode: inputs.angleMode });
  }

  return {
    state,
    outcome,
    mode,
    setMode,
    setState: setStateWithinLimit,
    pressKey,
    moveCursor,
    insertExpression,
    restoreInputs,
    toggleAngleMode,
  };
}
