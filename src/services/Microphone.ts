import type { Recording } from './RecognitionService';

/** Only the system settings can change "denied". "undetermined" can still be prompted for. */
export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface RecordingSession {
  /** Returns the current loudness, from 0 to 1. */
  getLevel: () => number;
  /** Releases the microphone and leaves no file behind. */
  stopRecording: () => Promise<Recording>;
}

export interface Microphone {
  getPermission: () => Promise<MicrophonePermission>;
  /** Prompts only if the system still allows it, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** The previous session must have stopped. Rejects when the microphone is in use. */
  startRecording: () => Promise<RecordingSession>;
}
