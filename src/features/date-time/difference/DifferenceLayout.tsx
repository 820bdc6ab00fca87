import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResetButton } from '../../../ui/ResetButton';
import type { ResultSummary } from '../../../ui/result/PinnedResult';
import { ToolScreen } from '../../../ui/screen/ToolScreen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { DIFFERENCE_MODES, type DifferenceForm } from './useDifferenceForm';

export interface DifferenceSectionProps {
  tabs: ReactElement;
  form: DifferenceForm;
}

interface DifferenceLayoutProps extends DifferenceSectionProps {
  resultCard: ReactElement;
  resultSummary: ResultSummary;
}

/** What both modes of Difference share: the result, the mode switch, then the mode's fields. */
export function DifferenceLayout({
  tabs,
  form,
  resultCard,
  resultSummary,
  children,
}: PropsWithChildren<DifferenceLayoutProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolScreen
      title={t('tools.date')}
      tabs={tabs}
      resultSummary={resultSummary}
      headerActions={<ResetButton onPress={form.resetValues} />}
    >
      {resultCard}
      <SegmentedControl
        options={DIFFERENCE_MODES.map((mode) => ({
          value: mode,
          label: t(`dateDifference.modes.${mode}`),
        }))}
        value={form.values.mode}
        onChange={(mode) => form.updateValues({ mode })}
      />
      {children}
    </ToolScreen>
  );
}
