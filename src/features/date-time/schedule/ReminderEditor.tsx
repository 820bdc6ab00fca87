import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { RowGroup } from '../../../ui/Card';
import { TextField } from '../../../ui/fields/TextField';
import { Dialog } from '../../../ui/overlays/Dialog';
import { Sheet } from '../../../ui/overlays/Sheet';
import { ClockChangeNotice } from '../fields/ClockChangeNotice';
import { LocationRow } from '../fields/LocationRow';
import { PickerRow, WallTimeChips } from '../fields/PickerRow';
import { useReminderForm, type ReminderDraft } from './useReminderForm';
import { useReminderWrites } from './useReminderWrites';

interface ReminderEditorProps {
  draft: ReminderDraft;
  /** The caller unmounts the editor in each of these. */
  onSaved: () => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function ReminderEditor({
  draft,
  onSaved,
  onDelete,
  onClose,
}: ReminderEditorProps): ReactElement {
  const { t } = useTranslation();
  const { saveReminder } = useReminderWrites();
  const { values, hasChanges, titleError, timeError, updateValues, submitValues } =
    useReminderForm(draft);
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isNew = draft.id === undefined;

  async function saveValues() {
    const content = submitValues();
    if (content === null) {
      return;
    }
    setIsSaving(true);
    const isSaved = await saveReminder(content, draft.id);
    setIsSaving(false);
    if (isSaved) {
      onSaved();
    }
  }

  return (
    <>
      <Sheet
        title={isNew ? t('reminders.new') : t('reminders.edit')}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <RowGroup>
          {/* Uncontrolled, because a sheet receives new props one render late. */}
          <TextField
            label={t('reminders.title')}
            defaultValue={draft.title}
            onChangeText={(title) => updateValues({ title })}
            errorMessage={titleError}
            autoFocus={isNew}
            returnKeyType="done"
          />
          <PickerRow label={t('reminders.when')} errorMessage={timeError}>
            <WallTimeChips
              dateLabel={t('dateTime.date')}
              timeLabel={t('dateTime.time')}
              wallTime={values.wallTime}
              onChange={(wallTime) => updateValues({ wallTime })}
            />
          </PickerRow>
          <LocationRow
            location={values.location}
            onChange={(location) => updateValues({ location })}
          />
        </RowGroup>
        <ClockChangeNotice
          wallTime={values.wallTime}
          zone={values.location.zone}
          onChange={(wallTime) => updateValues({ wallTime })}
        />
        <ButtonRow>
          {onDelete && (
            <Button variant="surface" icon={Trash} label={t('common.delete')} onPress={onDelete} />
          )}
          <Button label={t('common.save')} isBusy={isSaving} onPress={saveValues} />
        </ButtonRow>
      </Sheet>
      {isConfirmingDiscard && (
        <Dialog
          title={t('reminders.discardTitle')}
          message={t('reminders.discardMessage')}
          confirmation={{ label: t('reminders.discard'), onPress: onClose, isDestructive: true }}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
