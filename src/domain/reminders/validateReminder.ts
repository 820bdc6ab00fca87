import type { ReminderContent } from './Reminder';

export const MAX_TITLE_LENGTH = 200;

interface ReminderValidation {
  /** Null unless every field is valid. */
  content: ReminderContent | null;
  titleErrorCode: 'emptyTitle' | 'titleTooLong' | undefined;
  isInPast: boolean;
}

function validateTitle(title: string): ReminderValidation['titleErrorCode'] {
  if (title === '') {
    return 'emptyTitle';
  }
  return title.length > MAX_TITLE_LENGTH ? 'titleTooLong' : undefined;
}

/** `scheduledAt` is null while the entered time does not name one instant. */
export function validateReminder(
  { title, scheduledAt, zone }: { title: string; scheduledAt: number | null; zone: string },
  now: number,
): ReminderValidation {
  const trimmedTitle = title.trim();
  const titleErrorCode = validateTitle(trimmedTitle);
  const isInPast = scheduledAt !== null && scheduledAt <= now;
  const isValid = titleErrorCode === undefined && scheduledAt !== null && !isInPast;
  return {
    content: isValid ? { title: trimmedTitle, scheduledAt, zone } : null,
    titleErrorCode,
    isInPast,
  };
}
