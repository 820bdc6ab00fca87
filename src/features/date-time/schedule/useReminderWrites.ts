import { useDatabaseWrite } from '../../../common/database/useDatabaseWrite';
import { useReminderNotifications } from '../../../common/reminders/RemindersProvider';
import {
  addReminder,
  deleteReminder,
  updateReminder,
} from '../../../database/reminders/reminderOperations';
import type { Reminder, ReminderContent } from '../../../domain/reminders/Reminder';
import { useServices } from '../../../services/ServicesContext';
import { useDeletionToast } from '../../../ui/overlays/useDeletionToast';

interface ReminderWrites {
  /** Adds a reminder, or updates the one with this `id`. Resolves to whether it was stored. */
  saveReminder: (content: ReminderContent, id?: string) => Promise<boolean>;
  deleteWithUndo: (reminder: Reminder) => Promise<void>;
}

/** `RemindersProvider` updates the notifications after each of these writes. */
export function useReminderWrites(): ReminderWrites {
  const { clock } = useServices();
  const { requestPermission } = useReminderNotifications();
  const runWrite = useDatabaseWrite();
  const showDeletionToast = useDeletionToast();

  return {
    async saveReminder(content, id) {
      const { status } = await runWrite((database) =>
        id === undefined
          ? addReminder(database, { ...content, createdAt: clock.getTimestamp() })
          : updateReminder(database, id, content),
      );
      if (status === 'ok') {
        requestPermission();
      }
      return status === 'ok';
    },

    async deleteWithUndo(reminder) {
      const { status } = await runWrite((database) => deleteReminder(database, reminder.id));
      if (status === 'ok') {
        showDeletionToast(() => runWrite((database) => addReminder(database, reminder)));
      }
    },
  };
}
