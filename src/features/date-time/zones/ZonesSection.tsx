import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { ResultActions } from '../../../common/result-actions/ResultActions';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { StackScreenLayout } from '../../../ui/screen/StackScreenLayout';
import { ClockChangeNotice } from '../fields/ClockChangeNotice';
import { LocationPicker } from '../fields/LocationPicker';
import type { ReminderDraft } from '../schedule/useReminderForm';
import { createZonesResult } from './createZonesResult';
import { SourceCard } from './SourceCard';
import { TargetList } from './TargetList';
import type { ZonesForm } from './useZonesForm';

interface ZonesSectionProps {
  tabs: ReactElement;
  form: ZonesForm;
  onRemind: (draft: ReminderDraft) => void;
}

export function ZonesSection({ tabs, form, onRemind }: ZonesSectionProps): ReactElement {
  const { t } = useTranslation();
  const result = createZonesResult(form, useDateTimeFormatters(), t);
  const [isZonePickerOpen, setIsZonePickerOpen] = useState(false);
  const { source, wallTime, targets } = form.inputs;

  return (
    <StackScreenLayout
      title={t('tools.date')}
      tabs={tabs}
      headerActions={<ResultActions result={result} placement="header" />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('zones.add')}
            onPress={() => setIsZonePickerOpen(true)}
          />
          <Button
            icon={Bell}
            label={t('zones.remindMe')}
            onPress={() =>
              onRemind({ location: source, wallTime: form.isFollowingClock ? undefined : wallTime })
            }
          />
        </ButtonRow>
      }
    >
      <TargetList
        form={form}
        header={
          <>
            <SourceCard form={form} />
            <ClockChangeNotice wallTime={wallTime} zone={source.zone} onChange={form.setWallTime} />
          </>
        }
      />
      {isZonePickerOpen && (
        <LocationPicker
          title={t('zones.add')}
          selectedLocations={targets}
          onSelect={(target) => form.insertTarget(target, 0)}
          onClose={() => setIsZonePickerOpen(false)}
        />
      )}
    </StackScreenLayout>
  );
}
