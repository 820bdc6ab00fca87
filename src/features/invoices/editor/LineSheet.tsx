import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { definePreference, usePreference } from '../../../common/settings/usePreference';
import type { Draft, InvoiceLine } from '../../../domain/invoice/Invoice';
import { removeLine, upsertLine } from '../../../domain/invoice/lineEdits';
import { decimalSchema } from '../../../domain/schemas';
import { Sheet } from '../../../ui/overlays/Sheet';
import { LineForm } from '../forms/LineForm';
import { LineActionButtons } from './LineActionButtons';
import type { EditDraft } from './useDraftEdit';
import type { ListLineActions } from './useLineActions';

const TAX_PERCENT_PREFERENCE = definePreference({
  key: 'invoices.taxPercent',
  schema: decimalSchema,
  defaultValue: '0',
});

export interface LineSelection {
  /** An ID that the draft does not hold starts a new line. */
  lineId: string;
  receivedPrice?: string;
}

interface LineSheetProps extends LineSelection {
  draft: Draft;
  editDraft: EditDraft;
  listLineActions: ListLineActions;
  onClose: () => void;
}

export function LineSheet({
  lineId,
  receivedPrice,
  draft,
  editDraft,
  listLineActions,
  onClose,
}: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const [taxPercent, setTaxPercent] = usePreference(TAX_PERCENT_PREFERENCE);
  const lineIndex = draft.lines.findIndex(({ id }) => id === lineId);
  const blankLine = {
    id: lineId,
    description: '',
    quantity: '1',
    unitPrice: '0',
    taxPercent,
    discountPercent: '0',
  };
  // Both are fixed on opening, although the first keystroke stores a new line.
  const [isNewLine] = useState(lineIndex === -1);
  const [initialLine] = useState(draft.lines[lineIndex] ?? blankLine);

  function saveLine(line: InvoiceLine) {
    if (isNewLine && line.taxPercent !== taxPercent) {
      setTaxPercent(line.taxPercent);
    }
    const isBlank = isNewLine && line.description === '' && line.unitPrice === '0';
    return editDraft(({ lines }) => ({
      lines: isBlank ? removeLine(lines, lineId) : upsertLine(lines, line),
    }));
  }

  return (
    <Sheet
      title={
        isNewLine
          ? t('invoices.addItem')
          : t('invoices.itemIndex', { index: lineIndex + 1, total: draft.lines.length })
      }
      onClose={onClose}
    >
      <LineForm
        draft={draft}
        initialLine={initialLine}
        receivedPrice={receivedPrice}
        onSave={saveLine}
        onDone={onClose}
      >
        {!isNewLine && <LineActionButtons actions={listLineActions(lineId, lineIndex)} />}
      </LineForm>
    </Sheet>
  );
}
