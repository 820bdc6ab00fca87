import { createContext, useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { useOpenTool } from '../routes/useOpenTool';
import { useReconciliation, type Reconciliation } from './useReconciliation';

const RemindersContext = createContext<Reconciliation | null>(null);

/** Reconciles notifications with the stored reminders, and opens Schedule when one is tapped. */
export function RemindersProvider({ children }: PropsWithChildren): ReactElement {
  const { notificationScheduler } = useServices();
  const openTool = useOpenTool();
  const reconciliation = useReconciliation();

  useEffect(
    () => notificationScheduler.addTapListener(() => openTool('date', { sectionId: 'schedule' })),
    [notificationScheduler, openTool],
  );

  return <RemindersContext value={reconciliation}>{children}</RemindersContext>;
}

export function useReminderNotifications(): Reconciliation & { requestPermission: () => void } {
  const { notificationScheduler } = useServices();
  const reconciliation = useRequiredContext(RemindersContext, 'RemindersProvider');
  const { runReconciliation } = reconciliation;
  return {
    ...reconciliation,
    // A failed request needs no handling of its own: the run reports the permission as it stands.
    requestPermission: () =>
      void notificationScheduler.requestPermission().then(runReconciliation, runReconciliation),
  };
}
