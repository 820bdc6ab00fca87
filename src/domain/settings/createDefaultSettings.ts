import { resolveLanguage } from '../languages/resolveLanguage';
import { isCurrencyCode } from '../money/currencies';
import type { NumberFormat } from '../numbers/NumberFormat';
import type { DeviceLocale } from './DeviceLocale';
import type { Settings } from './Settings';

/** Devices with old locale data still report these withdrawn currencies. */
const SUCCESSOR_CURRENCIES: Record<string, string> = {
  ANG: 'XCG',
  BGN: 'EUR',
  HRK: 'EUR',
  SLL: 'SLE',
};

function resolveNumberFormat({ decimalMark, regionCode }: DeviceLocale): NumberFormat {
  if (decimalMark === ',') {
    return 'comma';
  }
  return regionCode === 'IN' || regionCode === 'BD' ? 'indian' : 'dot';
}

function resolveCurrency({ currencyCode }: DeviceLocale): string {
  if (currencyCode === null) {
    return 'USD';
  }
  return isCurrencyCode(currencyCode)
    ? currencyCode
    : (SUCCESSOR_CURRENCIES[currencyCode] ?? 'USD');
}

/** Returns the settings of a first launch. */
export function createDefaultSettings(deviceLocale: DeviceLocale): Settings {
  return {
    uiLanguage: resolveLanguage(deviceLocale.languageTags),
    numberFormat: resolveNumberFormat(deviceLocale),
    defaultCurrency: resolveCurrency(deviceLocale),
    defaultSellerName: '',
    defaultSellerAddress: '',
    defaultSellerTaxNumber: '',
    nextInvoiceSequence: 1,
    angleMode: 'deg',
    theme: 'system',
    isHapticsEnabled: true,
  };
}
