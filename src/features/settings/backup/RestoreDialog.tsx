import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestorePlan } from '../../../domain/backup/planRestore';
import { Dialog } from '../../../ui/overlays/Dialog';

interface RestoreDialogProps {
  plan: RestorePlan;
  onConfirm: () => void;
  onClose: () => void;
}

function listAdditions(plan: RestorePlan, t: TFunction): string[] {
  const { newInvoices, newHistory, newReminders, newPreferences, settings, raisedSequence } = plan;
  const settingNames = settings.changedGroups
    .filter((group) => group !== 'angleMode')
    .map((group) => t(`settings.${group}`));
  const hasToolChoices = newPreferences.length > 0 || settings.changedGroups.includes('angleMode');
  return [
    newInvoices.length > 0 && t('backup.additions.invoices', { total: newInvoices.length }),
    newHistory.length > 0 && t('backup.additions.history', { total: newHistory.length }),
    newReminders.length > 0 && t('backup.additions.reminders', { total: newReminders.length }),
    settingNames.length > 0 && t('backup.additions.settings', { names: settingNames.join(', ') }),
    raisedSequence !== null && t('backup.additions.nextNumber', { number: raisedSequence }),
    hasToolChoices && t('backup.additions.choices'),
  ].filter((addition) => addition !== false);
}

function formatList(heading: string, items: string[]): string {
  return [heading, ...items].join('\n•  ');
}

/** Says what a restore would add and leave out, and asks for confirmation if it adds anything. */
export function RestoreDialog({ plan, onConfirm, onClose }: RestoreDialogProps): ReactElement {
  const { t } = useTranslation();
  const additions = listAdditions(plan, t);
  const conflicts =
    plan.conflictingNumbers.length > 0
      ? formatList(t('backup.conflicts'), plan.conflictingNumbers)
      : null;

  if (additions.length === 0) {
    return (
      <Dialog
        title={t('backup.nothingToAdd')}
        message={conflicts ?? t('backup.upToDate')}
        onClose={onClose}
      />
    );
  }
  const additionList = formatList(t('backup.restoreIntro'), additions);
  return (
    <Dialog
      title={t('backup.restoreTitle')}
      message={[additionList, conflicts].filter(Boolean).join('\n\n')}
      confirmation={{ label: t('backup.restoreAction'), onPress: onConfirm }}
      onClose={onClose}
    />
  );
}
