import { loadCurrencyNames } from '../domain/cldr/loadCurrencyNames';
import { loadUnitNames } from '../domain/cldr/loadUnitNames';

test.each([
  ['MUR', 'bn', 'মরিশাস রুপি'],
  ['MAD', 'cs', 'marocký dirham'],
  ['MKD', 'el', 'Δηνάριο Βόρειας Μακεδονίας'],
  ['BTN', 'fr', 'ngultrum bhoutanais'],
  ['ERN', 'fr', 'nakfa érythréen'],
  ['SRD', 'lt', 'Surinamo doleris'],
])('corrects the CLDR name of %s in %s', (currency, language, expected) => {
  expect(loadCurrencyNames(language)[currency]).toBe(expected);
});

test.each([
  ['ar', 'acre', 'أكر'],
  ['ar', 'acre-foot', 'أكر قدم'],
  ['hi', 'grain', 'ग्रेन'],
  ['hi', 'stone', 'स्टोन'],
  ['hr', 'acre', 'Akri'],
  ['hu', 'acre', 'Acre'],
  ['id', 'bushel', 'Bushel'],
  ['it', 'decade', 'Decenni'],
  ['lt', 'decade', 'Dešimtmečiai'],
  ['lt', 'millimeter-ofhg', 'Gyvsidabrio stulpelio milimetrai'],
  ['lt', 'petabyte', 'Petabaitai'],
  ['sr', 'stone', 'Stouni'],
  ['vi', 'acre', 'Mẫu Anh'],
  ['zh-Hans', 'century', '世纪'],
  ['zh-Hans', 'decade', '十年'],
  ['zh-Hans', 'therm-us', '美制撒姆'],
  ['zh-Hant', 'quarter', '季'],
])('in %s, the corrected name of %s is "%s"', (language, unitId, expected) => {
  expect(loadUnitNames(language)[unitId].split('|')[0]).toBe(expected);
});

test.each([
  ['a plural form', 'sr', 'stone', /tona/],
  ['a plural form', 'hr', 'acre', /jut/],
  ['a plural form in its variant', 'hr', 'quart-imperial', /četvrtin/i],
  ['an abbreviation', 'el', 'quarter', /τέτ/],
])(
  'a corrected unit does not keep %s of the wrong name: %s %s',
  (_name, language, unitId, pattern) => {
    expect(loadUnitNames(language)[unitId]).not.toMatch(pattern);
  },
);

test('a Greek name keeps the accent on its capital', () => {
  expect(loadUnitNames('el').inch).toMatch(/^Ίντσες/);
});
