import type { Result } from '../../../domain/Result';
import type { Microphone, RecordingSession } from '../../../services/Microphone';
import type { Recording } from '../../../services/RecognitionService';

export const MAX_RECORDING_MS = 15_000;
const MIN_RECORDING_MS = 400;

/** People release the button during their last syllable, so recording continues for this long. */
const RELEASE_DELAY_MS = 200;

/** Resolves to true when `signal` aborts, or to false after `timeoutMs`. */
function waitForAbort(signal: AbortSignal, timeoutMs: number): Promise<boolean> {
  if (signal.aborted) {
    return Promise.resolve(true);
  }
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(false), timeoutMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timeout);
      resolve(true);
    });
  });
}

/** Records until `stopSignal` aborts or `MAX_RECORDING_MS` has passed. It never rejects. */
export async function recordSpeech(
  microphone: Microphone,
  stopSignal: AbortSignal,
  onStart: (session: RecordingSession) => void,
): Promise<Result<Recording, 'holdRequired' | 'recordingFailed'>> {
  try {
    const session = await microphone.startRecording();
    onStart(session);
    const isTooShort = await waitForAbort(stopSignal, MIN_RECORDING_MS);
    await waitForAbort(stopSignal, MAX_RECORDING_MS - MIN_RECORDING_MS - RELEASE_DELAY_MS);
    await new Promise((resolve) => setTimeout(resolve, RELEASE_DELAY_MS));
    const recording = await session.stopRecording();
    return isTooShort
      ? { status: 'error', code: 'holdRequired' }
      : { status: 'ok', value: recording };
  } catch {
    return { status: 'error', code: 'recordingFailed' };
  }
}
