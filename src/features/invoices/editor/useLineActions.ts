import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceLine } from '../../../domain/invoice/Invoice';
import { insertLine, moveLine, removeLine } from '../../../domain/invoice/lineEdits';
import { useDeletionToast } from '../../../ui/overlays/useDeletionToast';
import type { SwipeAction } from '../../../ui/SwipeableRow';
import type { EditDraft } from './useDraftEdit';

export interface LineAction extends SwipeAction {
  isDisabled?: boolean;
}

export type ListLineActions = (lineId: string, lineIndex: number) => LineAction[];

/** Returns `listLineActions`, which gives a line's Move up, Move down and Delete with Undo. */
export function useLineActions(
  lineCount: number,
  editDraft: EditDraft,
  onDelete: () => void,
): ListLineActions {
  const { t } = useTranslation();
  const showDeletionToast = useDeletionToast();

  const deleteLine = useCallback(
    async (lineId: string, lineIndex: number) => {
      onDelete();
      let deletedLine: InvoiceLine | undefined;
      const isDeleted = await editDraft(({ lines }) => {
        deletedLine = lines.find(({ id }) => id === lineId);
        return { lines: removeLine(lines, lineId) };
      });
      const restoreLine = () =>
        editDraft(({ lines }) => ({
          lines: deletedLine ? insertLine(lines, deletedLine, lineIndex) : lines,
        }));
      if (isDeleted) {
        showDeletionToast(restoreLine);
      }
    },
    [editDraft, onDelete, showDeletionToast],
  );

  return useCallback(
    (lineId, lineIndex) => {
      const createMove = (offset: -1 | 1) => ({
        isDisabled: lineIndex + offset < 0 || lineIndex + offset >= lineCount,
        onPress: () => editDraft(({ lines }) => ({ lines: moveLine(lines, lineId, offset) })),
      });
      return [
        { label: t('common.moveUp'), icon: ArrowUp, color: 'primary', ...createMove(-1) },
        { label: t('common.moveDown'), icon: ArrowDown, color: 'primary', ...createMove(1) },
        {
          label: t('common.delete'),
          icon: Trash,
          color: 'danger',
          onPress: () => deleteLine(lineId, lineIndex),
        },
      ];
    },
    [deleteLine, editDraft, lineCount, t],
  );
}
