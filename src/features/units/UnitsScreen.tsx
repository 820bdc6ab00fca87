import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { ResultActions } from '../../common/result-actions/ResultActions';
import type { StackScreenProps } from '../../common/routes/routes';
import { UnitPicker } from '../../common/units/UnitPicker';
import { convertToCategory } from '../../domain/units/convertToCategory';
import { evaluateKeypadInput } from '../../domain/units/keypad/KeypadInput';
import { getPairCategory, type UnitPair } from '../../domain/units/UnitPair';
import type { UnitCategory } from '../../domain/units/units';
import { Sheet } from '../../ui/overlays/Sheet';
import { StackScreenLayout } from '../../ui/screen/StackScreenLayout';
import { StepList } from '../../ui/StepList';
import { CARD_GAP, GUTTER } from '../../ui/theme/metrics';
import { useLatestCallback } from '../../ui/useLatestCallback';
import { CategoryChips } from './CategoryChips';
import { ConversionCard } from './ConversionCard';
import { ConversionList } from './ConversionList';
import { createUnitsResult } from './createUnitsResult';
import { getErrorMessage } from './getErrorMessage';
import { SwapButton } from './SwapButton';
import { UnitKeypad } from './UnitKeypad';
import { useKeypadInput } from './useKeypadInput';
import { usePasteQuantity } from './usePasteQuantity';
import { useUnitPair } from './useUnitPair';
import { ValueCard } from './ValueCard';

/** Below this window height at normal text size, the keys shrink and the cards scroll with the list. */
const MIN_REGULAR_HEIGHT = 760;

export function UnitsScreen({ route: { params = {} } }: StackScreenProps<'unit'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const { pair, selectCategory, selectUnit, swapPair } = useUnitPair(params);
  const { input, replaceInput, pressKey } = useKeypadInput(params);
  const [pickerSide, setPickerSide] = useState<keyof UnitPair>();
  const [isFormulaOpen, setIsFormulaOpen] = useState(false);

  const pasteQuantity = usePasteQuantity(pair, (pastedInput, unitId) => {
    replaceInput(pastedInput);
    selectUnit('fromUnitId', unitId);
  });

  const changeCategory = useLatestCallback((category: UnitCategory) => {
    selectCategory(category);
    if (!input.isSelected) {
      replaceInput({ ...input, isSelected: true });
    }
  });

  const { expression } = input;
  const category = getPairCategory(pair);
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const evaluation = evaluateKeypadInput(input);
  const value = evaluation.status === 'ok' ? evaluation.value : undefined;
  const conversions = value === undefined ? {} : convertToCategory(value, pair.fromUnitId);
  const conversion = conversions[pair.toUnitId];
  const errorMessage = getErrorMessage(evaluation, pair, t);
  const result =
    value !== undefined && conversion !== undefined
      ? createUnitsResult({ expression, value, pair, conversion }, { ...formatters, t })
      : null;

  const cards = (
    <View style={styles.cards}>
      <ValueCard
        input={input}
        value={value}
        hasError={errorMessage !== undefined}
        unitId={pair.fromUnitId}
        onUnitPress={() => setPickerSide('fromUnitId')}
      />
      <SwapButton onPress={swapPair} />
      <ConversionCard
        conversion={conversion}
        errorMessage={errorMessage}
        unitId={pair.toUnitId}
        onUnitPress={() => setPickerSide('toUnitId')}
        onFormulaPress={() => setIsFormulaOpen(true)}
      />
    </View>
  );

  return (
    <StackScreenLayout
      title={t('tools.unit')}
      headerActions={<ResultActions result={result} placement="header" />}
    >
      <View style={styles.content}>
        <CategoryChips category={category} onChange={changeCategory} />
        <View style={styles.conversions}>
          {!isCompact && cards}
          <ConversionList
            pair={pair}
            conversions={conversions}
            header={isCompact ? cards : undefined}
            scrollResetKey={isCompact ? `${expression} ${pair.toUnitId}` : category}
            onSelect={(unitId) => selectUnit('toUnitId', unitId)}
          />
        </View>
      </View>
      <UnitKeypad isCompact={isCompact} onKeyPress={pressKey} onPaste={pasteQuantity} />
      {pickerSide && (
        <UnitPicker
          title={pickerSide === 'fromUnitId' ? t('units.fromUnit') : t('units.toUnit')}
          selectedUnitId={pair[pickerSide]}
          isCategoryFixed={false}
          onSelect={(unitId) => selectUnit(pickerSide, unitId)}
          onClose={() => setPickerSide(undefined)}
        />
      )}
      {isFormulaOpen && (
        <Sheet title={t('common.steps')} onClose={() => setIsFormulaOpen(false)}>
          <StepList steps={result?.createReport().steps ?? []} />
        </Sheet>
      )}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: GUTTER, gap: 10 },
  conversions: { flex: 1 },
  cards: { paddingBottom: CARD_GAP },
});
