import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RepaymentPlan } from '../../../domain/loan/calculateLoan';
import type { LoanInputs } from '../../../domain/loan/LoanInputs';
import { ActionRow } from '../../../ui/ActionRow';
import { RowGroup } from '../../../ui/Card';
import { SectionHeader } from '../../../ui/SectionHeader';
import { LoanChart } from './LoanChart';
import { PaymentRow } from './PaymentRow';
import { ScheduleSheet } from './ScheduleSheet';

const PREVIEW_ROW_COUNT = 3;

/** The chart and the first payments, with a row that opens the full schedule. */
export function ScheduleSection({
  inputs,
  plan,
}: {
  inputs: LoanInputs;
  plan: RepaymentPlan;
}): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { schedule } = plan;
  return (
    <>
      <SectionHeader title={t('loan.schedule')} />
      <LoanChart inputs={inputs} plan={plan} />
      <RowGroup>
        {schedule.slice(0, PREVIEW_ROW_COUNT).map((row) => (
          <PaymentRow key={row.month} row={row} inputs={inputs} />
        ))}
        {schedule.length > PREVIEW_ROW_COUNT && (
          <ActionRow
            label={t('loan.fullSchedule')}
            icon={List}
            color="primary"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <ScheduleSheet inputs={inputs} schedule={schedule} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
