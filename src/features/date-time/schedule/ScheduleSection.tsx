import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFailure } from '../../../common/database/QueryFailure';
import { useDatabaseQuery } from '../../../common/database/useDatabaseQuery';
import { REMINDERS_TABLE } from '../../../database/reminders/ReminderModel';
import { listReminders } from '../../../database/reminders/reminderOperations';
import type { Reminder } from '../../../domain/reminders/Reminder';
import { getWallTime } from '../../../domain/zones/resolveWallTime';
import { normalizeZone } from '../../../domain/zones/zoneRules';
import { Button } from '../../../ui/Button';
import { ScreenScrollView } from '../../../ui/screen/ScreenScrollView';
import { StackScreenLayout } from '../../../ui/screen/StackScreenLayout';
import { useDeviceZone } from '../useDeviceZone';
import { ReminderEditor } from './ReminderEditor';
import { ReminderList } from './ReminderList';
import type { ReminderDraft } from './useReminderForm';
import { useReminderWrites } from './useReminderWrites';

function createDraft({ id, title, scheduledAt, zone: storedZone }: Reminder): ReminderDraft {
  const zone = normalizeZone(storedZone);
  return { id, title, location: { zone }, wallTime: getWallTime(scheduledAt, zone) };
}

export function ScheduleSection({ tabs }: { tabs: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const deviceZone = useDeviceZone();
  const query = useDatabaseQuery(REMINDERS_TABLE, listReminders);
  const { deleteWithUndo } = useReminderWrites();
  const [editedReminder, setEditedReminder] = useState<Reminder | 'new' | null>(null);
  const closeEditor = () => setEditedReminder(null);

  function deleteReminder(reminder: Reminder) {
    closeEditor();
    void deleteWithUndo(reminder);
  }

  return (
    <StackScreenLayout
      title={t('tools.date')}
      tabs={tabs}
      footer={
        <Button icon={Plus} label={t('reminders.new')} onPress={() => setEditedReminder('new')} />
      }
    >
      {query.status === 'error' && (
        <ScreenScrollView>
          <QueryFailure onRetry={query.retry} />
        </ScreenScrollView>
      )}
      {query.status === 'ok' && (
        <ReminderList
          reminders={query.value}
          onEdit={setEditedReminder}
          onDelete={deleteReminder}
        />
      )}
      {editedReminder !== null && (
        <ReminderEditor
          draft={
            editedReminder === 'new'
              ? { location: { zone: deviceZone } }
              : createDraft(editedReminder)
          }
          onSaved={closeEditor}
          onDelete={editedReminder === 'new' ? undefined : () => deleteReminder(editedReminder)}
          onClose={closeEditor}
        />
      )}
    </StackScreenLayout>
  );
}
