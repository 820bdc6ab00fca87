import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NumberWordsInputs } from '../../common/history/tools/numberWordsHistory';
import { useLanguageOptions } from '../../common/pickers/useLanguageOptions';
import { WORDS_LANGUAGES, type WordsLanguage } from '../../domain/languages/Language';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { PickerSheet } from '../../ui/overlays/PickerSheet';
import { SectionHeader } from '../../ui/SectionHeader';
import { AlsoInRow } from './AlsoInRow';
import { spellInputs } from './spellInputs';
import { usePinnedLanguages } from './usePinnedLanguages';

interface AlsoInSectionProps {
  languages: WordsLanguage[];
  inputs: NumberWordsInputs | null;
}

function PinnedLanguagePicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const options = useLanguageOptions(WORDS_LANGUAGES);
  const [pinnedLanguages, togglePin] = usePinnedLanguages();
  return (
    <PickerSheet
      isMultiSelect
      title={t('numberWords.alsoIn')}
      options={options}
      selectedValues={pinnedLanguages}
      onSelect={togglePin}
      onClose={onClose}
    />
  );
}

/** The same number in the languages that the user has pinned. */
export function AlsoInSection({ languages, inputs }: AlsoInSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const isEmpty = languages.length === 0;
  return (
    <>
      <SectionHeader
        title={t('numberWords.alsoIn')}
        action={isEmpty ? undefined : { label: t('common.edit'), onPress: openPicker }}
      />
      <RowGroup>
        {languages.map((language) => (
          <AlsoInRow
            key={language}
            language={language}
            words={inputs && spellInputs({ ...inputs, language })}
          />
        ))}
        {isEmpty && (
          <ActionRow
            icon={Plus}
            color="primary"
            label={t('numberWords.addLanguages')}
            onPress={openPicker}
          />
        )}
      </RowGroup>
      {isPickerOpen && <PinnedLanguagePicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
