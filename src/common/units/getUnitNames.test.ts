import { LANGUAGES } from '../../domain/languages/Language';
import { getUnit, getUnitSymbol, listUnitIds } from '../../domain/units/units';
import { createI18n } from '../../i18n/createI18n';
import { getUnitNames } from './getUnitNames';

function loadNames(language) {
  return getUnitNames(language, createI18n(language).t);
}

describe.each(LANGUAGES)('in %s', (language) => {
  const { getUnitName } = loadNames(language);

  test('every unit has a name', () => {
    expect(listUnitIds().filter((unitId) => /^$|units\.|[{}]/.test(getUnitName(unitId)))).toEqual(
      [],
    );
  });

  test('no two units of a category share a name', () => {
    const names = listUnitIds().map((id) => `${getUnit(id).category}: ${getUnitName(id)}`);

    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });
});

test.each([
  ['en', 'gallon-imperial', 'Gallons (imperial)'],
  ['de', 'newton-per-square-millimeter', 'Newton pro Quadratmillimeter'],
  ['pl', 'pound-per-cubic-foot', 'Funty na stopę sześcienną'],
  ['pt', 'kilonewton', 'Quilonewtons'],
  ['zh-Hant', 'kilonewton', '千牛頓'],
])('in %s, %s is "%s"', (language, unitId, expected) => {
  expect(loadNames(language).getUnitName(unitId)).toBe(expected);
});

test('an imperial unit does not inherit the "American" of its Russian CLDR name', () => {
  expect(loadNames('ru').getUnitName('pint-imperial')).not.toMatch(/амер/i);
});

describe('findUnitIds', () => {
  const { findUnitIds } = loadNames('en');

  test.each([
    ['KG', ['kilogram']],
    ['lbs.', ['pound']],
    ['kph', ['kilometer-per-hour']],
    ['sqft', ['square-foot']],
    ['m2', ['square-meter']],
    ['c', ['celsius']],
    ['ºF', ['fahrenheit']],
    ['um', ['micrometer']],
    ['foot', ['foot']],
    ['feet', ['foot']],
    ['Kilometres', ['kilometer']],
    ['kilonewton', ['kilonewton']],
    ['square millimeter', ['square-millimeter']],
    ['liter per minute', ['liter-per-minute']],
    ['ms', ['millisecond']],
    ['gallons', ['gallon', 'gallon-imperial']],
    ['UK gallon', ['gallon-imperial']],
    ['maund', ['maund', 'maund-pakistan']],
    ['mW', ['milliwatt', 'megawatt']],
    ['MW', ['megawatt', 'milliwatt']],
    ['Nm', ['newton-meter', 'nanometer']],
    ['nm', ['nanometer', 'newton-meter']],
    ['mb', ['megabyte', 'megabit']],
    ['apples', []],
    ['', []],
  ])('reads "%s" as %j', (text, expected) => {
    expect(findUnitIds(text)).toEqual(expected);
  });

  test('finds every unit by its own symbol', () => {
    expect(listUnitIds().filter((id) => !findUnitIds(getUnitSymbol(id)).includes(id))).toEqual([]);
  });

  test('reads an inflected name of the interface language', () => {
    expect(loadNames('ru').findUnitIds('фунтов')).toEqual(['pound']);
  });

  test('reads an English name in another interface language', () => {
    expect(loadNames('ru').findUnitIds('inches')).toEqual(['inch']);
  });
});

test('searchUnitIds lists a whole match before the names that contain it', () => {
  expect(loadNames('en').searchUnitIds('bar')).toEqual([
    'bar',
    'barrel',
    'barrel-per-day',
    'millibar',
  ]);
});
