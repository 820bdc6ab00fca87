import { useVoiceInput, type VoiceInput } from '../../common/recognition/voice/useVoiceInput';
import { createCalculatorState } from '../../domain/calculator/CalculatorState';
import { parseSpokenExpression } from '../../domain/speech/parseSpokenExpression';
import type { Calculator } from './useCalculator';

/** Speech continues an unfinished expression such as "100+", and replaces any other. */
export function useCalculatorVoiceInput({
  state,
  outcome,
  setState,
  insertExpression,
}: Calculator): VoiceInput {
  const replaceExpression = (expression: string) =>
    setState(createCalculatorState(expression, state.answerSteps));
  return useVoiceInput({
    content: state,
    parseTranscript: parseSpokenExpression,
    setValue: outcome.status === 'incomplete' ? insertExpression : replaceExpression,
    restoreContent: setState,
  });
}
