import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowContainer } from '../../ui/RowContainer';
import { rowStyles } from '../../ui/rowStyles';
import { Text } from '../../ui/Text';
import { CARD_GAP } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';
import type { TouchableProps } from '../../ui/Touchable';
import { useIsTextLarge } from '../../ui/useIsTextLarge';

/** A longer amount, or large text, puts the amount on a line of its own below the title. */
const MAX_INLINE_AMOUNT_LENGTH = 15;

/** Without it, a subtitle that starts with an invoice number is laid out from left to right. */
const RIGHT_TO_LEFT_MARK = '\u200f';

interface AmountRowProps extends Omit<TouchableProps, 'label' | 'children' | 'style'> {
  title: string;
  subtitle: string;
  amountText: string;
  leading?: ReactNode;
  badge?: ReactNode;
}

/** An invoice or a line, with its amount at the end. Without `onPress` it is not a control. */
export function AmountRow({
  title,
  subtitle,
  amountText,
  leading,
  badge,
  ...touchableProps
}: AmountRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const { isRightToLeft } = useTheme();
  const isStacked = isTextLarge || amountText.length > MAX_INLINE_AMOUNT_LENGTH;
  const label = [title, subtitle, amountText].join(', ');
  return (
    <RowContainer label={label} style={styles.row} {...touchableProps}>
      {leading}
      <View style={[rowStyles.fill, isStacked ? styles.stacked : styles.inline]}>
        <View style={!isStacked && rowStyles.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {isRightToLeft ? RIGHT_TO_LEFT_MARK + subtitle : subtitle}
          </Text>
        </View>
        <View style={isStacked ? styles.stackedAmount : styles.inlineAmount}>
          <Text variant="bodyStrong" isTabular style={styles.amountText}>
            {amountText}
          </Text>
          {badge}
        </View>
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  stacked: { gap: 6 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  stackedAmount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: CARD_GAP,
    rowGap: 2,
  },
  inlineAmount: { alignItems: 'flex-end', gap: 2 },
  amountText: { maxWidth: '100%' },
});
