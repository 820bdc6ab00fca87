import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { toTerm } from '../../domain/fractions/Equation';
import { formatEquation } from '../../domain/fractions/formatEquation';
import { getMagnitude, toMixedNumber, type Ratio } from '../../domain/fractions/Ratio';
import { Text } from '../../ui/Text';
import { useFittedFontSize } from '../../ui/useFittedFontSize';
import { DecimalForm } from './DecimalForm';
import { StackedTerm } from './StackedTerm';

const MIN_FONT_SIZE = 16;
const MAX_FONT_SIZE = 34;
const LINE_HEIGHT_RATIO = 1.2;

function SecondaryForm({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View accessible style={styles.secondaryForm}>
      {children}
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );
}

/** The result as a fraction in lowest terms, a mixed number where it has one, and a decimal. */
export function ResultForms({ ratio }: { ratio: Ratio }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, numberFormat } = useFormatters();
  const term = toTerm(ratio);
  const mixedNumber = toMixedNumber(ratio);
  const longerPart =
    getMagnitude(ratio.numerator) < ratio.denominator ? ratio.denominator : ratio.numerator;
  const { fontSize, onLayout } = useFittedFontSize(
    formatNumber(String(longerPart)),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const sizeStyle = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
  return (
    <View onLayout={onLayout} style={styles.forms}>
      <View
        accessible
        role="math"
        aria-label={formatEquation([term], numberFormat)}
        style={styles.primaryForm}
      >
        <StackedTerm
          term={term}
          barThickness={3}
          textProps={{ allowFontScaling: false, style: sizeStyle }}
        />
      </View>
      {mixedNumber && (
        <SecondaryForm caption={t('fractions.mixedNumber')}>
          <View
            accessible
            role="math"
            aria-label={formatEquation([mixedNumber], numberFormat)}
            style={styles.mixedNumber}
          >
            <StackedTerm
              term={mixedNumber}
              textProps={{ variant: fontSize < MAX_FONT_SIZE ? 'captionStrong' : 'header' }}
            />
          </View>
        </SecondaryForm>
      )}
      <SecondaryForm caption={t('fractions.decimal')}>
        <DecimalForm ratio={ratio} />
      </SecondaryForm>
    </View>
  );
}

const styles = StyleSheet.create({
  forms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: 20,
    rowGap: 12,
  },
  primaryForm: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 85,
    flexDirection: 'row',
    alignItems: 'center',
  },
  secondaryForm: { maxWidth: '100%', paddingBottom: 4, alignItems: 'flex-end' },
  mixedNumber: { maxWidth: '100%' },
});
