import type { Database } from '@nozbe/watermelondb';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useDatabaseQuery } from '../../../common/database/useDatabaseQuery';
import { INVOICE_TABLE } from '../../../database/invoices/InvoiceModel';
import type { SuggestionRequest } from '../../../database/invoices/suggestionQueries';
import { Chip } from '../../../ui/Chip';
import { GUTTER, KEY_GAP } from '../../../ui/theme/metrics';

interface SuggestionChipsProps<Suggestion> extends SuggestionRequest {
  listSuggestions: (database: Database, request: SuggestionRequest) => Promise<Suggestion[]>;
  getLabel: (suggestion: Suggestion) => string;
  onSelect: (suggestion: Suggestion) => void;
}

/** Offers entries from earlier invoices that match the `text` of the field above. */
export function SuggestionChips<Suggestion>({
  text,
  invoiceId,
  listSuggestions,
  getLabel,
  onSelect,
}: SuggestionChipsProps<Suggestion>): ReactElement | null {
  const runQuery = useCallback(
    (database: Database) => listSuggestions(database, { text, invoiceId }),
    [listSuggestions, text, invoiceId],
  );
  const query = useDatabaseQuery(INVOICE_TABLE, runQuery);
  // Nothing is offered for the text that the field opened with, or that a suggestion filled in.
  const [acceptedText, setAcceptedText] = useState(text || null);
  if (text === acceptedText || query.status !== 'ok' || query.value.length === 0) {
    return null;
  }

  function selectSuggestion(suggestion: Suggestion) {
    setAcceptedText(getLabel(suggestion));
    onSelect(suggestion);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {query.value.map((suggestion) => (
        <Chip
          key={getLabel(suggestion)}
          text={getLabel(suggestion)}
          variant="secondary"
          onPress={() => selectSuggestion(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 12, gap: KEY_GAP },
});
