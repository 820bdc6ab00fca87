import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../common/routes/routes';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { BetweenSection } from './difference/BetweenSection';
import { ShiftSection } from './difference/ShiftSection';
import { useDifferenceForm } from './difference/useDifferenceForm';
import { ReminderEditor } from './schedule/ReminderEditor';
import { ScheduleSection } from './schedule/ScheduleSection';
import type { ReminderDraft } from './schedule/useReminderForm';
import { useCurrentMinute } from './useCurrentMinute';
import { SECTION_IDS, useSectionId } from './useSectionId';
import { useZonesForm } from './zones/useZonesForm';
import { ZonesSection } from './zones/ZonesSection';

/**
 * Holds the forms and the "Remind me" editor, so that their values survive a change of sub-tab,
 * which a notification tap can cause at any time.
 */
export function DateTimeScreen({ route }: StackScreenProps<'date'>): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const inputs = route.params?.inputs;
  const zonesForm = useZonesForm(inputs?.mode === 'zones' ? inputs : undefined, now);
  const differenceForm = useDifferenceForm(inputs?.mode === 'zones' ? undefined : inputs, now);
  const [sectionId, setSectionId] = useSectionId(route.params);
  const [reminderDraft, setReminderDraft] = useState<ReminderDraft | null>(null);

  const tabs = (
    <SegmentedControl
      options={SECTION_IDS.map((id) => ({ value: id, label: t(`dateTime.sections.${id}`) }))}
      value={sectionId}
      onChange={setSectionId}
    />
  );

  function renderSection() {
    switch (sectionId) {
      case 'zones':
        return <ZonesSection tabs={tabs} form={zonesForm} onRemind={setReminderDraft} />;
      case 'difference':
        return differenceForm.values.mode === 'between' ? (
          <BetweenSection tabs={tabs} form={differenceForm} />
        ) : (
          <ShiftSection tabs={tabs} form={differenceForm} />
        );
      case 'schedule':
        return <ScheduleSection tabs={tabs} />;
    }
  }

  function showSavedReminder() {
    setReminderDraft(null);
    setSectionId('schedule');
  }

  return (
    <>
      {renderSection()}
      {reminderDraft && (
        <ReminderEditor
          draft={reminderDraft}
          onSaved={showSavedReminder}
          onClose={() => setReminderDraft(null)}
        />
      )}
    </>
  );
}
