import Plus from 'lucide-react-native/icons/plus';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { NumberFieldRow } from '../../../common/number-input/NumberFieldRow';
import {
  listLineSuggestions,
  type LineSuggestion,
} from '../../../database/invoices/suggestionQueries';
import { calculateInvoiceTotals } from '../../../domain/invoice/calculateInvoiceTotals';
import type { Draft, InvoiceLine } from '../../../domain/invoice/Invoice';
import { ActionRow } from '../../../ui/ActionRow';
import { RowGroup } from '../../../ui/Card';
import { TextField } from '../../../ui/fields/TextField';
import { PinnedResult } from '../../../ui/result/PinnedResult';
import { GUTTER } from '../../../ui/theme/metrics';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { AutosaveForm } from './AutosaveForm';
import { SuggestionChips } from './SuggestionChips';
import { useLineForm } from './useLineForm';

interface LineFormProps {
  draft: Draft;
  initialLine: InvoiceLine;
  /** A unit price sent from another tool. */
  receivedPrice?: string;
  onSave: (line: InvoiceLine) => Promise<boolean>;
  onDone: () => void;
}

export function LineForm({
  draft,
  initialLine,
  receivedPrice,
  onSave,
  onDone,
  children,
}: PropsWithChildren<LineFormProps>): ReactElement {
  const { t } = useTranslation();
  const { formatUnroundedMoney } = useFormatters();
  const { currency, pricesIncludeTax } = draft;
  const { description, setDescription, fields, line, hasError } = useLineForm(
    initialLine,
    receivedPrice,
  );
  const [isDiscountShown, setIsDiscountShown] = useState(!fields.discountPercent.isEmpty);
  const { total } = calculateInvoiceTotals([line], currency, { pricesIncludeTax });
  const totalText = hasError ? undefined : formatUnroundedMoney(total, currency);
  const hasPrice = !fields.unitPrice.isEmpty;
  useAnnouncement(hasPrice && totalText ? `${t('invoices.total')}, ${totalText}` : undefined);

  function selectSuggestion(suggestion: LineSuggestion) {
    setDescription(suggestion.description);
    fields.taxPercent.setValue(suggestion.taxPercent);
    const isPriceComparable =
      suggestion.currency === currency && suggestion.pricesIncludeTax === pricesIncludeTax;
    if (isPriceComparable && receivedPrice === undefined) {
      fields.unitPrice.setValue(suggestion.unitPrice);
    }
  }

  return (
    <AutosaveForm
      value={line}
      onSave={onSave}
      isInitiallyUnsaved={receivedPrice !== undefined}
      hasError={hasError}
      onDone={onDone}
    >
      <RowGroup>
        <View>
          <TextField
            label={t('invoices.description')}
            placeholder={t('invoices.descriptionHint')}
            value={description}
            onChangeText={setDescription}
            autoFocus={initialLine.description === ''}
          />
          <SuggestionChips
            text={description}
            invoiceId={draft.id}
            listSuggestions={listLineSuggestions}
            getLabel={(suggestion) => suggestion.description}
            onSelect={selectSuggestion}
          />
        </View>
        <NumberFieldRow
          label={t('invoices.quantity')}
          field={fields.quantity}
          placeholder="1"
          selectTextOnFocus
        />
        <NumberFieldRow
          label={t('invoices.unitPrice')}
          field={fields.unitPrice}
          suffix={currency}
          hint={pricesIncludeTax ? t('invoices.pricesIncludeTax') : undefined}
        />
        <NumberFieldRow
          label={t('invoices.tax')}
          field={fields.taxPercent}
          suffix="%"
          selectTextOnFocus
        />
        {isDiscountShown ? (
          <NumberFieldRow
            label={t('invoices.discount')}
            field={fields.discountPercent}
            suffix="%"
            autoFocus={fields.discountPercent.isEmpty}
          />
        ) : (
          <ActionRow
            label={t('invoices.addDiscount')}
            icon={Plus}
            color="primary"
            onPress={() => setIsDiscountShown(true)}
          />
        )}
      </RowGroup>
      <View style={styles.total}>
        <PinnedResult label={t('invoices.total')} value={totalText} />
      </View>
      {children}
    </AutosaveForm>
  );
}

const styles = StyleSheet.create({
  // Cancels the margins that `PinnedResult` needs on a screen.
  total: { marginHorizontal: -GUTTER, marginBottom: -8 },
});
