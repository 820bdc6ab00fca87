import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStackNavigation } from '../../../common/routes/routes';
import { useOpenTool } from '../../../common/routes/useOpenTool';
import { TOOL_APPEARANCES } from '../../../common/tools/toolAppearances';
import { Icon } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import type { Destination } from './listDestinations';

const APPEARANCES = {
  ...TOOL_APPEARANCES,
  invoices: { hue: 'green', content: ReceiptText },
} as const;

export function DestinationRow({
  destination: { tool, sectionId, name },
}: {
  destination: Destination;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openTool = useOpenTool();

  function openDestination() {
    Keyboard.dismiss();
    if (tool === 'invoices') {
      navigation.navigate('Tabs', { screen: 'Invoices' });
    } else {
      openTool(tool, { sectionId });
    }
  }

  return (
    <ListRow
      title={name}
      subtitle={tool === 'invoices' || sectionId === undefined ? undefined : t(`tools.${tool}`)}
      leading={<IconTile {...APPEARANCES[tool]} />}
      trailing={<Icon source={ChevronRight} color="textMuted" size={18} isDirectional />}
      onPress={openDestination}
    />
  );
}
