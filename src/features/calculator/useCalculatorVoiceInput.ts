import { useEffect } from 'react';

import { useVoiceInput, type VoiceInput } from '../../common/recognition/voice/useVoiceInput';
import { createCalculatorState } from '../../domain/calculator/CalculatorState';
import { parseSpokenExpression } from '../../domain/speech/parseSpokenExpression';
import type { Calculator } from './useCalculator';

/** The transcript takes the place of the mode switch, so it cannot stay until the next key. */
const TRANSCRIPT_DURATION_MS = 7000;

/** Speech continues an unfinished expression such as "100+", and replaces any other. */
export function useCalculatorVoiceInput({
  state,
  outcome,
  setState,
  insertExpression,
}: Calculator): VoiceInput {
  const replaceExpression = (expression: string) =>
    setState(createCalculatorState(expression, state.answerSteps));
  const voiceInput = useVoiceInput({
    content: state,
    parseTranscript: parseSpokenExpression,
    setValue: outcome.status === 'incomplete' ? insertExpression : replaceExpression,
    restoreContent: setState,
  });

  const { cancelInput } = voiceInput;
  const isTranscriptVisible = voiceInput.state.status === 'applied';
  useEffect(() => {
    if (!isTranscriptVisible) {
      return;
    }
    const timeout = setTimeout(cancelInput, TRANSCRIPT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [cancelInput, isTranscriptVisible]);

  return voiceInput;
}
