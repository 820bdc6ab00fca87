import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultActions } from '../../common/result-actions/ResultActions';
import { SendToButton } from '../../common/result-actions/SendToButton';
import type { StackScreenProps } from '../../common/routes/routes';
import { useSettings } from '../../common/settings/SettingsContext';
import { getDecimalSeparator } from '../../domain/numbers/NumberFormat';
import { convertRomanInput, ROMAN_PARTS } from '../../domain/roman/convertRomanInput';
import { HeroField } from '../../ui/fields/HeroField';
import { FittedText } from '../../ui/FittedText';
import { ResetButton } from '../../ui/ResetButton';
import { ResultCard } from '../../ui/result/ResultCard';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { createRomanResult } from './createRomanResult';
import { PartTiles } from './PartTiles';

const SINGLE_LETTER_PARTS = ROMAN_PARTS.filter(({ symbol }) => symbol.length === 1).reverse();

export function RomanScreen({ route }: StackScreenProps<'roman'>): ReactElement {
  const { t } = useTranslation();
  const { numberFormat } = useSettings();
  const [text, setText] = useState(route.params?.inputs?.source ?? '');

  const outcome = convertRomanInput(text, getDecimalSeparator(numberFormat));
  const conversion = outcome.status === 'ok' ? outcome.value : null;
  const errorCode =
    outcome.status === 'error' && outcome.code !== 'empty' ? outcome.code : undefined;
  const result = conversion && createRomanResult(conversion, t);
  const resultLabel = conversion?.direction === 'toNumber' ? t('roman.number') : t('roman.numeral');

  return (
    <ToolScreen
      title={t('tools.roman')}
      resultSummary={{ label: resultLabel, value: result?.copyText }}
      isResultPinned={false}
      headerActions={
        <>
          <SendToButton result={result} />
          <ResetButton onPress={() => setText('')} />
        </>
      }
    >
      <HeroField
        label={t('roman.input')}
        value={text}
        placeholder="XIV"
        onChangeText={setText}
        errorMessage={errorCode && t(`roman.errors.${errorCode}`)}
        autoFocus={route.params?.inputs === undefined}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ResultCard
        label={resultLabel}
        prompt={result ? undefined : t('roman.prompt')}
        footer={<ResultActions result={result} />}
      >
        <FittedText>{result?.copyText ?? ' '}</FittedText>
        <Text color="textMuted">
          {conversion?.parts.map(({ symbol }) => symbol).join(' + ') ?? ' '}
        </Text>
      </ResultCard>
      {conversion && (
        <>
          <SectionHeader title={t('roman.breakdown')} />
          <PartTiles parts={conversion.parts} color="primary" />
        </>
      )}
      <SectionHeader title={t('roman.symbols')} />
      <PartTiles parts={SINGLE_LETTER_PARTS} color="text" />
    </ToolScreen>
  );
}
