import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../common/formatting/useFormatters';
import { useDeviceAction } from '../../common/result-actions/useDeviceAction';
import { useUnitNames } from '../../common/units/useUnitNames';
import { getDecimalMark, getDecimalSeparator } from '../../domain/numbers/NumberFormat';
import type { KeypadInput } from '../../domain/units/keypad/KeypadInput';
import { parsePastedText } from '../../domain/units/keypad/parsePastedText';
import { selectLikeliestUnit, type UnitPair } from '../../domain/units/UnitPair';
import { getUnitSymbol, type UnitId } from '../../domain/units/units';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlays/ToastContext';
import { useLatestCallback } from '../../ui/useLatestCallback';

/** Returns `pasteQuantity`, which passes the clipboard's number to `onPaste` or says it has none. */
export function usePasteQuantity(
  pair: UnitPair,
  onPaste: (input: KeypadInput, unitId: UnitId) => void,
): () => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { numberFormat, formatMath } = useFormatters();
  const { findUnitIds } = useUnitNames();
  const showToast = useToast();
  const runDeviceAction = useDeviceAction();

  async function pasteQuantity() {
    const text = await clipboard.readText();
    const quantity = parsePastedText(text, getDecimalSeparator(numberFormat), findUnitIds);
    if (quantity === null) {
      showToast({ message: t('units.pasteFailed'), isError: true });
      return;
    }
    const unitId = selectLikeliestUnit(quantity.unitIds, pair);
    onPaste(quantity.input, unitId);
    if (quantity.isAmbiguous) {
      const ungroupedValue = quantity.input.expression.replace(/\./g, getDecimalMark(numberFormat));
      const reading = formatMath(`${ungroupedValue} ${getUnitSymbol(unitId)}`);
      showToast({ message: t('numberInput.readAs', { value: reading }) });
    }
  }

  return useLatestCallback(() => runDeviceAction(pasteQuantity, t('units.pasteFailed')));
}
