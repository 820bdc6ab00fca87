import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createRecordId } from '../../../database/invoices/draftOperations';
import { calculateInvoiceTotals } from '../../../domain/invoice/calculateInvoiceTotals';
import { MAX_LINE_COUNT, type Draft } from '../../../domain/invoice/Invoice';
import { spellInvoiceTotal } from '../../../domain/invoice/spellInvoiceTotal';
import type { PrintedLine } from '../../../domain/invoice/toPrintedLine';
import { ActionRow } from '../../../ui/ActionRow';
import { Text } from '../../../ui/Text';
import { DraftOptions } from '../options/DraftOptions';
import { DraftButtons } from './DraftButtons';
import { DraftLineRow } from './DraftLineRow';
import { DraftParties } from './DraftParties';
import { InvoiceLayout } from './InvoiceLayout';
import { InvoiceMenu } from './InvoiceMenu';
import { LineSheet, type LineSelection } from './LineSheet';
import { TotalCard } from './TotalCard';
import { useDraftEdit } from './useDraftEdit';
import { useInvoiceWrite } from './useInvoiceWrite';
import { useLineActions } from './useLineActions';

interface DraftEditorProps {
  draft: Draft;
  isStored: boolean;
  /** Opens the form of a new line with this unit price. */
  receivedPrice?: string;
}

function calculateFigures(draft: Draft) {
  const { lines, currency, pricesIncludeTax } = draft;
  const totals = calculateInvoiceTotals(lines, currency, { pricesIncludeTax });
  return { totals, spelling: spellInvoiceTotal(totals.total, draft) };
}

export function DraftEditor({ draft, isStored, receivedPrice }: DraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useInvoiceWrite();
  const { editDraft, isSaved } = useDraftEdit(draft, isStored);
  const { totals, spelling } = useMemo(() => calculateFigures(draft), [draft]);
  const [selection, setSelection] = useState<LineSelection | null>(() =>
    receivedPrice === undefined ? null : { lineId: createRecordId(), receivedPrice },
  );
  const closeLineSheet = useCallback(() => setSelection(null), []);
  const listLineActions = useLineActions(draft.lines.length, editDraft, closeLineSheet);

  function openNewLine() {
    if (draft.lines.length < MAX_LINE_COUNT) {
      setSelection({ lineId: createRecordId() });
    } else {
      showError('tooManyLines');
    }
  }

  const renderLine = (line: PrintedLine, lineIndex: number) => (
    <DraftLineRow
      {...line}
      lineIndex={lineIndex}
      currency={draft.currency}
      listLineActions={listLineActions}
      onSelect={setSelection}
    />
  );

  return (
    <>
      <InvoiceLayout
        title={t('invoices.statuses.draft')}
        headerActions={
          <>
            {isSaved && (
              <Text variant="caption" color="textMuted">
                {t('invoices.saved')}
              </Text>
            )}
            {isStored && <InvoiceMenu invoice={draft} />}
          </>
        }
        parties={<DraftParties draft={draft} editDraft={editDraft} />}
        lines={draft.lines}
        totals={totals}
        renderLine={renderLine}
        addLineRow={
          <ActionRow
            label={t('invoices.addItem')}
            icon={Plus}
            color="primary"
            onPress={openNewLine}
          />
        }
        buttons={<DraftButtons draft={draft} />}
      >
        <TotalCard totals={totals} currency={draft.currency} spelling={spelling} />
        <DraftOptions draft={draft} onChange={(changes) => editDraft(() => changes)} />
      </InvoiceLayout>
      {selection !== null && (
        <LineSheet
          key={selection.lineId}
          {...selection}
          draft={draft}
          editDraft={editDraft}
          listLineActions={listLineActions}
          onClose={closeLineSheet}
        />
      )}
    </>
  );
}
