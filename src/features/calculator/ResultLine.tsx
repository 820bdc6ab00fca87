import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../common/formatting/useFormatters';
import type { CalculatorOutcome } from '../../domain/calculator/getCalculatorOutcome';
import { FittedText } from '../../ui/FittedText';
import { TYPOGRAPHY } from '../../ui/theme/typography';
import { useAnnouncement } from '../../ui/useAnnouncement';

const OUTCOME_COLORS = { ok: 'text', incomplete: 'textMuted', error: 'danger' } as const;

export function ResultLine({ outcome }: { outcome: CalculatorOutcome }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function getText() {
    if (outcome.status === 'error') {
      return t('calculator.error');
    }
    return formatNumber(outcome.status === 'ok' ? outcome.value : (outcome.lastValue ?? '0'));
  }

  const text = getText();
  useAnnouncement(outcome.status === 'incomplete' ? undefined : text);
  return (
    <View accessible aria-label={t('common.result')} aria-valuetext={text} style={styles.line}>
      <FittedText
        variant={outcome.status === 'error' ? 'title' : 'result'}
        align="end"
        color={OUTCOME_COLORS[outcome.status]}
        minFontSize={18}
      >
        {text}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: TYPOGRAPHY.result.lineHeight, justifyContent: 'center' },
});
