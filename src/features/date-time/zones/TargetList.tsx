import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { listHourTimestamps } from '../../../domain/zones/dayPeriods';
import { getLocationKey, type ZoneLocation } from '../../../domain/zones/ZoneLocation';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { useDeletionToast } from '../../../ui/overlays/useDeletionToast';
import { CARD_GAP, GUTTER, KEY_GAP } from '../../../ui/theme/metrics';
import { HourStripLegend } from './HourStrip';
import { TargetListSheet } from './TargetListSheet';
import { TargetRow } from './TargetRow';
import { useTargetAnnouncement } from './useTargetAnnouncement';
import type { ZonesForm } from './useZonesForm';

interface TargetListProps {
  form: ZonesForm;
  /** Scrolls with the rows. */
  header: ReactElement;
}

export function TargetList({ form, header }: TargetListProps): ReactElement {
  const { t } = useTranslation();
  const showDeletionToast = useDeletionToast();
  const [isEditing, setIsEditing] = useState(false);
  const { source, wallTime, targets } = form.inputs;
  const hourTimestamps = useMemo(
    () => listHourTimestamps(wallTime.date, source.zone),
    [wallTime.date, source.zone],
  );
  useTargetAnnouncement(form);

  function deleteTarget(target: ZoneLocation) {
    const index = targets.indexOf(target);
    form.setTargets(targets.filter((otherTarget) => otherTarget !== target));
    setIsEditing(isEditing && targets.length > 1);
    showDeletionToast(() => form.insertTarget(target, index));
  }

  const footer = (
    <View style={styles.footer}>
      <HourStripLegend />
      <Chip size="small" text={t('zones.editList')} onPress={() => setIsEditing(true)} />
    </View>
  );

  return (
    <>
      <FlatList
        data={targets}
        keyExtractor={getLocationKey}
        renderItem={({ item: target }) => (
          <View style={styles.item}>
            <TargetRow
              target={target}
              form={form}
              hourTimestamps={hourTimestamps}
              onPress={() => setIsEditing(true)}
              onDelete={() => deleteTarget(target)}
            />
          </View>
        )}
        // Every mounted row renders on each step of the slider.
        initialNumToRender={5}
        windowSize={2}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.item}
        ListEmptyComponent={
          <EmptyState icon={Globe} title={t('zones.empty')} message={t('zones.emptyHint')} />
        }
        ListFooterComponent={targets.length > 0 ? footer : null}
      />
      {isEditing && (
        <TargetListSheet
          targets={targets}
          onReorder={form.setTargets}
          onDelete={deleteTarget}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  item: { paddingBottom: CARD_GAP, gap: CARD_GAP },
  footer: {
    paddingStart: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: KEY_GAP,
  },
});
