import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechSynthesizer } from '../services/SpeechSynthesizer';

/** Android lists voices that send their text to a server. An amount must not leave the device. */
const NETWORK_VOICE_SUFFIX = '-network';

export function createPhoneSpeechSynthesizer(): SpeechSynthesizer {
  let voices: Voice[] = [];
  let finishUtterance: (() => void) | undefined;

  // Android misreads a `language` that has a region, so it needs a voice. On iOS `language` alone
  // selects the user's preferred voice, where the first listed one may be a novelty voice.
  function findVoiceId(languageTag: string): string | undefined {
    return Platform.OS === 'android'
      ? voices.find(({ language }) => language === languageTag)?.identifier
      : undefined;
  }

  return {
    async listVoiceLanguages() {
      const allVoices = await getAvailableVoicesAsync();
      voices = allVoices.filter(({ identifier }) => !identifier.endsWith(NETWORK_VOICE_SUFFIX));
      return voices.map(({ language }) => language);
    },
    speakText: (text, languageTag) =>
      new Promise((resolve, reject) => {
        finishUtterance = resolve;
        speak(text, {
          language: languageTag,
          voice: findVoiceId(languageTag),
          // iOS then manages the audio session, which the voice recorder also configures.
          useApplicationAudioSession: false,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        });
      }),
    async stopSpeaking() {
      await stop();
      // An utterance that is stopped before it starts may report no event.
      finishUtterance?.();
    },
  };
}
