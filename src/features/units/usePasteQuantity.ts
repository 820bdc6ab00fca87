import { useTranslation } from 'react-i18next';

import { useDeviceAction } from '../../common/result-actions/useDeviceAction';
import { useSettings } from '../../common/settings/SettingsContext';
import { useUnitNames } from '../../common/units/useUnitNames';
import { getDecimalSeparator } from '../../domain/numbers/NumberFormat';
import { parsePastedText, type PastedQuantity } from '../../domain/units/keypad/parsePastedText';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlays/ToastContext';

/** Returns `pasteQuantity`, which passes the clipboard's number to `onPaste` or says it has none. */
export function usePasteQuantity(onPaste: (quantity: PastedQuantity) => void): () => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const decimalSeparator = getDecimalSeparator(useSettings().numberFormat);
  const { findUnitIds } = useUnitNames();
  const showToast = useToast();
  const runDeviceAction = useDeviceAction();
  const failureMessage = t('units.pasteFailed');
  return () =>
    runDeviceAction(async () => {
      const quantity = parsePastedText(await clipboard.readText(), decimalSeparator, findUnitIds);
      if (quantity === null) {
        showToast({ message: failureMessage, isError: true });
      } else {
        onPaste(quantity);
      }
    }, failureMessage);
}
