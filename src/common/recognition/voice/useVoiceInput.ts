import type { SpeechLocale } from '../../../domain/speech/SpeechLocale';
import type { SpeechResult } from '../../../domain/speech/SpeechResult';
import type { Recording } from '../../../services/RecognitionService';
import { useServices } from '../../../services/ServicesContext';
import type { FailureCode } from '../RecognitionNotice';
import { useSpeechLanguage } from './useSpeechLanguage';
import { useSpeechRecorder } from './useSpeechRecorder';
import { useVoiceState, type VoiceState } from './useVoiceState';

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
  /** Discards any recording, request, transcript or notice. */
  cancelInput: () => void;
}

/** Records, transcribes and fills in `target`. Pass the result to `MicButton` and `VoiceStatus`. */
export function useVoiceInput<Content>(target: VoiceTarget<Content>): VoiceInput {
  const { network, recognition } = useServices();
  const { language, locale } = useSpeechLanguage();
  const { isDenied, checkPreconditions, queueRecording } = useSpeechRecorder();
  const { state, setState, createCancelSignal, createStopSignal, stopRecording, cancelInput } =
    useVoiceState(target.content);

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
    const undo = () => {
      target.restoreContent(target.content);
      cancelInput();
    };
    return { status: 'applied', transcript, undo };
  }

  async function transcribeRecording(recording: Recording) {
    const signal = createCancelSignal();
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
    const signal = createCancelSignal();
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
    state: isDenialOutdated ? { status: 'idle' } : state,
    isDenied,
    startRecording,
    stopRecording,
    cancelInput,
  };
}
