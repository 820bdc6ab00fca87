import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NumberWordsInputs } from '../../common/history/tools/numberWordsHistory';
import type { WordsLanguage } from '../../domain/languages/Language';
import { IconButton } from '../../ui/IconButton';
import { spellInputs } from './spellInputs';
import { useSpeech } from './useSpeech';

interface SpeakerButtonProps {
  /** Null disables the button. */
  inputs: NumberWordsInputs | null;
  language: WordsLanguage;
}

export function SpeakerButton({ inputs, language }: SpeakerButtonProps): ReactElement | null {
  const { t } = useTranslation();
  // A voice may spell out capitals, and reads a cheque's "56/100" as a date or a ratio.
  const text = inputs === null ? '' : spellInputs({ ...inputs, style: 'lower' });
  const speech = useSpeech(text, language);
  if (speech === null) {
    return null;
  }
  return (
    <IconButton
      icon={speech.isSpeaking ? CircleStop : Volume2}
      label={speech.isSpeaking ? t('numberWords.stopSpeaking') : t('numberWords.speak')}
      disabled={inputs === null}
      onPress={() => void speech.toggleSpeech()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the card's padding, so the card is as high with it as without.
  button: { marginVertical: -13, marginEnd: -10 },
});
