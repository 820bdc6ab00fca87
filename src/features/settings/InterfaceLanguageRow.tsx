import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '../../common/pickers/LanguageRow';
import { useSettings, useUpdateSettings } from '../../common/settings/SettingsContext';
import { isRightToLeft, LANGUAGES, type Language } from '../../domain/languages/Language';
import { getNativeLanguageName } from '../../domain/languages/languageNames';
import { Dialog } from '../../ui/overlays/Dialog';

/** Asks before a change of writing direction, because that change reloads the app. */
export function InterfaceLanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { uiLanguage } = useSettings();
  const updateSettings = useUpdateSettings();
  const [pendingLanguage, setPendingLanguage] = useState<Language | null>(null);

  const applyLanguage = (language: Language) => {
    setPendingLanguage(null);
    void updateSettings({ uiLanguage: language });
  };
  const selectLanguage = (language: Language) =>
    isRightToLeft(language) === isRightToLeft(uiLanguage)
      ? applyLanguage(language)
      : setPendingLanguage(language);

  return (
    <>
      <LanguageRow
        label={t('settings.interfaceLanguage')}
        languages={LANGUAGES}
        language={uiLanguage}
        onChange={selectLanguage}
      />
      {pendingLanguage !== null && (
        <Dialog
          title={t('settings.restartTitle')}
          message={t('settings.restartMessage', {
            language: getNativeLanguageName(pendingLanguage),
          })}
          confirmation={{
            label: t('settings.restart'),
            onPress: () => applyLanguage(pendingLanguage),
          }}
          onClose={() => setPendingLanguage(null)}
        />
      )}
    </>
  );
}
