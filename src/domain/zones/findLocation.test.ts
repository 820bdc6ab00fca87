import { findLocation } from './findLocation';

test.each([
  ['the city of a zone', 'karachi', { zone: 'Asia/Karachi' }],
  ['another city', 'San Francisco', { zone: 'America/Los_Angeles', city: 'San Francisco' }],
  ['a country', 'Japan', { zone: 'Asia/Tokyo' }],
  ['an offset', 'GMT+5:30', { zone: 'UTC+5:30' }],
])('finds %s', (_name, text, expected) => {
  expect(findLocation(text, 'en')).toEqual(expected);
});

test.each([
  ['part of a name', 'Lond'],
  ['a country with several major zones', 'USA'],
  ['an abbreviation of several zones', 'CST'],
  ['a bare number', '5'],
  ['empty text', ''],
])('finds nothing for %s', (_name, text) => {
  expect(findLocation(text, 'en')).toBeNull();
});
