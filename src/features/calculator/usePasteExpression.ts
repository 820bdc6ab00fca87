import { useTranslation } from 'react-i18next';

import { useDeviceAction } from '../../common/result-actions/useDeviceAction';
import { useSettings } from '../../common/settings/SettingsContext';
import { parsePastedExpression } from '../../domain/expression/parsePastedExpression';
import { getDecimalSeparator } from '../../domain/numbers/NumberFormat';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlays/ToastContext';

/** Returns `pasteExpression`, which passes the clipboard to `onPaste` or says why it cannot. */
export function usePasteExpression(onPaste: (expression: string) => void): () => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { numberFormat } = useSettings();
  const showToast = useToast();
  const runDeviceAction = useDeviceAction();
  return () =>
    runDeviceAction(async () => {
      const parsed = parsePastedExpression(
        await clipboard.readText(),
        getDecimalSeparator(numberFormat),
      );
      if (parsed.status === 'error') {
        showToast({ message: t(`calculator.errors.${parsed.code}`), isError: true });
      } else if (parsed.value === '') {
        showToast({ message: t('calculator.nothingToPaste'), isError: true });
      } else {
        onPaste(parsed.value);
      }
    }, t('calculator.nothingToPaste'));
}
