import { createI18n } from './createI18n';

test.each([
  ['ru', 21, '21 месяц'],
  ['ru', 22, '22 месяца'],
  ['ru', 25, '25 месяцев'],
  ['zh-Hant', 2, '2 個月'],
])('selects the %s plural form for %i', (language, count, expected) => {
  expect(createI18n(language).t('loan.monthCount', { count })).toBe(expected);
});

test('holds only the active language and English', () => {
  expect(Object.keys(createI18n('de').store.data).sort()).toEqual(['de', 'en']);
});
