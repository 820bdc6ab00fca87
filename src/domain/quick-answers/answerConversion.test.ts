import { listPrimaryAnswers, listResults, runQuery } from '../../../test/quickAnswerQueries';

/** 5 ÷ 0.45359237 */
const FIVE_KILOGRAMS_IN_POUNDS = '11.02311311';

test.each([
  ['a connecting word', '5 kg in lb', {}],
  ['names', 'Convert 5 kilograms to pounds', {}],
  ['an arrow', '5kg→lb', {}],
  ['an equals sign', '5 kg = ? lb', {}],
  ['no connecting word', '5 kg lb', {}],
  ['Arabic-Indic digits', '٥ kg in lb', {}],
  ['German names', '5 Kilogramm in Pfund', { language: 'de' }],
  ['Japanese particles', '5kgをlbに', { wordLists: { conversion: 'を、に' } }],
  [
    'Japanese names',
    '５キログラムをポンドに',
    { language: 'ja', wordLists: { conversion: 'を,に' } },
  ],
  ['Hindi postpositions', '5 kg को lb में', { wordLists: { conversion: 'को, में' } }],
])('converts with %s', (_name, query, options) => {
  expect(listResults(query, options)).toEqual([FIVE_KILOGRAMS_IN_POUNDS]);
});

test.each([
  ['a temperature', '72f to c', '22.22222222'],
  ['a negative temperature', '-40 °C to °F', '-40'],
  ['inches before "in"', '5 in in cm', '12.7'],
  ['inches after "in"', '254 cm in in', '100'],
  ['meters before "in", which are not minutes', '5 m in cm', '500'],
  ['a mixed number', '1 1/2 kg in g', '1500'],
  ['feet and inches', '5 ft 3 in in cm', '160.02'],
  ['feet and inches as marks', `5'3" to cm`, '160.02'],
  ['cubic feet', '1 ft3 in l', '28.31684659'],
])('converts %s', (_name, query, expected) => {
  expect(listResults(query)).toEqual([expected]);
});

test('gives the US and the imperial gallon', () => {
  expect(listResults('1 gal in l')).toEqual(['3.785411784', '4.54609']);
});

test('gives the metric, short and long ton', () => {
  expect(listResults('1 ton in kg')).toEqual(['1000', '907.18474', '1016.046909']);
});

test.each([
  ['5 mW in W', ['0.005', '5000000']],
  ['5 MW in W', ['5000000', '0.005']],
])('gives both readings of %s, the typed case first', (query, expected) => {
  expect(listResults(query)).toEqual(expected);
});

test('ranks megaliters as a secondary reading of "ml"', () => {
  expect(runQuery('2 l in ml').answers).toMatchObject([
    { result: '2000', isSecondary: false },
    { result: '0.000002', isSecondary: true },
  ]);
});

test('refuses a temperature below absolute zero', () => {
  expect(runQuery('-300 c to f').error.code).toBe('belowAbsoluteZero');
});

test('reports units of different categories', () => {
  expect(runQuery('5 kg in m').error.code).toBe('incompatibleUnits');
});

test.each(['1 m 2 cm', '1 ft 2 yd', '5 lb 3 oz'])('does not answer a part of "%s"', (query) => {
  expect(runQuery(query).answers).toEqual([]);
});

describe('a quantity without a target', () => {
  test('is converted to the common units', () => {
    const targets = runQuery('5 kg').answers.map(({ inputs }) => inputs.toUnitId);

    expect(targets).toEqual(['pound', 'gram', 'ounce', 'stone', 'tonne']);
  });

  test('leads with a unit of similar size', () => {
    expect(listPrimaryAnswers('5 km')).toMatchObject([{ inputs: { toUnitId: 'mile' } }]);
  });

  test.each(['5 kg i', '5 kg in', '5 kg in pou'])('keeps its answer at "%s"', (query) => {
    expect(listResults(query)).toEqual([FIVE_KILOGRAMS_IN_POUNDS]);
  });
});
