import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDERS_TABLE } from '../../database/reminders/ReminderModel';
import type { NotificationPermission } from '../../services/NotificationScheduler';
import { useServices } from '../../services/ServicesContext';
import { useDatabase } from '../database/DatabaseContext';
import { useDateTimeFormatters } from '../formatting/useDateTimeFormatters';
import { useLifecycleListener } from '../lifecycle/useLifecycleListener';
import { createSerialRunner } from './createSerialRunner';
import { reconcileReminders } from './reconcileReminders';

export interface Reconciliation {
  /** The outcome of the latest run. */
  status: NotificationPermission | 'failed' | 'loading';
  runReconciliation: () => void;
}

/** Reconciles on launch, on return to the foreground and after each write to the reminders. */
export function useReconciliation(): Reconciliation {
  const { t } = useTranslation();
  const { clock, notificationScheduler: scheduler } = useServices();
  const database = useDatabase();
  const { formatZonedTime } = useDateTimeFormatters();
  const [runSerially] = useState(createSerialRunner);
  const [status, setStatus] = useState<Reconciliation['status']>('loading');

  const runReconciliation = useCallback(() => {
    runSerially(() =>
      reconcileReminders({
        database,
        scheduler,
        clock,
        channelName: t('reminders.channelName'),
        formatBody: ({ scheduledAt, zone }) => formatZonedTime(scheduledAt, { zone }),
      }).then(setStatus, () => setStatus('failed')),
    );
  }, [clock, database, formatZonedTime, runSerially, scheduler, t]);

  useEffect(() => {
    // The observable emits once on subscription, which is the run on launch.
    const subscription = database
      .withChangesForTables([REMINDERS_TABLE])
      .subscribe(runReconciliation);
    return () => subscription.unsubscribe();
  }, [database, runReconciliation]);
  useLifecycleListener('foreground', runReconciliation);

  return useMemo(() => ({ status, runReconciliation }), [status, runReconciliation]);
}
