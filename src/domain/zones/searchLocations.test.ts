import fc from 'fast-check';

import { anyZone } from '../../../test/zoneArbitraries';
import { getLocationName } from './locationNames';
import { searchLocations } from './searchLocations';

const JANUARY = Date.parse('2027-01-12T14:00Z');
const JULY = Date.parse('2027-07-12T14:00Z');

function searchZones(query, language = 'en', timestamp = JANUARY) {
  return searchLocations(query, language, timestamp).map(({ zone }) => zone);
}

test.each([
  ['Mumbai', 'Asia/Kolkata'],
  ['Delhi', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
  ['北京', 'Asia/Shanghai'],
  ['Lahore', 'Asia/Karachi'],
  ['San Fran', 'America/Los_Angeles'],
  ['Munich', 'Europe/Berlin'],
  [' sao  PAULO ', 'America/Sao_Paulo'],
  ['st johns', 'America/St_Johns'],
  ['Kiev', 'Europe/Kyiv'],
  ['India', 'Asia/Kolkata'],
  ['UAE', 'Asia/Dubai'],
  ['Valencia, Venezuela', 'America/Caracas'],
  ['PST', 'America/Los_Angeles'],
  ['America/New_York', 'America/New_York'],
  ['gmt', 'UTC'],
])('ranks the match for "%s" first', (query, expected) => {
  expect(searchZones(query)[0]).toBe(expected);
});

test.each(['UTC+5:45', 'gmt +5.45', '+0545', '5,75', '+٥:٤٥'])(
  'reads "%s" as an offset',
  (query) => {
    expect(searchZones(query)).toEqual(['UTC+5:45', 'Asia/Kathmandu']);
  },
);

test('reads a Unicode minus as a negative offset', () => {
  expect(searchZones('−3:30')).toEqual(['UTC-3:30', 'America/St_Johns']);
});

test('matches an offset against summer time in summer', () => {
  expect(searchZones('+1', 'en', JULY)).toContain('Europe/London');
});

test('does not match an offset against summer time in winter', () => {
  expect(searchZones('+1', 'en', JANUARY)).not.toContain('Europe/London');
});

test('matches English names in another language', () => {
  expect(searchZones('Vienna', 'ar')[0]).toBe('Europe/Vienna');
});

test('finds any zone by its displayed name', () => {
  fc.assert(
    fc.property(anyZone, fc.constantFrom('en', 'ar', 'hi', 'tr', 'zh-Hans'), (zone, language) => {
      expect(searchZones(getLocationName({ zone }, language), language)).toContain(zone);
    }),
  );
});
