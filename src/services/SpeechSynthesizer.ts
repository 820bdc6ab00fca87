export interface SpeechSynthesizer {
  /** Returns the BCP 47 tag of each voice that works without the network. */
  listVoiceLanguages: () => Promise<string[]>;
  /** Resolves when the speech ends or is stopped, and rejects when it fails. */
  speakText: (text: string, languageTag: string) => Promise<void>;
  stopSpeaking: () => Promise<void>;
}
