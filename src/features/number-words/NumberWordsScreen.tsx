import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { getNumberInputProps } from '../../common/number-input/getNumberInputProps';
import { SignButton } from '../../common/number-input/SignButton';
import { useNumberField } from '../../common/number-input/useNumberField';
import { useNumberRecognition } from '../../common/recognition/useNumberRecognition';
import { SendToButton } from '../../common/result-actions/SendToButton';
import type { StackScreenProps } from '../../common/routes/routes';
import { getMinorUnitDigits } from '../../domain/money/currencies';
import { MAX_SPELLED_FRACTION_DIGITS } from '../../domain/number-words/spellNumber';
import { HeroField } from '../../ui/fields/HeroField';
import { ResetButton } from '../../ui/ResetButton';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { AlsoInSection } from './AlsoInSection';
import { ChoiceControls } from './ChoiceControls';
import { createWordsResult } from './createWordsResult';
import { usePinnedLanguages } from './usePinnedLanguages';
import { useWordsChoices } from './useWordsChoices';
import { WordsCard } from './WordsCard';

export function NumberWordsScreen({ route: { params } }: StackScreenProps<'words'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [pinnedLanguages] = usePinnedLanguages();
  const [choices, changeChoices] = useWordsChoices(params?.inputs);
  const { language, style } = choices;
  const currency = choices.isCurrencyMode ? choices.currency : null;
  const field = useNumberField(params?.inputs?.value ?? params?.receivedValue, {
    allowsNegative: true,
    maxFractionDigits:
      currency === null ? MAX_SPELLED_FRACTION_DIGITS : getMinorUnitDigits(currency),
  });
  const recognition = useNumberRecognition(field);

  const otherLanguages = pinnedLanguages.filter((pinnedLanguage) => pinnedLanguage !== language);
  const inputs = field.value === null ? null : { value: field.value, language, currency, style };
  const result = inputs && createWordsResult(inputs, otherLanguages, formatters, t);

  return (
    <ToolScreen
      title={t('tools.words')}
      resultSummary={{ label: t('common.result'), value: result?.copyText }}
      isResultPinned={false}
      headerActions={
        <>
          <SignButton field={field} fieldLabel={t('numberWords.number')} />
          <SendToButton result={result} />
          <ResetButton onPress={() => field.setValue(null)} />
        </>
      }
    >
      <HeroField
        {...getNumberInputProps(field)}
        label={t('numberWords.number')}
        errorMessage={field.errorMessage}
        hint={field.hint}
        autoFocus={field.isEmpty}
        accessory={recognition.buttons}
      />
      {recognition.panels}
      <WordsCard choices={choices} inputs={inputs} result={result} />
      <ChoiceControls choices={choices} onChange={changeChoices} />
      <AlsoInSection languages={otherLanguages} inputs={inputs} />
    </ToolScreen>
  );
}
