import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { PickerPrompt } from '../../../common/pickers/PickerPrompt';
import { useLocalTime } from '../../../common/settings/useLocalTime';
import { getLocalDate } from '../../../domain/invoice/LocalTime';
import { RowGroup } from '../../../ui/Card';
import { OptionRow } from '../../../ui/overlays/OptionRow';
import { Sheet } from '../../../ui/overlays/Sheet';
import { ValueRow } from '../../../ui/ValueRow';

const PAYMENT_TERMS_DAYS = [7, 14, 30, 60];

interface DueDateRowProps {
  dueDate: string | null;
  onChange: (dueDate: string | null) => void;
}

export function DueDateRow({ dueDate, onChange }: DueDateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatIsoDate } = useFormatters();
  const getLocalTime = useLocalTime();
  const [overlay, setOverlay] = useState<'terms' | 'calendar' | null>(null);
  const closeOverlay = () => setOverlay(null);

  function selectDate(date: string | null) {
    closeOverlay();
    onChange(date);
  }

  function renderTerm(dayCount: number) {
    const date = getLocalDate(getLocalTime(), dayCount);
    const label = t('invoices.dueInDays', { count: dayCount });
    return (
      <OptionRow
        key={dayCount}
        option={{ value: date, label, caption: formatIsoDate(date, 'full') }}
        isSelected={date === dueDate}
        onPress={() => selectDate(date)}
      />
    );
  }

  return (
    <>
      <ValueRow
        label={t('invoices.dueDate')}
        value={dueDate === null ? undefined : formatIsoDate(dueDate, 'medium')}
        onPress={() => setOverlay('terms')}
      />
      {overlay === 'terms' && (
        <Sheet title={t('invoices.dueDate')} onClose={closeOverlay}>
          <RowGroup>
            <OptionRow
              option={{ value: '', label: t('invoices.noDueDate') }}
              isSelected={dueDate === null}
              onPress={() => selectDate(null)}
            />
            {PAYMENT_TERMS_DAYS.map(renderTerm)}
            <ValueRow label={t('invoices.chooseDate')} onPress={() => setOverlay('calendar')} />
          </RowGroup>
        </Sheet>
      )}
      {overlay === 'calendar' && (
        <PickerPrompt
          mode="date"
          label={t('invoices.dueDate')}
          value={dueDate ?? getLocalDate(getLocalTime())}
          onChange={onChange}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
