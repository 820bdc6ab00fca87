import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { InvoiceLine } from '../../../domain/invoice/Invoice';
import { insertLine, moveLine, removeLine } from '../../../domain/invoice/lineEdits';
import { useDeletionToast } from '../../../ui/overlays/useDeletionToast';
import type { SwipeAction } from '../../../ui/SwipeableRow';
import type { EditDraft } from './useDraftEdit';

export interface LineAction extends SwipeAction {
  isDisabled?: boolean;
}

/** Returns `listLineActions`, which gives a line's Move up, Move down and Delete with Undo. */
export function useLineActions(
  draftLines: InvoiceLine[],
  editDraft: EditDraft,
  onDelete: () => void,
): (lineIndex: number) => LineAction[] {
  const { t } = useTranslation();
  const showDeletionToast = useDeletionToast();

  async function deleteLine(line: InvoiceLine, lineIndex: number) {
    onDelete();
    if (await editDraft(({ lines }) => ({ lines: removeLine(lines, line.id) }))) {
      const restoreLine = () =>
        editDraft(({ lines }) => ({ lines: insertLine(lines, line, lineIndex) }));
      showDeletionToast(restoreLine);
    }
  }

  return (lineIndex) => {
    const line = draftLines[lineIndex];
    if (line === undefined) {
      return [];
    }
    const createMove = (offset: -1 | 1) => ({
      isDisabled: draftLines[lineIndex + offset] === undefined,
      onPress: () => editDraft(({ lines }) => ({ lines: moveLine(lines, line.id, offset) })),
    });
    return [
      { label: t('common.moveUp'), icon: ArrowUp, color: 'primary', ...createMove(-1) },
      { label: t('common.moveDown'), icon: ArrowDown, color: 'primary', ...createMove(1) },
      {
        label: t('common.delete'),
        icon: Trash,
        color: 'danger',
        onPress: () => deleteLine(line, lineIndex),
      },
    ];
  };
}
