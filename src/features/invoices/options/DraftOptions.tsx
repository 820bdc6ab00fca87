import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyRow } from '../../../common/pickers/CurrencyRow';
import { LanguageRow } from '../../../common/pickers/LanguageRow';
import type { InvoiceContent } from '../../../domain/invoice/Invoice';
import { WORDS_LANGUAGES } from '../../../domain/languages/Language';
import { RowGroup } from '../../../ui/Card';
import { ExpandableSection } from '../../../ui/ExpandableSection';
import { SwitchRow } from '../../../ui/SwitchRow';
import { DueDateRow } from './DueDateRow';
import { NotesRow } from './NotesRow';
import { SecondLanguageRow } from './SecondLanguageRow';

interface DraftOptionsProps {
  draft: InvoiceContent;
  onChange: (changes: Partial<InvoiceContent>) => Promise<boolean>;
}

/** Currency and language, then the optional fields, which stay collapsed until one is in use. */
export function DraftOptions({ draft, onChange }: DraftOptionsProps): ReactElement {
  const { t } = useTranslation();
  const usesOptionalField =
    draft.dueDate !== null ||
    draft.notes !== '' ||
    draft.pricesIncludeTax ||
    draft.secondWordsLanguage !== null;
  return (
    <>
      <RowGroup>
        <CurrencyRow
          label={t('common.currency')}
          currency={draft.currency}
          onChange={(currency) => onChange({ currency })}
        />
        <LanguageRow
          label={t('invoices.wordsLanguage')}
          languages={WORDS_LANGUAGES}
          language={draft.wordsLanguage}
          onChange={(wordsLanguage) => onChange({ wordsLanguage })}
        />
      </RowGroup>
      <ExpandableSection title={t('invoices.moreOptions')} isInitiallyExpanded={usesOptionalField}>
        <RowGroup>
          <DueDateRow dueDate={draft.dueDate} onChange={(dueDate) => onChange({ dueDate })} />
          <NotesRow notes={draft.notes} onSave={(notes) => onChange({ notes })} />
          <SwitchRow
            label={t('invoices.pricesIncludeTax')}
            isOn={draft.pricesIncludeTax}
            onChange={(pricesIncludeTax) => onChange({ pricesIncludeTax })}
          />
          <SecondLanguageRow
            language={draft.secondWordsLanguage}
            onChange={(secondWordsLanguage) => onChange({ secondWordsLanguage })}
          />
        </RowGroup>
      </ExpandableSection>
    </>
  );
}
