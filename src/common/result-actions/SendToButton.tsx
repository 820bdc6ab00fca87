import Forward from 'lucide-react-native/icons/forward';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/overlays/Sheet';
import { SendToTargets } from './SendToTargets';
import type { ToolResult } from './ToolResult';

/** The header button that passes a numeric result to another tool. */
export function SendToButton({ result }: { result: ToolResult | null }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={Forward}
        isDirectional
        label={t('resultActions.sendTo')}
        disabled={result?.numericValue === undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && result?.numericValue !== undefined && (
        <Sheet title={t('resultActions.sendTo')} onClose={closeSheet}>
          <SendToTargets
            value={result.numericValue}
            sourceTool={result.calculation.tool}
            onSend={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
