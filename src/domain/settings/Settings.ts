import type { Language } from '../languages/Language';
import type { NumberFormat } from '../numbers/NumberFormat';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export interface Settings {
  uiLanguage: Language;
  numberFormat: NumberFormat;
  defaultCurrency: string;
  defaultSellerName: string;
  defaultSellerAddress: string;
  defaultSellerTaxNumber: string;
  nextInvoiceSequence: number;
  angleMode: 'deg' | 'rad';
  theme: (typeof THEME_SETTINGS)[number];
  isHapticsEnabled: boolean;
}
