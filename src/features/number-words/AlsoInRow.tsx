import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../common/result-actions/useCopyText';
import type { WordsLanguage } from '../../domain/languages/Language';
import { getNativeLanguageName } from '../../domain/languages/languageNames';
import { IconButton } from '../../ui/IconButton';
import { rowStyles } from '../../ui/rowStyles';
import { SpellingText } from './SpellingText';
import { WordsText } from './WordsText';

interface AlsoInRowProps {
  language: WordsLanguage;
  /** Null while there is no valid number. */
  words: string | null;
}

export function AlsoInRow({ language, words }: AlsoInRowProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const languageName = getNativeLanguageName(language);
  return (
    <View style={[rowStyles.row, styles.row]}>
      <View style={[rowStyles.fill, styles.lines]}>
        <WordsText language={language} variant="caption" color="textMuted">
          {languageName}
        </WordsText>
        <SpellingText
          words={words ?? '–'}
          language={language}
          color={words === null ? 'textMuted' : 'text'}
        />
      </View>
      <IconButton
        icon={Copy}
        color="textMuted"
        label={t('numberWords.copyLanguage', { language: languageName })}
        disabled={words === null}
        onPress={() => words !== null && void copyText(words)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingEnd: 6, gap: 4 },
  lines: { gap: 2 },
});
