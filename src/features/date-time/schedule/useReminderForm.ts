import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HOUR_MS, MINUTE_MS, MINUTES_PER_HOUR } from '../../../domain/dates/timeUnits';
import type { ReminderContent } from '../../../domain/reminders/Reminder';
import { MAX_TITLE_LENGTH, validateReminder } from '../../../domain/reminders/validateReminder';
import { getWallTime, resolveWallTime } from '../../../domain/zones/resolveWallTime';
import { getMinuteOfDay, type WallTime } from '../../../domain/zones/WallTime';
import type { ZoneLocation } from '../../../domain/zones/ZoneLocation';
import { useServices } from '../../../services/ServicesContext';
import { useCurrentMinute } from '../useCurrentMinute';

/** What the editor starts with. */
export interface ReminderDraft {
  /** Set when a stored reminder is edited. */
  id?: string;
  title?: string;
  location: ZoneLocation;
  /** Defaults to the next full hour. */
  wallTime?: WallTime;
}

type ReminderValues = Required<Omit<ReminderDraft, 'id'>>;

interface ReminderForm {
  values: ReminderValues;
  hasChanges: boolean;
  titleError: string | undefined;
  timeError: string | undefined;
  updateValues: (changes: Partial<ReminderValues>) => void;
  /** Returns the content to store, or shows the errors and returns null. */
  submitValues: () => ReminderContent | null;
}

function getNextFullHour(now: number, zone: string): WallTime {
  const minutesPastHour = getMinuteOfDay(getWallTime(now, zone)) % MINUTES_PER_HOUR;
  return getWallTime(now - minutesPastHour * MINUTE_MS + HOUR_MS, zone);
}

export function useReminderForm({ title = '', location, wallTime }: ReminderDraft): ReminderForm {
  const { t } = useTranslation();
  const { clock } = useServices();
  const now = useCurrentMinute();
  const [initialValues] = useState(() => ({
    title,
    location,
    wallTime: wallTime ?? getNextFullHour(now, location.zone),
  }));
  const [values, setValues] = useState(initialValues);
  const [submittedAt, setSubmittedAt] = useState<number | null>(null);

  const { zone } = values.location;
  const scheduledAt = resolveWallTime(values.wallTime, zone).timestamp;
  const fields = { title: values.title, scheduledAt, zone };
  const { titleErrorCode, isInPast } = validateReminder(fields, Math.max(now, submittedAt ?? 0));
  const isTitleUntouched = titleErrorCode === 'emptyTitle' && submittedAt === null;

  return {
    values,
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    titleError:
      titleErrorCode === undefined || isTitleUntouched
        ? undefined
        : t(`reminders.errors.${titleErrorCode}`, { maxLength: MAX_TITLE_LENGTH }),
    timeError: isInPast ? t('reminders.errors.inPast') : undefined,
    updateValues: (changes) => setValues((previousValues) => ({ ...previousValues, ...changes })),
    submitValues() {
      const timestamp = clock.getTimestamp();
      setSubmittedAt(timestamp);
      return validateReminder(fields, timestamp).content;
    },
  };
}
