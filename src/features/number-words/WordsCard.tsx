import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { NumberWordsInputs } from '../../common/history/tools/numberWordsHistory';
import { ResultActions } from '../../common/result-actions/ResultActions';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { useSettings } from '../../common/settings/SettingsContext';
import { isRightToLeft, type WordsLanguage } from '../../domain/languages/Language';
import { getNativeLanguageName } from '../../domain/languages/languageNames';
import { getCurrencyName } from '../../domain/money/currencies';
import { isolateLeftToRight, isolateRightToLeft } from '../../domain/text/directionMarks';
import { ResultCard } from '../../ui/result/ResultCard';
import { fitWordsFontSize } from './fitWordsFontSize';
import { SpeakerButton } from './SpeakerButton';
import { SpellingText } from './SpellingText';
import type { WordsChoices } from './useWordsChoices';

const LINE_HEIGHT_RATIO = 1.32;

interface WordsCardProps {
  choices: WordsChoices;
  inputs: NumberWordsInputs | null;
  result: ToolResult | null;
}

function FittedWords({ words, language }: { words: string; language: WordsLanguage }) {
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontSize = fitWordsFontSize(words, language, { availableWidth, fontScale });
  return (
    <SpellingText
      words={words}
      language={language}
      variant="words"
      allowFontScaling={false}
      // A screen that is covered by another one reports a width of 0.
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}
      style={[styles.words, { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }]}
    />
  );
}

export function WordsCard({ choices, inputs, result }: WordsCardProps): ReactElement {
  const { t } = useTranslation();
  const { uiLanguage } = useSettings();
  const { language, isCurrencyMode, currency } = choices;
  const languageName = getNativeLanguageName(language);
  // Without an isolate, the script of `languageName` would set the direction of the whole label.
  const isolateText = isRightToLeft(uiLanguage) ? isolateRightToLeft : isolateLeftToRight;
  const currencyLabel = isolateText(`${languageName} · ${getCurrencyName(currency, uiLanguage)}`);
  return (
    <ResultCard
      label={isCurrencyMode ? currencyLabel : languageName}
      accessory={<SpeakerButton inputs={inputs} language={language} />}
      prompt={result ? undefined : t('numberWords.prompt')}
      footer={<ResultActions result={result} />}
    >
      <FittedWords words={result?.copyText ?? ''} language={language} />
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: 60, marginTop: 8 },
});
