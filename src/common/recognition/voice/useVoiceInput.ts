import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpeechLocale } from '../../../domain/speech/SpeechLocale';
import type { SpeechResult } from '../../../domain/speech/SpeechResult';
import type { RecordingSession } from '../../../services/Microphone';
import type { Recording } from '../../../services/RecognitionService';
import { useServices } from '../../../services/ServicesContext';
import { useToast } from '../../../ui/overlays/ToastContext';
import { useLifecycleListener } from '../../lifecycle/useLifecycleListener';
import type { FailureCode } from '../RecognitionNotice';
import { useAbortableTask } from '../useAbortableTask';
import { useSpeechLanguage } from './useSpeechLanguage';
import { useSpeechRecorder } from './useSpeechRecorder';

type VoiceState =
  | { status: 'idle' }
  | { status: 'recording'; session: RecordingSession }
  | { status: 'transcribing' }
  | { status: 'notUnderstood'; transcript: string; unknownWord?: string }
  | { status: 'failed'; code: FailureCode; retry?: () => void };

interface VoiceTarget<Content> {
  /** What the input holds now. A change cancels the request, so no reply overwrites typing. */
  content: Content;
  parseTranscript: (transcript: string, locale?: SpeechLocale) => SpeechResult;
  setValue: (value: string) => void;
  /** Undoes `setValue`, given the `content` that it replaced. */
  restoreContent: (content: Content) => void;
}

export interface VoiceInput {
  state: VoiceState;
  isDenied: boolean;
  startRecording: () => void;
  /** Ends the recording and sends it. */
  stopRecording: () => void;
  /** Discards any recording, request or notice. */
  cancelInput: () => void;
}

const IDLE: VoiceState = { status: 'idle' };

/** Records, transcribes and fills in `target`. Pass the result to `MicButton` and `VoiceStatus`. */
export function useVoiceInput<Content>(target: VoiceTarget<Content>): VoiceInput {
  const { t } = useTranslation();
  const { network, recognition } = useServices();
  const showToast = useToast();
  const { language, locale } = useSpeechLanguage();
  const { isDenied, checkPreconditions, queueRecording } = useSpeechRecorder();
  const { startTask, abortTask } = useAbortableTask();
  const { startTask: createStopSignal, abortTask: stopRecording } = useAbortableTask();
  const [state, setState] = useState<VoiceState>(IDLE);

  const cancelInput = useCallback(() => {
    abortTask();
    stopRecording();
    setState(IDLE);
  }, [abortTask, stopRecording]);
  useEffect(() => cancelInput, [cancelInput, target.content]);
  useFocusEffect(useCallback(() => cancelInput, [cancelInput]));
  useLifecycleListener('background', () => {
    if (state.status === 'recording') {
      cancelInput();
    }
  });

  function applyTranscript(transcript: string): VoiceState {
    if (transcript === '') {
      return { status: 'failed', code: 'silence' };
    }
    const result = target.parseTranscript(transcript, locale);
    if (result.status === 'error') {
      const unknownWord = result.code === 'unknownWord' ? result.word : undefined;
      return { status: 'notUnderstood', transcript, unknownWord };
    }
    target.setValue(result.value);
    showToast({
      message: t('voice.heard', { transcript }),
      action: { label: t('common.undo'), onPress: () => target.restoreContent(target.content) },
    });
    return IDLE;
  }

  async function transcribeRecording(recording: Recording) {
    const signal = startTask();
    setState({ status: 'transcribing' });
    const reply = await recognition.transcribe(recording, language, signal);
    const isOffline = reply.status === 'error' && !(await network.isConnected());
    if (signal.aborted) {
      return;
    }
    if (reply.status === 'ok') {
      setState(applyTranscript(reply.value.text.trim()));
    } else if (reply.code === 'unreadable') {
      setState({ status: 'failed', code: 'recordingFailed' });
    } else {
      const retry = () => transcribeRecording(recording);
      setState({ status: 'failed', code: isOffline ? 'offline' : reply.code, retry });
    }
  }

  function showUnmetPrecondition(code: FailureCode) {
    const retry = async () => showUnmetPrecondition((await checkPreconditions()) ?? 'holdRequired');
    setState({ status: 'failed', code, retry: code === 'offline' ? retry : undefined });
  }

  async function startRecording() {
    const signal = startTask();
    const stopSignal = createStopSignal();
    const updateState = (nextState: VoiceState) => {
      if (!signal.aborted) {
        setState(nextState);
      }
    };
    const failureCode = await checkPreconditions();
    if (failureCode !== null) {
      // Shown even after an abort, because a permission prompt cancels the press.
      showUnmetPrecondition(failureCode);
      return;
    }
    const result = await queueRecording(stopSignal, (session) =>
      updateState({ status: 'recording', session }),
    );
    if (result.status === 'error') {
      updateState({ status: 'failed', code: result.code });
    } else if (!signal.aborted) {
      await transcribeRecording(result.value);
    }
  }

  const isDenialOutdated =
    state.status === 'failed' && state.code === 'microphoneDenied' && !isDenied;
  return {
    state: isDenialOutdated ? IDLE : state,
    isDenied,
    startRecording,
    stopRecording,
    cancelInput,
  };
}
