import { getCountryName, getLocationName } from './locationNames';

test.each([
  ['a translated city', 'Europe/Vienna', 'de', 'Wien'],
  ['a city whose name equals the English one', 'Europe/London', 'de', 'London'],
  ['a renamed zone', 'Europe/Kyiv', 'uk', 'Київ'],
  ['a zone without a city', 'UTC+5', 'de', 'UTC+5'],
])('names %s', (_name, zone, language, expected) => {
  expect(getLocationName({ zone }, language)).toBe(expected);
});

test('names the country of a zone', () => {
  expect(getCountryName('Europe/Zurich', 'fr')).toBe('Suisse');
});
