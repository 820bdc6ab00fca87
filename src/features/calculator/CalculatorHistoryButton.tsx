import Equal from 'lucide-react-native/icons/equal';
import Menu from 'lucide-react-native/icons/menu';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryList } from '../../common/history/HistoryList';
import type { Calculation, ToolInputs } from '../../common/history/loadToolHistory';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/overlays/Sheet';

const CALCULATOR_FILTER = { tool: 'calc' } as const;

export function CalculatorHistoryButton({
  onSelect,
}: {
  onSelect: (inputs: ToolInputs<'calc'>) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const selectCalculation = (calculation: Calculation) => {
    setIsOpen(false);
    if (calculation.tool === 'calc') {
      onSelect(calculation.inputs);
    }
  };

  return (
    <>
      <IconButton icon={Menu} label={t('history.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('history.title')} isFullHeight onClose={() => setIsOpen(false)}>
          <HistoryList
            filter={CALCULATOR_FILTER}
            emptyState={
              <EmptyState
                icon={Equal}
                title={t('history.empty')}
                message={t('history.emptyHint')}
              />
            }
            onOpen={selectCalculation}
          />
        </Sheet>
      )}
    </>
  );
}
