import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyRow } from '../../common/pickers/CurrencyRow';
import { LanguageRow } from '../../common/pickers/LanguageRow';
import { WORDS_LANGUAGES } from '../../domain/languages/Language';
import { listStyles } from '../../domain/number-words/listStyles';
import type { WordsStyle } from '../../domain/number-words/WordsStyle';
import { RowGroup } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import type { WordsChoices } from './useWordsChoices';

interface ChoiceControlsProps {
  choices: WordsChoices;
  onChange: (changes: Partial<WordsChoices>) => void;
}

export function ChoiceControls({ choices, onChange }: ChoiceControlsProps): ReactElement {
  const { t } = useTranslation();
  const availableStyles = listStyles(choices.language);
  const isCaseless = !availableStyles.includes('upper');
  const styleOptions = availableStyles.map((style) => ({
    value: style,
    label: t(`numberWords.styles.${isCaseless && style === 'lower' ? 'plain' : style}`),
  }));

  // A cheque is for an amount of money, so that style turns currency mode on.
  const selectStyle = (style: WordsStyle) =>
    onChange(style === 'cheque' ? { style, isCurrencyMode: true } : { style });

  return (
    <>
      <RowGroup>
        <LanguageRow
          label={t('common.language')}
          languages={WORDS_LANGUAGES}
          language={choices.language}
          onChange={(language) => onChange({ language })}
        />
        <SwitchRow
          label={t('numberWords.currencyMode')}
          isOn={choices.isCurrencyMode}
          onChange={(isCurrencyMode) => onChange({ isCurrencyMode })}
        />
        {choices.isCurrencyMode && (
          <CurrencyRow
            label={t('common.currency')}
            currency={choices.currency}
            onChange={(currency) => onChange({ currency })}
          />
        )}
      </RowGroup>
      {styleOptions.length > 1 && (
        <SegmentedControl options={styleOptions} value={choices.style} onChange={selectStyle} />
      )}
    </>
  );
}
