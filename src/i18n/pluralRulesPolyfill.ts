// Hermes has no Intl.PluralRules, without which i18next silently selects wrong plural forms.
import 'intl-pluralrules';

/** The polyfill passes its options to Intl.NumberFormat, and misreads a grouped "1,003". */
class UngroupedPluralRules extends Intl.PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    const ungroupedOptions = { ...options, useGrouping: false };
    super(locales, ungroupedOptions);
  }
}

Object.assign(Intl, { PluralRules: UngroupedPluralRules });
