import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { getLocationKey, type ZoneLocation } from '../../../domain/zones/ZoneLocation';
import { RowGroup } from '../../../ui/Card';
import { FittedText } from '../../../ui/FittedText';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/overlays/Sheet';
import { rowStyles } from '../../../ui/rowStyles';
import { TYPOGRAPHY } from '../../../ui/theme/typography';

interface TargetListSheetProps {
  targets: ZoneLocation[];
  onReorder: (targets: ZoneLocation[]) => void;
  onDelete: (target: ZoneLocation) => void;
  onClose: () => void;
}

/** Reorders and deletes the target zones. */
export function TargetListSheet({
  targets,
  onReorder,
  onDelete,
  onClose,
}: TargetListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatLocation } = useDateTimeFormatters();

  function moveTarget(target: ZoneLocation, newIndex: number) {
    const otherTargets = targets.filter((otherTarget) => otherTarget !== target);
    onReorder([...otherTargets.slice(0, newIndex), target, ...otherTargets.slice(newIndex)]);
  }

  function renderRow(target: ZoneLocation, index: number) {
    const name = formatLocation(target);
    return (
      <View key={getLocationKey(target)} style={[rowStyles.row, styles.row]}>
        <FittedText
          variant="bodyStrong"
          minFontSize={TYPOGRAPHY.bodyStrong.fontSize}
          style={rowStyles.fill}
        >
          {name}
        </FittedText>
        <IconButton
          icon={ArrowUp}
          label={`${t('common.moveUp')}, ${name}`}
          disabled={index === 0}
          onPress={() => moveTarget(target, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`${t('common.moveDown')}, ${name}`}
          disabled={index === targets.length - 1}
          onPress={() => moveTarget(target, index + 1)}
        />
        <IconButton
          icon={Trash}
          color="danger"
          label={`${t('common.delete')}, ${name}`}
          onPress={() => onDelete(target)}
        />
      </View>
    );
  }

  return (
    <Sheet title={t('zones.editList')} onClose={onClose}>
      <RowGroup>{targets.map(renderRow)}</RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: 6, paddingVertical: 5, gap: 0 },
});
