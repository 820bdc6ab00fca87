import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps, ToolParams } from '../../common/routes/routes';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LoanTab } from './loan/LoanTab';
import { useLoanForm } from './loan/useLoanForm';
import { TaxTab } from './tax/TaxTab';
import { useTaxForm } from './tax/useTaxForm';
import { useZakatForm } from './zakat/useZakatForm';
import { ZakatTab } from './zakat/ZakatTab';

const SECTIONS = ['zakat', 'tax', 'loan'] as const;

function getInitialSection({ inputs, sectionId, receivedValue }: ToolParams<'finance'>) {
  if (receivedValue !== undefined) {
    return 'tax';
  }
  return inputs?.section ?? SECTIONS.find((section) => section === sectionId) ?? 'zakat';
}

export function FinanceScreen({
  route: { params = {} },
}: StackScreenProps<'finance'>): ReactElement {
  const { t } = useTranslation();
  const { inputs, receivedValue } = params;
  const [section, setSection] = useState(getInitialSection(params));
  // The forms live here, so that a sub-tab keeps its inputs while another one is shown.
  const zakatForm = useZakatForm(inputs?.section === 'zakat' ? inputs : {});
  const taxForm = useTaxForm(inputs?.section === 'tax' ? inputs : { amount: receivedValue });
  const loanForm = useLoanForm(inputs?.section === 'loan' ? inputs : undefined);

  const tabs = (
    <SegmentedControl
      options={SECTIONS.map((value) => ({ value, label: t(`finance.sections.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );
  switch (section) {
    case 'zakat':
      return <ZakatTab form={zakatForm} tabs={tabs} />;
    case 'tax':
      return <TaxTab form={taxForm} tabs={tabs} />;
    case 'loan':
      return <LoanTab form={loanForm} tabs={tabs} />;
  }
}
