import { data as isoCurrencies } from 'currency-codes';

import { isRightToLeft, LANGUAGES, type Language } from '../../src/domain/languages/Language';
import { readCldrCurrencies } from './readCldrCurrencies';
import { readCldrLocaleFile } from './readCldrFile';
import { writeConstant, writeLanguageTables } from './writeGeneratedFiles';

/** The `currency-codes` list dates from June 2024; these two constants bring it up to date. */
const ADDED_CURRENCIES = [{ code: 'XCG', digits: 2 }];
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC', 'ZWL'];

const FUND_CODES = 'BOV CHE CHW CLF COU MXV USN UYI UYW XBA XBB XBC XBD XDR XSU XUA'.split(' ');
const METAL_AND_TEST_CODES = 'XAG XAU XPD XPT XTS XXX'.split(' ');
const HIDDEN_CODES = [...WITHDRAWN_CODES, ...FUND_CODES, ...METAL_AND_TEST_CODES];

const ACTIVE_CURRENCIES = [...isoCurrencies, ...ADDED_CURRENCIES]
  .filter(({ code }) => !HIDDEN_CODES.includes(code))
  .sort((first, second) => first.code.localeCompare(second.code, 'en'));

export function buildCurrencyNames(language: Language): Record<string, string | undefined> {
  const currencies = readCldrCurrencies(language);
  const englishCurrencies = readCldrCurrencies('en');
  return Object.fromEntries(
    ACTIVE_CURRENCIES.map(({ code }) => [
      code,
      currencies[code]?.displayName ?? englishCurrencies[code]?.displayName,
    ]),
  );
}

/** Takes the English symbol, or the narrow symbol when it is a sign that only one currency uses. */
function buildCurrencySymbols(): Record<string, string | undefined> {
  const currencies = readCldrCurrencies('en');
  const getNarrowSymbol = (code: string) => currencies[code]?.['symbol-alt-narrow'];
  const selectSymbol = (code: string) => {
    const narrowSymbol = getNarrowSymbol(code);
    const isUnique =
      ACTIVE_CURRENCIES.filter((other) => getNarrowSymbol(other.code) === narrowSymbol).length ===
      1;
    const candidates = [currencies[code]?.symbol, isUnique ? narrowSymbol : undefined];
    return candidates.find((symbol) => /[$£¥৳฿₠-₿]/.test(symbol ?? ''));
  };
  return Object.fromEntries(ACTIVE_CURRENCIES.map(({ code }) => [code, selectSymbol(code)]));
}

function hasTrailingSymbol(language: Language): boolean {
  type Content = { numbers: { 'currencyFormats-numberSystem-latn': { standard: string } } };
  const { numbers } = readCldrLocaleFile<Content>('cldr-numbers-full', language, 'numbers.json');
  const pattern = numbers['currencyFormats-numberSystem-latn'].standard;
  // Amounts are laid out left to right, where a right-to-left reader meets a leading symbol last.
  return !isRightToLeft(language) && pattern.indexOf('¤') > pattern.indexOf('0');
}

export function generateCurrencyData(): void {
  const minorUnitDigits = Object.fromEntries(
    ACTIVE_CURRENCIES.map(({ code, digits }) => [code, digits]),
  );
  writeConstant('minorUnitDigits', 'Record<string, number>', minorUnitDigits);
  writeConstant('currencySymbols', 'Record<string, string>', buildCurrencySymbols());
  writeConstant(
    'trailingSymbolLanguages',
    'readonly string[]',
    LANGUAGES.filter(hasTrailingSymbol),
  );
  writeLanguageTables('CurrencyNames', 'Record<string, string>', buildCurrencyNames);
}
