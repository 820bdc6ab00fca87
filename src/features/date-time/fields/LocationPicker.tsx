import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { useRecentValues } from '../../../common/settings/useRecentValues';
import { getCountryName } from '../../../domain/zones/locationNames';
import { MAJOR_ZONES } from '../../../domain/zones/majorZones';
import { searchLocations } from '../../../domain/zones/searchLocations';
import {
  getLocationKey,
  parseLocationKey,
  type ZoneLocation,
} from '../../../domain/zones/ZoneLocation';
import { getOffsetMs, isZoneSupported } from '../../../domain/zones/zoneRules';
import { RowGroupItem } from '../../../ui/Card';
import { OptionRow } from '../../../ui/overlays/OptionRow';
import { SearchableList } from '../../../ui/overlays/SearchableList';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { CARD_GAP } from '../../../ui/theme/metrics';
import { useCurrentMinute } from '../useCurrentMinute';
import { useDeviceZone } from '../useDeviceZone';

interface LocationListProps {
  selectedLocations: ZoneLocation[];
  onSelect: (location: ZoneLocation) => void;
  onClose: () => void;
}

interface LocationOptionProps {
  location: ZoneLocation;
  now: number;
  isSelected: boolean;
  onPress: () => void;
}

function LocationOption({ location, now, ...rowProps }: LocationOptionProps) {
  const { t } = useTranslation();
  const { language, formatLocation, formatOffset } = useDateTimeFormatters();
  const { zone, city } = location;
  const countryName = getCountryName(zone, language);
  const zoneCity = formatLocation({ zone });
  const zoneName = city && zoneCity !== countryName && t('dateTime.cityTime', { city: zoneCity });
  const caption =
    countryName &&
    [countryName, zoneName, formatOffset(getOffsetMs(now, zone))].filter(Boolean).join(' · ');
  return (
    <OptionRow {...rowProps} option={{ value: zone, label: formatLocation(location), caption }} />
  );
}

function LocationList({ selectedLocations, onSelect, onClose }: LocationListProps) {
  const { t } = useTranslation();
  const { language } = useDateTimeFormatters();
  const now = useCurrentMinute();
  const deviceZone = useDeviceZone();
  const [recentKeys, addRecentKey] = useRecentValues('date.recentLocations');
  const [query, setQuery] = useState('');

  const selectedKeys = selectedLocations.map(getLocationKey);
  const matches = useMemo(
    () => (query.trim() === '' ? null : searchLocations(query, language, now)),
    [language, now, query],
  );
  const suggestedKeys = new Set([...recentKeys, deviceZone, ...selectedKeys, ...MAJOR_ZONES]);
  const locations =
    matches ?? [...suggestedKeys].map(parseLocationKey).filter(({ zone }) => isZoneSupported(zone));

  const selectLocation = (location: ZoneLocation) => {
    onClose();
    addRecentKey(getLocationKey(location));
    onSelect(location);
  };

  return (
    <>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {t('dateTime.zoneSearch')}
      </Text>
      <SearchableList
        query={query}
        onQueryChange={setQuery}
        data={locations}
        keyExtractor={getLocationKey}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === locations.length - 1}>
            <LocationOption
              location={item}
              now={now}
              isSelected={selectedKeys.includes(getLocationKey(item))}
              onPress={() => selectLocation(item)}
            />
          </RowGroupItem>
        )}
      />
    </>
  );
}

/** A sheet that searches the zones, and closes when one is selected. */
export function LocationPicker({
  title,
  ...listProps
}: LocationListProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} onClose={listProps.onClose} isFullHeight>
      <LocationList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -8, paddingHorizontal: 20, paddingBottom: CARD_GAP },
});
