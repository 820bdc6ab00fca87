import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Microphone } from '../services/Microphone';
import type { Recording } from '../services/RecognitionService';

/** Mono AAC in an MP4 container: about 120 kB for 15 seconds. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { ...RecordingPresets.HIGH_QUALITY.android, audioSource: 'voice_recognition' },
};

const SILENCE_DECIBELS = -55;

/** The constructor expects the platform's options at the top level, as `useAudioRecorder` has them. */
function createRecorder(): AudioRecorder {
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  return new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
}

function getLevel(recorder: AudioRecorder): number {
  const decibels = recorder.getStatus().metering ?? SILENCE_DECIBELS;
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Lets other apps resume their audio. */
async function releaseAudioSession(): Promise<void> {
  await setAudioModeAsync({ allowsRecording: false });
  // iOS refuses while the app is reading words aloud, which does not affect the recording.
  await setIsAudioActiveAsync(false).catch(() => undefined);
}

async function stopRecording(recorder: AudioRecorder): Promise<Recording> {
  const file = new File(recorder.uri ?? '');
  try {
    await recorder.stop();
    return await file.bytes();
  } finally {
    file.delete();
    await releaseAudioSession();
  }
}

export function createPhoneMicrophone(): Microphone {
  // One recorder serves every session, because expo-audio keeps each one for good on Android.
  let sharedRecorder: AudioRecorder | undefined;
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) {
        return 'granted';
      }
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      return granted;
    },
    async startRecording() {
      const recorder = (sharedRecorder ??= createRecorder());
      try {
        await setAudioModeAsync({
          allowsRecording: true,
          playsInSilentMode: true,
          interruptionMode: 'doNotMix',
        });
        // Passing the options makes iOS record to a new file.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record();
      } catch (error) {
        // Android cannot prepare the recorder again until it has been stopped.
        await recorder.stop();
        await releaseAudioSession();
        throw error;
      }
      return { getLevel: () => getLevel(recorder), stopRecording: () => stopRecording(recorder) };
    },
  };
}
