import { listResults, runQuery } from '../../../test/quickAnswerQueries';

const JAPANESE = {
  language: 'ja',
  wordLists: { conversion: 'の, を, に', clock: '時, 分', afterNoon: '午後' },
};

test.each([
  ['a 12-hour time', '3pm London in Karachi', {}],
  ['a 24-hour time', '15:00 london to karachi', {}],
  ['the city first', 'London 3 P.M. → Karachi', {}],
  ['further words', 'what is 3pm London time in Karachi?', {}],
  ['countries', '3pm UK in Pakistan', {}],
  ['a French time', '15h00 Londres à Karachi', { language: 'fr', wordLists: { conversion: 'à' } }],
  ['a leading clock word', 'klo 15.00 London Karachi', { wordLists: { clock: 'klo' } }],
  ['no spaces', 'ロンドンの午後3時をカラチに', JAPANESE],
])('converts with %s', (_name, query, options) => {
  expect(runQuery(query, options).answers).toMatchObject([
    { inputs: { targets: [{ zone: 'Asia/Karachi' }] }, result: '2027-01-08T15:00:00.000Z' },
  ]);
});

test.each([
  ['midnight', '12am London in Karachi', '2027-01-08T00:00:00.000Z'],
  ['noon', '12pm London in Karachi', '2027-01-08T12:00:00.000Z'],
  ['a city of two words', '9:30am New York to Hong Kong', '2027-01-08T14:30:00.000Z'],
  ['an offset before the time', 'UTC+5:30 3pm in London', '2027-01-08T09:30:00.000Z'],
  ['the date of the source zone', '9am Auckland in London', '2027-01-08T20:00:00.000Z'],
])('reads %s', (_name, query, expected) => {
  expect(listResults(query)).toEqual([expected]);
});

test('converts in both directions between one city and the device’s zone', () => {
  expect(listResults('3pm in Karachi')).toEqual([
    '2027-01-08T10:00:00.000Z',
    '2027-01-08T20:00:00.000Z',
  ]);
});

test('refuses a time that the clocks skip', () => {
  const timestamp = Date.parse('2027-03-28T12:00:00Z');

  expect(runQuery('1:30am London in Karachi', { timestamp })).toMatchObject({
    answers: [],
    error: { code: 'gap' },
  });
});

test('gives both instants of a time that occurs twice', () => {
  const timestamp = Date.parse('2027-10-31T12:00:00Z');

  expect(listResults('1:30am London in Karachi', { timestamp })).toEqual([
    '2027-10-31T00:30:00.000Z',
    '2027-10-31T01:30:00.000Z',
  ]);
});

test.each(['3pm', '3pm London in Atlantis'])('asks for a location after "%s"', (query) => {
  expect(runQuery(query)).toMatchObject({ answers: [], error: { code: 'missingLocation' } });
});

test.each(['25:00', '13am', '3:75pm', '3.5pm'])('does not read %s as a time', (time) => {
  expect(runQuery(`${time} London in Karachi`).answers).toEqual([]);
});

test.each([
  ['picometers', '3 pm in nm', '0.003'],
  ['hours', '5 h', '300'],
])('leaves %s to the unit converter', (_name, query, expected) => {
  expect(listResults(query)).toEqual([expected]);
});

test.each([
  ['starts with a word for "pm"', '5 متر', 'ar', 'م', 'meter'],
  ['is also a word for "pm"', '3 дня', 'ru', 'дня', 'day'],
])('converts a unit whose name %s', (_name, query, language, afterNoon, fromUnitId) => {
  const { answers } = runQuery(query, { language, wordLists: { afterNoon } });

  expect(answers[0].inputs).toMatchObject({ fromUnitId });
});
