import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { ResultActions } from '../../common/result-actions/ResultActions';
import type { ToolResult } from '../../common/result-actions/ToolResult';
import { useCopyText } from '../../common/result-actions/useCopyText';
import { useStackNavigation } from '../../common/routes/routes';
import { MINUS_SIGN } from '../../domain/numbers/formatNumber';
import { Chip } from '../../ui/Chip';

export function ResultChips({
  result,
  fraction,
}: {
  result: ToolResult;
  fraction: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMath } = useFormatters();
  const navigation = useStackNavigation();
  const copyText = useCopyText();
  return (
    <>
      {fraction !== null && (
        <Chip
          size="small"
          text={formatMath(`= ${fraction.replace('-', MINUS_SIGN)}`)}
          label={t('calculator.copyFraction', { fraction })}
          onPress={() => copyText(fraction)}
        />
      )}
      <Chip
        size="small"
        text={t('calculator.inWords')}
        onPress={() => navigation.push('words', { receivedValue: result.numericValue })}
      />
      <ResultActions result={result} placement="chip" />
    </>
  );
}
