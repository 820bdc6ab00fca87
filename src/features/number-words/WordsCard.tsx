import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NumberWordsInputs } from '../../common/history/tools/numberWordsHistory';
import { ResultActions } from '../../common/result-actions/ResultActions';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { useSettings } from '../../common/settings/SettingsContext';
import { getNativeLanguageName } from '../../domain/languages/languageNames';
import { getCurrencyName } from '../../domain/money/currencies';
import { ResultCard } from '../../ui/result/ResultCard';
import { SpeakerButton } from './SpeakerButton';
import type { WordsChoices } from './useWordsChoices';
import { WordsText } from './WordsText';

/** Longer words take a smaller font, which keeps more of them above the keyboard. */
const MAX_FULL_SIZE_LENGTH = 100;

interface WordsCardProps {
  choices: WordsChoices;
  inputs: NumberWordsInputs | null;
  result: ToolResult | null;
}

export function WordsCard({ choices, inputs, result }: WordsCardProps): ReactElement {
  const { t } = useTranslation();
  const { uiLanguage } = useSettings();
  const { language, isCurrencyMode, currency } = choices;
  const languageName = getNativeLanguageName(language);
  const words = result?.copyText ?? '';
  return (
    <ResultCard
      label={
        isCurrencyMode ? `${languageName} · ${getCurrencyName(currency, uiLanguage)}` : languageName
      }
      accessory={<SpeakerButton inputs={inputs} language={language} />}
      prompt={result ? undefined : t('numberWords.prompt')}
      footer={<ResultActions result={result} />}
    >
      <WordsText
        selectable
        language={language}
        variant="words"
        style={[styles.words, words.length > MAX_FULL_SIZE_LENGTH && styles.longWords]}
      >
        {words}
      </WordsText>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: 60, marginTop: 8 },
  longWords: { fontSize: 19, lineHeight: 26 },
});
