import { useCallback, useEffect, useRef, useState } from 'react';

import type { RecordingSession } from '../../../services/Microphone';
import { useServices } from '../../../services/ServicesContext';
import { useLifecycleListener } from '../../lifecycle/useLifecycleListener';
import type { FailureCode } from '../RecognitionNotice';
import { recordSpeech } from './recordSpeech';

interface SpeechRecorder {
  isDenied: boolean;
  /** Resolves to the reason that recording cannot start, or to null. It may prompt for access. */
  checkPreconditions: () => Promise<FailureCode | null>;
  /** Waits for the previous recording to release the microphone, then calls `recordSpeech`. */
  queueRecording: (
    stopSignal: AbortSignal,
    onStart: (session: RecordingSession) => void,
  ) => ReturnType<typeof recordSpeech>;
}

/** Tracks the microphone permission, also across a visit to the system settings, and records. */
export function useSpeechRecorder(): SpeechRecorder {
  const { microphone, network } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const lastRecording = useRef<Promise<unknown>>(Promise.resolve());

  const refreshPermission = useCallback(() => {
    void microphone.getPermission().then((permission) => {
      // After a first refusal Android reports "undetermined", which must not clear that refusal.
      if (permission !== 'undetermined') {
        setIsDenied(permission === 'denied');
      }
    });
  }, [microphone]);
  useEffect(refreshPermission, [refreshPermission]);
  useLifecycleListener('foreground', refreshPermission);

  return {
    isDenied,
    async checkPreconditions() {
      if (!(await network.isConnected())) {
        return 'offline';
      }
      if ((await microphone.getPermission()) === 'granted') {
        return null;
      }
      const isGranted = await microphone.requestPermission();
      setIsDenied(!isGranted);
      // The prompt has interrupted the press, so the user must press again.
      return isGranted ? 'holdRequired' : 'microphoneDenied';
    },
    queueRecording(stopSignal, onStart) {
      const recording = lastRecording.current.then(() =>
        recordSpeech(microphone, stopSignal, onStart),
      );
      lastRecording.current = recording;
      return recording;
    },
  };
}
