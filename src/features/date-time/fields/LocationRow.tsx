import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import type { ZoneLocation } from '../../../domain/zones/ZoneLocation';
import { ValueRow } from '../../../ui/ValueRow';
import { LocationPicker } from './LocationPicker';

interface LocationRowProps {
  location: ZoneLocation;
  onChange: (location: ZoneLocation) => void;
}

/** A row that shows a zone and opens the zone picker. */
export function LocationRow({ location, onChange }: LocationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLocation } = useDateTimeFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow
        label={t('dateTime.zone')}
        value={formatLocation(location)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LocationPicker
          title={t('dateTime.zone')}
          selectedLocations={[location]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
