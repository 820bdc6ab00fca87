import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagePicker } from '../../../common/pickers/LanguageRow';
import { WORDS_LANGUAGES, type WordsLanguage } from '../../../domain/languages/Language';
import { getNativeLanguageName } from '../../../domain/languages/languageNames';
import { SwitchRow } from '../../../ui/SwitchRow';

interface SecondLanguageRowProps {
  language: WordsLanguage | null;
  onChange: (language: WordsLanguage | null) => void;
}

/** A switch that asks for the language when it is turned on. */
export function SecondLanguageRow({ language, onChange }: SecondLanguageRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SwitchRow
        label={t('invoices.secondLanguage')}
        caption={language === null ? undefined : getNativeLanguageName(language)}
        isOn={language !== null}
        onChange={(isOn) => (isOn ? setIsPicking(true) : onChange(null))}
      />
      {isPicking && (
        <LanguagePicker
          label={t('invoices.secondLanguage')}
          languages={WORDS_LANGUAGES}
          language={language}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
