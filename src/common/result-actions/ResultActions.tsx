import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/overlays/Sheet';
import { ActionBar, type BarAction } from '../../ui/result/ActionBar';
import { SectionHeader } from '../../ui/SectionHeader';
import { SendToTargets } from './SendToTargets';
import type { ToolResult } from './ToolResult';
import { useResultActions, type ResultAction } from './useResultActions';

interface ResultActionsProps {
  /** Null disables the actions. */
  result: ToolResult | null;
  /** "card" is the footer of a `ResultCard`. "header" and "chip" open the actions in a sheet. */
  placement?: 'card' | 'header' | 'chip';
}

/** Copy, Share, PDF and Save, and Send to for a numeric result. */
export function ResultActions({ result, placement = 'card' }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { copy, share, pdf, save } = useResultActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);

  const toBarAction = ({ label, icon, run }: ResultAction): BarAction => ({
    label,
    icon,
    onPress() {
      closeSheet();
      if (result !== null) {
        void run(result);
      }
    },
  });
  const barActions = [copy, share, pdf, save].map(toBarAction);
  const sendToTargets = result?.numericValue !== undefined && (
    <SendToTargets
      value={result.numericValue}
      sourceTool={result.calculation.tool}
      onSend={closeSheet}
    />
  );

  if (placement === 'card') {
    return <ActionBar actions={barActions} isDisabled={result === null} />;
  }
  const title = t('resultActions.title');
  return (
    <>
      {placement === 'chip' ? (
        <Chip size="small" endIcon={share.icon} label={title} onPress={openSheet} />
      ) : (
        <>
          <IconButton
            icon={share.icon}
            label={title}
            disabled={result === null}
            onPress={openSheet}
          />
          <IconButton {...toBarAction(save)} disabled={result === null} />
        </>
      )}
      {isSheetOpen && (
        <Sheet title={title} onClose={closeSheet}>
          <ActionBar actions={barActions} />
          {sendToTargets && <SectionHeader title={t('resultActions.sendTo')} />}
          {sendToTargets}
        </Sheet>
      )}
    </>
  );
}
