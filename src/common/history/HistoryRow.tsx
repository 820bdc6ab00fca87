import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteHistoryEntry, restoreHistoryEntry } from '../../database/history/historyOperations';
import type { HistoryEntry } from '../../domain/history/HistoryEntry';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { useDeletionToast } from '../../ui/overlays/useDeletionToast';
import { SwipeableRow, type SwipeAction } from '../../ui/SwipeableRow';
import { Text } from '../../ui/Text';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { useDatabaseWrite } from '../database/useDatabaseWrite';
import { useFormatters } from '../formatting/useFormatters';
import { TOOL_APPEARANCES } from '../tools/toolAppearances';
import type { Calculation } from './loadToolHistory';
import { summarizeHistoryEntry } from './summarizeHistoryEntry';

interface HistoryRowProps {
  entry: HistoryEntry;
  timeText: string;
  onOpen: (calculation: Calculation) => void;
}

/** Each query returns new objects, but a stored entry never changes. */
function arePropsEqual(previous: HistoryRowProps, next: HistoryRowProps): boolean {
  return (
    previous.entry.id === next.entry.id &&
    previous.timeText === next.timeText &&
    previous.onOpen === next.onOpen
  );
}

export const HistoryRow = memo(function HistoryRow({ entry, timeText, onOpen }: HistoryRowProps) {
  const { t } = useTranslation();
  const runWrite = useDatabaseWrite();
  const showDeletionToast = useDeletionToast();
  const isTextLarge = useIsTextLarge();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const summary = summarizeHistoryEntry(entry, { ...useFormatters(), t });
  const toolName = t(`tools.${entry.tool}`);
  const { title, subtitle } = summary ?? { title: entry.result, subtitle: toolName };

  async function deleteEntry() {
    setIsMenuOpen(false);
    const { status } = await runWrite((database) => deleteHistoryEntry(database, entry.id));
    if (status === 'ok') {
      const restoreEntry = () => runWrite((database) => restoreHistoryEntry(database, entry));
      showDeletionToast(restoreEntry);
    }
  }

  const deleteAction: SwipeAction = {
    label: t('common.delete'),
    icon: Trash,
    color: 'danger',
    onPress: deleteEntry,
  };
  const openMenu = () => setIsMenuOpen(true);

  return (
    <>
      <SwipeableRow itemId={entry.id} actions={[deleteAction]}>
        {(accessibilityProps) => (
          <ListRow
            {...accessibilityProps}
            label={`${title}, ${subtitle}`}
            title={title}
            subtitle={isTextLarge ? `${subtitle}\n${timeText}` : subtitle}
            accessibilityHint={`${toolName}, ${timeText}`}
            leading={<IconTile {...TOOL_APPEARANCES[entry.tool]} />}
            trailing={
              !isTextLarge && (
                <Text variant="caption" color="textMuted">
                  {timeText}
                </Text>
              )
            }
            onPress={summary === null ? openMenu : () => onOpen(entry as Calculation)}
            onLongPress={openMenu}
          />
        )}
      </SwipeableRow>
      {isMenuOpen && (
        <Sheet title={toolName} onClose={() => setIsMenuOpen(false)}>
          <RowGroup>
            <ActionRow {...deleteAction} />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}, arePropsEqual);
