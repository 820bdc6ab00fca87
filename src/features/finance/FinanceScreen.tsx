import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { MoneyToolScreen } from '../../common/money/MoneyToolScreen';
import type { StackScreenProps, ToolParams } from '../../common/routes/routes';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { createLoanTab } from './loan/createLoanTab';
import { useLoanForm } from './loan/useLoanForm';
import { createTaxTab } from './tax/createTaxTab';
import { useTaxForm } from './tax/useTaxForm';
import { createZakatTab } from './zakat/createZakatTab';
import { useZakatForm } from './zakat/useZakatForm';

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
  const context = { ...useFormatters(), t };
  const { inputs, receivedValue } = params;
  const [section, setSection] = useState(getInitialSection(params));
  // The forms live here, so that a sub-tab keeps its inputs while another one is shown.
  const zakatForm = useZakatForm(inputs?.section === 'zakat' ? inputs : {});
  const taxForm = useTaxForm(inputs?.section === 'tax' ? inputs : { amount: receivedValue });
  const loanForm = useLoanForm(inputs?.section === 'loan' ? inputs : undefined);

  const createTab = {
    zakat: () => createZakatTab(zakatForm, context),
    tax: () => createTaxTab(taxForm, context),
    loan: () => createLoanTab(loanForm, context),
  }[section];
  const { content, ...frameProps } = createTab();

  // The sub-tabs share one frame, so that a screen reader's focus survives a switch.
  return (
    <MoneyToolScreen
      {...frameProps}
      title={t('tools.finance')}
      tabs={
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`finance.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
      contentKey={section}
    >
      {content}
    </MoneyToolScreen>
  );
}
