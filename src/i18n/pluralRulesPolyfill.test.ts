beforeAll(() => {
  delete Intl.PluralRules;
  require('./pluralRulesPolyfill');
});

test.each([
  ['Russian', 21, 'one', 'ru'],
  ['Arabic', 1003, 'few', 'ar'],
  ['Lithuanian', 1001, 'one', 'lt'],
  ['Romanian', 1002, 'few', 'ro'],
])(
  'selects for %s %d the form "%s" without native plural rules',
  (_name, count, expected, language) => {
    expect(new Intl.PluralRules(language).select(count)).toBe(expected);
  },
);
