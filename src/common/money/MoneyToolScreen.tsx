import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ResetButton } from '../../ui/ResetButton';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { useFormatters } from '../formatting/useFormatters';
import { SendToButton } from '../result-actions/SendToButton';
import type { ToolResult } from '../result-actions/ToolResult';

interface MoneyToolScreenProps {
  title: string;
  tabs?: ReactNode;
  contentKey?: string;
  footer?: ReactNode;
  resultLabel: string;
  /** Its `numericValue` is an amount of `currency`. */
  result: ToolResult | null;
  currency: string;
  onReset: () => void;
}

/** The frame of a tool whose result is an amount: Send to, Reset and the pinned result. */
export function MoneyToolScreen({
  resultLabel,
  result,
  currency,
  onReset,
  ...screenProps
}: PropsWithChildren<MoneyToolScreenProps>): ReactElement {
  const { formatMoney } = useFormatters();
  const amount = result?.numericValue;
  return (
    <ToolScreen
      resultSummary={{ label: resultLabel, value: amount && formatMoney(amount, currency) }}
      headerActions={
        <>
          <SendToButton result={result} />
          <ResetButton onPress={onReset} />
        </>
      }
      {...screenProps}
    />
  );
}
