import { StackActions } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ToolId } from '../../domain/history/HistoryEntry';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useStackNavigation } from '../routes/routes';
import { TOOL_APPEARANCES } from '../tools/toolAppearances';

const TARGET_TOOLS = ['calc', 'words', 'percent', 'finance', 'unit'] as const;

interface SendToTargetsProps {
  value: string;
  sourceTool: ToolId;
  onSend: () => void;
}

export function SendToTargets({ value, sourceTool, onSend }: SendToTargetsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  // The target is pushed, so that Back returns to the source tool as it was.
  const sendValue = (route: (typeof TARGET_TOOLS)[number] | 'InvoiceEditor') => {
    onSend();
    navigation.dispatch(StackActions.push(route, { receivedValue: value }));
  };

  return (
    <RowGroup>
      {TARGET_TOOLS.filter((tool) => tool !== sourceTool || tool === 'finance').map((tool) => (
        <ListRow
          key={tool}
          title={tool === 'finance' ? t('resultActions.taxTarget') : t(`tools.${tool}`)}
          leading={<IconTile {...TOOL_APPEARANCES[tool]} />}
          onPress={() => sendValue(tool)}
        />
      ))}
      <ListRow
        title={t('resultActions.invoiceTarget')}
        leading={<IconTile hue="green" content={ReceiptText} />}
        onPress={() => sendValue('InvoiceEditor')}
      />
    </RowGroup>
  );
}
