import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUnit, type UnitId } from '../../domain/units/units';
import { RowGroupItem } from '../../ui/Card';
import { SearchableList } from '../../ui/overlays/SearchableList';
import { Sheet } from '../../ui/overlays/Sheet';
import { SectionHeader } from '../../ui/SectionHeader';
import { CARD_GAP } from '../../ui/theme/metrics';
import { useRecentValues } from '../settings/useRecentValues';
import { UnitOptionRow } from './UnitOptionRow';
import { useUnitSections, type UnitSection } from './useUnitSections';

interface UnitPickerProps {
  title: string;
  selectedUnitId: UnitId;
  /** Limits the search to the category of `selectedUnitId`. */
  isCategoryFixed: boolean;
  onSelect: (unitId: UnitId) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

interface UnitItem {
  unitId: UnitId;
  section: UnitSection;
}

function UnitList({
  selectedUnitId,
  isCategoryFixed,
  onSelect,
  onClose,
}: Omit<UnitPickerProps, 'title'>) {
  const [query, setQuery] = useState('');
  const [recentUnitIds, addRecentUnitId] = useRecentValues(
    `units.recent.${getUnit(selectedUnitId).category}`,
  );
  const sections = useUnitSections({ selectedUnitId, recentUnitIds, query, isCategoryFixed });
  const items = sections.flatMap((section) =>
    section.unitIds.map((unitId): UnitItem => ({ unitId, section })),
  );

  const selectUnit = (unitId: UnitId) => {
    onClose();
    if (getUnit(unitId).category === getUnit(selectedUnitId).category) {
      addRecentUnitId(unitId);
    }
    onSelect(unitId);
  };

  const renderItem = ({ item: { unitId, section } }: { item: UnitItem }) => {
    const isFirst = unitId === section.unitIds[0];
    const isLast = unitId === section.unitIds[section.unitIds.length - 1];
    return (
      <View style={[styles.item, isLast && styles.sectionEnd]}>
        {isFirst && <SectionHeader title={section.title} />}
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <UnitOptionRow
            unitId={unitId}
            isSelected={unitId === selectedUnitId}
            onPress={() => selectUnit(unitId)}
          />
        </RowGroupItem>
      </View>
    );
  };

  return (
    <SearchableList
      query={query}
      onQueryChange={setQuery}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ unitId }) => unitId}
    />
  );
}

/** A sheet of units with search, favorites and recent choices. */
export function UnitPicker({ title, ...listProps }: UnitPickerProps): ReactElement {
  return (
    <Sheet title={title} onClose={listProps.onClose} isFullHeight>
      <UnitList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { gap: 8 },
  sectionEnd: { paddingBottom: CARD_GAP },
});
