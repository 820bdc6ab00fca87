import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../common/formatting/useFormatters';
import type { InvoiceTotals } from '../../../domain/invoice/calculateInvoiceTotals';
import type { AmountInWords } from '../../../domain/invoice/InvoiceSnapshot';
import type { SpellingErrorCode } from '../../../domain/invoice/spellInvoiceTotal';
import { isRightToLeft } from '../../../domain/languages/Language';
import { insertSoftHyphens } from '../../../domain/number-words/insertSoftHyphens';
import type { Result } from '../../../domain/Result';
import { FittedText } from '../../../ui/FittedText';
import { ResultCard } from '../../../ui/result/ResultCard';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';

interface TotalCardProps {
  totals: InvoiceTotals;
  currency: string;
  spelling: Result<AmountInWords[], SpellingErrorCode>;
}

export function TotalCard({ totals, currency, spelling }: TotalCardProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { formatUnroundedMoney } = useFormatters();
  const hasLines = totals.lineTotals.length > 0;
  const breakdown = t('invoices.subtotalAndTax', {
    subtotal: formatUnroundedMoney(totals.subtotal, currency),
    tax: formatUnroundedMoney(totals.taxAmount, currency),
  });
  return (
    <ResultCard
      label={hasLines ? breakdown : t('invoices.total')}
      prompt={hasLines ? undefined : t('invoices.totalPrompt')}
    >
      <View style={styles.content}>
        <FittedText>{formatUnroundedMoney(totals.total, currency)}</FittedText>
        {spelling.status === 'error' ? (
          <Text color="danger">{t(`invoices.errors.${spelling.code}`)}</Text>
        ) : (
          spelling.value.map(({ language, text }) => (
            <Text
              key={language}
              color="accent"
              aria-label={text}
              accessibilityLanguage={language}
              align={isRightToLeft(language) === theme.isRightToLeft ? 'start' : 'end'}
              style={styles.words}
            >
              {insertSoftHyphens(text, language)}
            </Text>
          ))
        )}
      </View>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4 },
  words: { fontSize: 15 },
});
