import type { SpeechSynthesizer } from '../../src/services/SpeechSynthesizer';

export const FAKE_SPEECH_DURATION_MS = 5000;

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  voiceLanguages = ['ar-001', 'de-DE', 'en-US', 'es-ES', 'fr-FR', 'hi-IN', 'zh-CN'];
  shouldFail = false;
  currentUtterance: { text: string; languageTag: string } | null = null;
  private finishUtterance: (() => void) | undefined;

  listVoiceLanguages = async () => this.voiceLanguages;

  speakText = async (text: string, languageTag: string) => {
    if (this.shouldFail) {
      throw new Error('Simulated failure');
    }
    this.currentUtterance = { text, languageTag };
    await new Promise<void>((resolve) => {
      this.finishUtterance = resolve;
      setTimeout(resolve, FAKE_SPEECH_DURATION_MS);
    });
    this.currentUtterance = null;
  };

  stopSpeaking = async () => this.finishUtterance?.();
}
