import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { InvoiceLine } from '../../../domain/invoice/Invoice';
import { insertLine, moveLine, removeLine } from '../../../domain/invoice/lineEdits';
import { useToast } from '../../../ui/overlays/ToastContext';
import type { SwipeAction } from '../../../ui/SwipeableRow';
import type { EditDraft } from './useDraftEdit';

/** Returns `listLineActions`, which gives the moves that a line allows, and Delete with Undo. */
export function useLineActions(
  draftLines: InvoiceLine[],
  editDraft: EditDraft,
  onDelete: () => void,
): (lineIndex: number) => SwipeAction[] {
  const { t } = useTranslation();
  const showToast = useToast();

  async function deleteLine(line: InvoiceLine, lineIndex: number) {
    onDelete();
    if (await editDraft(({ lines }) => ({ lines: removeLine(lines, line.id) }))) {
      const restoreLine = () =>
        editDraft(({ lines }) => ({ lines: insertLine(lines, line, lineIndex) }));
      showToast({
        message: t('common.deleted'),
        action: { label: t('common.undo'), onPress: restoreLine },
      });
    }
  }

  function createMoveAction(lineId: string, offset: -1 | 1): SwipeAction {
    return {
      label: offset === -1 ? t('common.moveUp') : t('common.moveDown'),
      icon: offset === -1 ? ArrowUp : ArrowDown,
      color: 'primary',
      onPress: () => editDraft(({ lines }) => ({ lines: moveLine(lines, lineId, offset) })),
    };
  }

  return (lineIndex) => {
    const line = draftLines[lineIndex];
    if (line === undefined) {
      return [];
    }
    return [
      ...(lineIndex > 0 ? [createMoveAction(line.id, -1)] : []),
      ...(lineIndex < draftLines.length - 1 ? [createMoveAction(line.id, 1)] : []),
      {
        label: t('common.delete'),
        icon: Trash,
        color: 'danger',
        onPress: () => deleteLine(line, lineIndex),
      },
    ];
  };
}
