import type { WordsLanguage } from '../languages/Language';
import type { Settings } from '../settings/Settings';
import type { Draft, InvoiceContent } from './Invoice';
import { getLocalDate, type LocalTime } from './LocalTime';

/** Keyed by interface language and default currency. */
const REGIONAL_LANGUAGES: Record<string, WordsLanguage> = {
  'en GBP': 'en-GB',
  'en INR': 'en-IN',
  'pt EUR': 'pt-PT',
};

function getDefaultWordsLanguage({ uiLanguage, defaultCurrency }: Settings): WordsLanguage {
  return REGIONAL_LANGUAGES[`${uiLanguage} ${defaultCurrency}`] ?? uiLanguage;
}

export function createDraft(id: string, content: InvoiceContent, time: LocalTime): Draft {
  return {
    ...content,
    id,
    status: 'draft',
    number: null,
    snapshot: null,
    issueDate: getLocalDate(time),
    createdAt: time.timestamp,
    updatedAt: time.timestamp,
  };
}

/**
 * Returns the content of a new draft. The languages and the tax mode carry over from
 * `previousInvoice`, as does the seller while `settings` names none.
 */
export function createInitialContent(
  settings: Settings,
  previousInvoice: InvoiceContent | null,
): InvoiceContent {
  const defaultSeller = {
    name: settings.defaultSellerName,
    address: settings.defaultSellerAddress,
    taxNumber: settings.defaultSellerTaxNumber,
  };
  const hasDefaultSeller = Object.values(defaultSeller).some((text) => text !== '');
  return {
    seller: hasDefaultSeller || previousInvoice === null ? defaultSeller : previousInvoice.seller,
    client: { name: '', address: '', taxNumber: '' },
    lines: [],
    currency: settings.defaultCurrency,
    pricesIncludeTax: previousInvoice?.pricesIncludeTax ?? false,
    wordsLanguage: previousInvoice?.wordsLanguage ?? getDefaultWordsLanguage(settings),
    secondWordsLanguage: previousInvoice?.secondWordsLanguage ?? null,
    dueDate: null,
    notes: '',
  };
}
