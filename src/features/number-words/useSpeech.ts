import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceAction } from '../../common/result-actions/useDeviceAction';
import type { WordsLanguage } from '../../domain/languages/Language';
import { selectVoiceLanguage } from '../../domain/number-words/selectVoiceLanguage';
import { useServices } from '../../services/ServicesContext';

interface Speech {
  isSpeaking: boolean;
  toggleSpeech: () => Promise<void>;
}

/** Returns null when the device has no voice for `language`. Speech stops when `text` changes. */
export function useSpeech(text: string, language: WordsLanguage): Speech | null {
  const { t } = useTranslation();
  const { speechSynthesizer } = useServices();
  const runDeviceAction = useDeviceAction();
  const [voiceTags, setVoiceTags] = useState<string[]>([]);
  const [isSpeaking, setIsSpeaking] = useState(false);

  useEffect(() => {
    // A speech engine that cannot list its voices cannot speak either.
    speechSynthesizer.listVoiceLanguages().then(setVoiceTags, () => setVoiceTags([]));
  }, [speechSynthesizer]);

  useEffect(() => {
    if (isSpeaking) {
      return () => void speechSynthesizer.stopSpeaking();
    }
  }, [isSpeaking, speechSynthesizer, text]);

  const voiceTag = selectVoiceLanguage(voiceTags, language);
  if (voiceTag === null) {
    return null;
  }
  const startSpeaking = async () => {
    setIsSpeaking(true);
    await runDeviceAction(
      () => speechSynthesizer.speakText(text, voiceTag),
      t('numberWords.speechFailed'),
    );
    setIsSpeaking(false);
  };
  return { isSpeaking, toggleSpeech: isSpeaking ? speechSynthesizer.stopSpeaking : startSpeaking };
}
