import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
import { EmptyState } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/fields/SearchField';
import { OptionRow } from '../../../ui/overlays/OptionRow';
import { Sheet } from '../../../ui/overlays/Sheet';
import { CARD_GAP, GUTTER } from '../../../ui/theme/metrics';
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
  const zoneName = city && t('dateTime.cityTime', { city: formatLocation({ zone }) });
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
      <View style={styles.inset}>
        <SearchField
          label={t('common.search')}
          placeholder={t('dateTime.zoneSearch')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        key={query}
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
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common.noMatches')}
            message={t('dateTime.zoneSearchHint')}
          />
        }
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
  inset: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
});
