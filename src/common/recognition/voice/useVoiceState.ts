import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { RecordingSession } from '../../../services/Microphone';
import { useLifecycleListener } from '../../lifecycle/useLifecycleListener';
import type { FailureCode } from '../RecognitionNotice';
import { useAbortableTask } from '../useAbortableTask';

export type VoiceState =
  | { status: 'idle' }
  | { status: 'recording'; session: RecordingSession }
  | { status: 'transcribing' }
  | { status: 'applied'; transcript: string; undo: () => void }
  | { status: 'notUnderstood'; transcript: string; unknownWord?: string }
  | { status: 'failed'; code: FailureCode; retry?: () => void };

interface VoiceStateHandle {
  state: VoiceState;
  setState: (state: VoiceState) => void;
  /** Returns a signal that aborts on `cancelInput`, or when the next one is created. */
  createCancelSignal: () => AbortSignal;
  /** Returns a signal that also aborts on `stopRecording`. */
  createStopSignal: () => AbortSignal;
  stopRecording: () => void;
  cancelInput: () => void;
}

const IDLE: VoiceState = { status: 'idle' };

/** Holds the state of voice input, and cancels it when the user edits `content` or leaves. */
export function useVoiceState(content: unknown): VoiceStateHandle {
  const { startTask: createCancelSignal, abortTask } = useAbortableTask();
  const { startTask: createStopSignal, abortTask: stopRecording } = useAbortableTask();
  const [state, setState] = useState<VoiceState>(IDLE);

  const cancelInput = useCallback(() => {
    abortTask();
    stopRecording();
    setState(IDLE);
  }, [abortTask, stopRecording]);

  const previousRender = useRef({ content, state });
  useEffect(() => {
    const isChangedByTranscript =
      state.status === 'applied' && state !== previousRender.current.state;
    if (content !== previousRender.current.content && !isChangedByTranscript) {
      cancelInput();
    }
    previousRender.current = { content, state };
  }, [cancelInput, content, state]);

  useFocusEffect(useCallback(() => cancelInput, [cancelInput]));
  useLifecycleListener('background', () => {
    if (state.status === 'recording') {
      cancelInput();
    }
  });

  return { state, setState, createCancelSignal, createStopSignal, stopRecording, cancelInput };
}
