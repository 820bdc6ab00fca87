import { memo } from 'react';

import type { PrintedLine } from '../../../domain/invoice/toPrintedLine';
import { SwipeableRow } from '../../../ui/SwipeableRow';
import { LineRow } from './LineRow';
import type { LineSelection } from './LineSheet';
import type { ListLineActions } from './useLineActions';

interface DraftLineRowProps extends PrintedLine {
  lineIndex: number;
  currency: string;
  listLineActions: ListLineActions;
  onSelect: (selection: LineSelection) => void;
}

/** Takes the line's fields as props, so that an edit of another line does not render it again. */
export const DraftLineRow = memo(function DraftLineRow({
  lineIndex,
  currency,
  listLineActions,
  onSelect,
  ...line
}: DraftLineRowProps) {
  const actions = listLineActions(line.id, lineIndex).filter(({ isDisabled }) => !isDisabled);
  return (
    <SwipeableRow itemId={line.id} actions={actions}>
      {(accessibilityProps) => (
        <LineRow
          {...accessibilityProps}
          line={line}
          currency={currency}
          onPress={() => onSelect({ lineId: line.id })}
        />
      )}
    </SwipeableRow>
  );
});
