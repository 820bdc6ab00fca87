import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import { expandDecimal } from '../../domain/fractions/expandDecimal';
import { formatExpansion } from '../../domain/fractions/formatExpansion';
import type { Ratio } from '../../domain/fractions/Ratio';
import { Text } from '../../ui/Text';
import { LEFT_TO_RIGHT } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';

/** `ratio` as a decimal. React Native has no overline, so the period's bar is a border. */
export function DecimalForm({ ratio }: { ratio: Ratio }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMath, numberFormat } = useFormatters();
  const { leadingText, period } = formatExpansion(expandDecimal(ratio), numberFormat);
  const spokenText =
    period === ''
      ? leadingText
      : t('fractions.repeating', { decimal: leadingText + period, digits: period });
  return (
    <View accessible role="math" aria-label={spokenText} style={[styles.decimal, LEFT_TO_RIGHT]}>
      <Text variant="header" style={styles.digits}>
        {formatMath(leadingText)}
      </Text>
      {period !== '' && (
        <View style={[styles.period, styles.digits, { borderColor: colors.text }]}>
          <Text variant="header">{period}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  decimal: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  period: { marginTop: -1.5, borderTopWidth: 1.5 },
  digits: { maxWidth: '100%' },
});
