import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '../../../ui/Card';
import { TextField } from '../../../ui/fields/TextField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { GUTTER } from '../../../ui/theme/metrics';
import { ValueRow } from '../../../ui/ValueRow';
import { AutosaveForm } from '../forms/AutosaveForm';

interface NotesRowProps {
  notes: string;
  /** Without it the row is read-only. */
  onSave?: (notes: string) => Promise<boolean>;
}

function NotesForm({ notes, onSave, onDone }: Required<NotesRowProps> & { onDone: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(notes);
  return (
    <AutosaveForm value={text.trim()} onSave={onSave} onDone={onDone}>
      <RowGroup>
        <TextField
          label={t('invoices.notesLabel')}
          value={text}
          onChangeText={setText}
          multiline
          autoFocus
        />
      </RowGroup>
    </AutosaveForm>
  );
}

export function NotesRow({ notes, onSave }: NotesRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ValueRow label={t('invoices.notes')} onPress={onSave && (() => setIsOpen(true))} />
      {notes !== '' && (
        <Text variant="caption" color="textMuted" style={styles.notes}>
          {notes}
        </Text>
      )}
      {isOpen && onSave && (
        <Sheet title={t('invoices.notes')} onClose={closeSheet}>
          <NotesForm notes={notes} onSave={onSave} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { marginTop: -10, paddingHorizontal: GUTTER, paddingBottom: 14 },
});
