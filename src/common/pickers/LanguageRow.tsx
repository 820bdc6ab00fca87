import { useState, type ReactElement } from 'react';

import type { WordsLanguage } from '../../domain/languages/Language';
import { getNativeLanguageName } from '../../domain/languages/languageNames';
import { PickerSheet } from '../../ui/overlays/PickerSheet';
import { ValueRow } from '../../ui/ValueRow';
import { useRecentValues } from '../settings/useRecentValues';
import { useLanguageOptions } from './useLanguageOptions';

interface LanguagePickerProps<Value extends WordsLanguage> {
  label: string;
  languages: readonly Value[];
  language: Value | null;
  onChange: (language: Value) => void;
}

export function LanguagePicker<Value extends WordsLanguage>({
  label,
  languages,
  language,
  onChange,
  onClose,
}: LanguagePickerProps<Value> & { onClose: () => void }): ReactElement {
  const options = useLanguageOptions(languages);
  const [recentLanguages, addRecentLanguage] = useRecentValues('pickers.recentLanguages');

  const selectLanguage = (selectedLanguage: Value) => {
    onClose();
    addRecentLanguage(selectedLanguage);
    onChange(selectedLanguage);
  };

  return (
    <PickerSheet
      title={label}
      options={options}
      selectedValues={language === null ? [] : [language]}
      recentValues={recentLanguages}
      onSelect={selectLanguage}
      onClose={onClose}
    />
  );
}

/** A row that shows a language by its own name and opens the language picker. */
export function LanguageRow<Value extends WordsLanguage>(
  props: LanguagePickerProps<Value> & { language: Value },
): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow
        label={props.label}
        value={getNativeLanguageName(props.language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguagePicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
