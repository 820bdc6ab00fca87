import { useMemo, useState, type ReactElement } from 'react';

import { CURRENCY_CODES, getCurrencyName, getCurrencySymbol } from '../../domain/money/currencies';
import { PickerSheet } from '../../ui/overlays/PickerSheet';
import { ValueRow } from '../../ui/ValueRow';
import { useSettings } from '../settings/SettingsContext';
import { useRecentValues } from '../settings/useRecentValues';

interface CurrencyRowProps {
  label: string;
  currency: string;
  onChange: (currency: string) => void;
}

function CurrencyPicker({
  label,
  currency,
  onChange,
  onClose,
}: CurrencyRowProps & { onClose: () => void }) {
  const { uiLanguage, defaultCurrency } = useSettings();
  const [recentCurrencies, addRecentCurrency] = useRecentValues('pickers.recentCurrencies');
  const options = useMemo(
    () =>
      CURRENCY_CODES.map((code) => ({
        value: code,
        label: code,
        caption: getCurrencyName(code, uiLanguage),
        keywords: `${getCurrencyName(code, 'en')} ${getCurrencySymbol(code)}`,
      })),
    [uiLanguage],
  );

  const selectCurrency = (code: string) => {
    onClose();
    addRecentCurrency(code);
    onChange(code);
  };

  return (
    <PickerSheet
      title={label}
      options={options}
      selectedValues={[currency]}
      recentValues={[...recentCurrencies, defaultCurrency, 'USD', 'EUR']}
      onSelect={selectCurrency}
      onClose={onClose}
    />
  );
}

/** A row that shows a currency code and opens the currency picker. */
export function CurrencyRow(props: CurrencyRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow label={props.label} value={props.currency} onPress={() => setIsOpen(true)} />
      {isOpen && <CurrencyPicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
